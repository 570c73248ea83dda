package faults_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/model"
	"wardline/server/internal/testsupport"
)

func authenticateAccount(server *testsupport.Server, account *testsupport.Account) model.Actor {
	actor, err := server.App.Services.Accounts.Authenticate(server.T.Context(), account.Token)
	require.NoError(server.T, err)
	return actor
}

func removeManager(manager, removed *testsupport.Account) *testsupport.Response {
	return manager.Delete("/institutions/" + manager.InstitutionID.String() + "/managers/" + removed.ID.String())
}

func getError[Result any](_ Result, err error) error {
	return err
}

// A client can delay its body, and so its write, for many seconds after authentication.
func TestManagerWhoLostAccessSinceAuthenticationWritesNothing(t *testing.T) {
	t.Parallel()
	for name, endAccess := range map[string]func(server *testsupport.Server, manager *testsupport.Account){
		"removed": func(server *testsupport.Server, manager *testsupport.Account) {
			removeManager(server.CreateCoManager(manager), manager).RequireStatus(http.StatusNoContent)
		},
		"suspended": func(server *testsupport.Server, manager *testsupport.Account) {
			require.NoError(server.T, getError(server.App.Services.Institutions.Suspend(server.T.Context(), manager.InstitutionID)))
		},
	} {
		t.Run(name, func(t *testing.T) {
			server := testsupport.NewServer(t)
			manager := server.CreateManager()
			applications := insertApplicants(server, manager, 2)
			offerID := applications[0].OfferID
			require.Equal(t, http.StatusOK, trySelect(manager.Client, applications[0]))
			request := server.CreateMembership(server.CreateProfessional(), manager, api.MembershipStatusPending)
			server.InsertConfirmedShift(manager, server.CreateMember(manager), "2027-01-09T07:00:00Z", "2027-01-09T15:00:00Z")
			server.RunJobs()
			var timesheet model.Timesheet
			require.NoError(t, server.DB.Take(&timesheet).Error)
			ctx, services, actor := t.Context(), server.App.Services, authenticateAccount(server, manager)
			endAccess(server, manager)
			expectedTables := server.DumpTables()

			for _, err := range []error{
				getError(services.Offers.Update(ctx, actor, offerID, api.UpdateOfferRequest{Seats: new(5)})),
				getError(services.Offers.SelectApplicant(ctx, actor, offerID, applications[1].ID)),
				getError(services.Offers.ReleaseSeat(ctx, actor, offerID, applications[0].ID)),
				getError(services.Memberships.Update(ctx, actor, request.ID, api.UpdateMembershipRequest{Status: api.MembershipStatusAccepted})),
				getError(services.Institutions.CreateInvitation(ctx, actor, manager.InstitutionID)),
				getError(services.Timesheets.Approve(ctx, actor, timesheet.ID, nil)),
				getError(services.Timesheets.ApproveAll(ctx, actor, api.ApproveAllRequest{Month: "2027-01"})),
			} {
				if err != nil {
					assert.ErrorAs(t, err, new(*apperror.Error))
				}
			}

			assert.Equal(t, expectedTables, server.DumpTables())
		})
	}
}
