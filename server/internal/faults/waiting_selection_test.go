package faults_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/testsupport"
)

// selectDuringWrite returns the response of a selection that waits for the applicant's lock while statement commits.
func selectDuringWrite(
	server *testsupport.Server, manager *testsupport.Account, application model.Application, statement string, arguments ...any,
) *testsupport.Response {
	tx := holdLock(server, "SELECT FROM users WHERE id = ? FOR NO KEY UPDATE", application.UserID)
	response := runInBackground(func() *testsupport.Response {
		return manager.Post("/offers/"+application.OfferID.String()+"/select", api.ApplicationReference{ApplicationID: application.ID})
	})
	waitForBlockedStatements(server, 1)
	require.NoError(server.T, tx.Exec(statement, arguments...).Error)
	require.NoError(server.T, tx.Commit().Error)
	return <-response
}

func TestWaitingSelectionSeesWithdrawal(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	application := insertApplicants(server, manager, 1)[0]

	response := selectDuringWrite(server, manager, application, "UPDATE applications SET status = 'withdrawn'")

	response.RequireProblem(http.StatusConflict, api.ErrorCodeApplicationNotPending)
}

func TestWaitingSelectionSeesFilledOffer(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	application := insertApplicants(server, manager, 1)[0]

	response := selectDuringWrite(server, manager, application, "UPDATE offers SET status = 'filled', filled = 1")

	response.RequireProblem(http.StatusConflict, api.ErrorCodeOfferFull)
}

func TestWaitingSelectionRefusesNewOverlap(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	nurse := server.CreateMember(manager)
	application := server.InsertApplication(nurse, server.InsertOpenOffer(manager), api.ApplicationStatusApplied)
	overlapping := server.InsertApplication(nurse, server.InsertOpenOffer(manager), api.ApplicationStatusApplied)

	response := selectDuringWrite(server, manager, application, "UPDATE applications SET status = 'selected' WHERE id = ?", overlapping.ID)

	response.RequireProblem(http.StatusConflict, api.ErrorCodeShiftOverlap)
}

func TestWaitingSelectionIgnoresCancelledOverlap(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	nurse := server.CreateMember(manager)
	application := server.InsertApplication(nurse, server.InsertOpenOffer(manager), api.ApplicationStatusApplied)
	overlapping := server.InsertApplication(nurse, server.InsertOpenOffer(manager), api.ApplicationStatusSelected)

	response := selectDuringWrite(server, manager, application, "UPDATE applications SET status = 'cancelled' WHERE id = ?", overlapping.ID)

	response.RequireStatus(http.StatusOK)
}
