package membership_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/testsupport"
)

// network is an institution and a professional who may ask to join it.
type network struct {
	*testsupport.Server
	manager, professional *testsupport.Account
}

func createNetwork(t *testing.T, changes ...func(*model.Institution)) network {
	server := testsupport.NewServer(t)
	changes = append(changes, func(stored *model.Institution) { stored.JoinCode = "K7M4QX" })
	created := network{server, server.CreateManager(changes...), server.CreateProfessional()}
	server.CreateDocument(created.professional)
	return created
}

func (n network) sendRequest() *testsupport.Response {
	return n.professional.Post("/memberships", api.MembershipRequest{InstitutionID: n.manager.InstitutionID, Via: api.MembershipViaNearby})
}

func (n network) sendRequestWithCode(joinCode *string) *testsupport.Response {
	return n.professional.Post("/memberships", api.MembershipRequest{InstitutionID: n.manager.InstitutionID, Via: api.MembershipViaCode, JoinCode: joinCode})
}

// createMembership returns the path of a new membership.
func (n network) createMembership(status api.MembershipStatus) string {
	return "/memberships/" + n.CreateMembership(n.professional, n.manager, status).ID.String()
}

func (n network) countNotifications(recipient *testsupport.Account, notificationType api.NotificationType) int {
	return n.CountRows("notifications", "user_id = ? AND type = ?", recipient.ID, notificationType)
}

func listMemberships(caller *testsupport.Account, query string) []api.Membership {
	return testsupport.Decode[api.MembershipList](caller.Get("/memberships?" + query)).Items
}

func TestRequestByCodeIsPendingForBothSides(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)

	requested := testsupport.Decode[api.Membership](network.sendRequestWithCode(new("k7m 4qx")))

	for _, caller := range []*testsupport.Account{network.professional, network.manager} {
		pending := listMemberships(caller, "status=pending")
		require.Len(t, pending, 1)
		assert.Equal(t, requested.ID, pending[0].ID)
	}
}

func TestRequestNotifiesEveryManager(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	coManager := network.CreateCoManager(network.manager)

	network.sendRequest().RequireStatus(http.StatusCreated)

	assert.Equal(t, 1, network.countNotifications(network.manager, api.NotificationTypeMembershipRequested))
	assert.Equal(t, 1, network.countNotifications(coManager, api.NotificationTypeMembershipRequested))
}

func TestRequestNeedsProfile(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	network.professional = network.CreateUser(api.RoleProfessional)

	network.sendRequest().RequireProblem(http.StatusConflict, api.ErrorCodeProfileIncomplete)
}

func TestRequestNeedsUploadedDocument(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	network.Exec("UPDATE documents SET status = 'failed'")

	network.sendRequest().RequireProblem(http.StatusConflict, api.ErrorCodeDocumentRequired)
}

func TestRequestByCodeNeedsCode(t *testing.T) {
	t.Parallel()

	createNetwork(t).sendRequestWithCode(nil).RequireFieldError("joinCode", api.FieldErrorCodeRequired)
}

func TestRequestRefusesCodeOfAnotherInstitution(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	network.CreateManager(func(stored *model.Institution) { stored.JoinCode = "AAAAAA" })

	network.sendRequestWithCode(new("AAAAAA")).RequireProblem(http.StatusNotFound, api.ErrorCodeUnknownJoinCode)
}

func TestUnknownCodesOfRequestsAndLookupsShareOneLimit(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	for range 15 {
		network.sendRequestWithCode(new("ZZZZZZ")).RequireProblem(http.StatusNotFound, api.ErrorCodeUnknownJoinCode)
		network.professional.Get("/institutions/by-code/ZZZZZZ").RequireProblem(http.StatusNotFound, api.ErrorCodeUnknownJoinCode)
	}

	network.sendRequestWithCode(new("K7M4QX")).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestRequestToSuspendedInstitutionIsNotFound(t *testing.T) {
	t.Parallel()
	network := createNetwork(t, func(stored *model.Institution) { stored.SuspendedAt = &testsupport.StartTime })

	network.sendRequest().RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestMemberCannotRequestAgain(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	network.createMembership(api.MembershipStatusAccepted)

	network.sendRequest().RequireProblem(http.StatusConflict, api.ErrorCodeMembershipExists)
}

func TestSimultaneousRequestsCreateOneMembership(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)

	responses := testsupport.RunConcurrently(5, func(int) *testsupport.Response { return network.sendRequest() })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 4}, testsupport.CountByStatus(responses))
}

func TestRepeatedRequestHasOneEffect(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	request := api.MembershipRequest{ID: new(uuid.New()), InstitutionID: network.manager.InstitutionID, Via: api.MembershipViaNearby}

	responses := testsupport.RunConcurrently(3, func(int) *testsupport.Response { return network.professional.Post("/memberships", request) })

	assert.Equal(t, map[int]int{http.StatusCreated: 3}, testsupport.CountByStatus(responses))
	assert.Equal(t, 1, network.countNotifications(network.manager, api.NotificationTypeMembershipRequested))
}

func TestRequestRefusesIDOfAnotherProfessional(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	existing := network.CreateMembership(network.CreateProfessional(), network.manager, api.MembershipStatusPending)

	network.professional.Post("/memberships", api.MembershipRequest{ID: &existing.ID, InstitutionID: existing.InstitutionID, Via: api.MembershipViaNearby}).
		RequireProblem(http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestRefusalBlocksRequestsForThirtyDaysFromDecision(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	path := network.createMembership(api.MembershipStatusPending)
	network.Clock.Advance(48 * time.Hour)
	setStatus(network.manager, path, api.MembershipStatusRefused).RequireStatus(http.StatusOK)

	network.Clock.Advance(30*24*time.Hour - time.Second)
	network.sendRequest().RequireProblem(http.StatusConflict, api.ErrorCodeMembershipCooldownActive)

	network.Clock.Advance(time.Second)
	network.sendRequest().RequireStatus(http.StatusCreated)
}

func TestFormerMemberCanRequestAtOnce(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	network.createMembership(api.MembershipStatusLeft)

	network.sendRequest().RequireStatus(http.StatusCreated)
}
