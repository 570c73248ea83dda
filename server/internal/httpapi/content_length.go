package httpapi

import (
	"strconv"

	"github.com/gin-gonic/gin"
)

// singleWriteWriter sets the Content-Length of a body that is written in one call, as the generated
// code writes JSON. net/http would send a body over 2 KiB in chunks, with one more system call.
type singleWriteWriter struct {
	gin.ResponseWriter
}

func (w singleWriteWriter) Write(body []byte) (int, error) {
	w.Header().Set("Content-Length", strconv.Itoa(len(body)))
	return w.ResponseWriter.Write(body)
}
