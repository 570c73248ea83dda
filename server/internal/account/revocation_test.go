package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"wardline/server/internal/testsupport"
)

const revokedCloseCode = 4401

func TestResetClosesSockets(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	nurse := server.CreateProfessional()
	socket := server.OpenSocket(nurse.Token)

	resetPassword(server, nurse.Email, requestResetCode(server, nurse.Email)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, revokedCloseCode, socket.ReadCloseCode())
}

func TestDeletionClosesSockets(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	nurse := server.CreateProfessional()
	socket := server.OpenSocket(nurse.Token)

	deleteAccount(nurse)

	assert.Equal(t, revokedCloseCode, socket.ReadCloseCode())
}
