package institution_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/institution"
	"wardline/server/internal/model"
	"wardline/server/internal/testsupport"
)

func findByCode(professional *testsupport.Account, code string) *testsupport.Response {
	return professional.Get("/institutions/by-code/" + url.PathEscape(code))
}

func setJoinCode(joinCode string) func(*model.Institution) {
	return func(stored *model.Institution) { stored.JoinCode = joinCode }
}

func sendUnknownCodes(professional *testsupport.Account, count int) {
	for range count {
		findByCode(professional, "ZZZZZZ").RequireProblem(http.StatusNotFound, api.ErrorCodeUnknownJoinCode)
	}
}

func TestJoinCodeSkipsReservedAndTakenCodes(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	server.CreateManager(setJoinCode("AAAAAA"))
	manager := server.CreateManager()
	const reserved, taken, free = "\x17", "\x00", "\x01"
	random := strings.NewReader(strings.Repeat(reserved, 6) + strings.Repeat(taken, 6) + strings.Repeat(free, 6))

	err := server.DB.Transaction(func(tx *gorm.DB) error {
		return institution.WriteWithUniqueJoinCode(tx, random, func(tx *gorm.DB, joinCode string) error {
			return tx.Exec("UPDATE institutions SET join_code = ? WHERE id = ?", joinCode, manager.InstitutionID).Error
		})
	})

	require.NoError(t, err)
	assert.Equal(t, "BBBBBB", *getInstitution(manager).JoinCode)
}

func TestJoinCodeIgnoresCaseAndSpaces(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager(setJoinCode("K7M4QX"))

	found := testsupport.Decode[api.Institution](findByCode(server.CreateProfessional(), " k7m 4qx"))

	assert.Equal(t, manager.InstitutionID, found.ID)
}

func TestJoinCodeOfSuspendedInstitutionIsUnknown(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	server.CreateManager(setJoinCode("K7M4QX"), setSuspended)

	findByCode(server.CreateProfessional(), "K7M4QX").RequireProblem(http.StatusNotFound, api.ErrorCodeUnknownJoinCode)
}

func TestRegenerationReplacesJoinCode(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager, professional := server.CreateManager(setJoinCode("K7M4QX")), server.CreateProfessional()

	regenerated := testsupport.Decode[api.Institution](manager.Post(getPath(manager)+"/join-code", nil))

	findByCode(professional, *regenerated.JoinCode).RequireStatus(http.StatusOK)
	findByCode(professional, "K7M4QX").RequireProblem(http.StatusNotFound, api.ErrorCodeUnknownJoinCode)
}

func TestThirtyUnknownCodesBlockLookupsForAnHour(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	server.CreateManager(setJoinCode("K7M4QX"))
	professional := server.CreateProfessional()

	sendUnknownCodes(professional, 30)

	findByCode(professional, "K7M4QX").RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	server.Clock.Advance(time.Hour)
	findByCode(professional, "K7M4QX").RequireStatus(http.StatusOK)
}

func TestKnownCodesDoNotCountTowardsLimit(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	server.CreateManager(setJoinCode("K7M4QX"))
	professional := server.CreateProfessional()
	sendUnknownCodes(professional, 29)

	for range 3 {
		findByCode(professional, "K7M4QX").RequireStatus(http.StatusOK)
	}
}

func TestSimultaneousUnknownCodesStopAtLimit(t *testing.T) {
	t.Parallel()
	professional := testsupport.NewServer(t).CreateProfessional()

	responses := testsupport.RunConcurrently(40, func(int) *testsupport.Response { return findByCode(professional, "ZZZZZZ") })

	assert.Equal(t, map[int]int{http.StatusNotFound: 30, http.StatusTooManyRequests: 10}, testsupport.CountByStatus(responses))
}
