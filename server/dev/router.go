package main

import (
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"wardline/server/internal/app"
)

// newRouter serves the /dev routes, and passes every other request to the application.
// It allows any origin, because the browser preview runs on another port.
func newRouter(application *app.App, standIns *standIns) http.Handler {
	router := gin.New()
	router.Use(cors.New(cors.Config{
		AllowAllOrigins: true,
		AllowMethods:    []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders:    []string{"Authorization", "Content-Type", "Cache-Control"},
		ExposeHeaders:   []string{"Content-Disposition", "Retry-After", "X-Request-Id"},
		MaxAge:          time.Hour,
	}))
	router.NoRoute(gin.WrapH(application.Handler))

	router.GET("/dev/mail", func(c *gin.Context) {
		// Draining first makes a message visible as soon as the request that queued it has returned.
		if err := application.Outbox.Drain(c.Request.Context()); err != nil {
			c.String(http.StatusInternalServerError, "%v", err)
			return
		}
		c.JSON(http.StatusOK, gin.H{"items": standIns.mailer.listMessages(), "nextCursor": nil})
	})
	router.GET("/dev/notifications", standIns.notifier.handleList)
	router.POST("/dev/notifications/:id/replay", standIns.notifier.handleReplay)
	router.PUT("/dev/clock", func(c *gin.Context) {
		var body struct {
			Now time.Time `json:"now"`
		}
		if c.ShouldBindJSON(&body) != nil || body.Now.IsZero() {
			c.String(http.StatusBadRequest, `expected {"now": "<RFC 3339 time>"}`)
			return
		}
		standIns.clock.set(body.Now)
		c.Status(http.StatusNoContent)
	})
	router.POST("/dev/jobs/run", func(c *gin.Context) {
		if err := application.RunJobsOnce(c.Request.Context()); err != nil {
			c.String(http.StatusInternalServerError, "%v", err)
			return
		}
		c.Status(http.StatusNoContent)
	})
	router.POST("/dev/uploads/fail-next", func(c *gin.Context) {
		standIns.files.failsNextPut.Store(true)
		c.Status(http.StatusNoContent)
	})
	return router
}
