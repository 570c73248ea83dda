package membership_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

func setStatus(caller *testsupport.Account, path string, status api.MembershipStatus) *testsupport.Response {
	return caller.Patch(path, api.UpdateMembershipRequest{Status: status})
}

func getMembership(caller *testsupport.Account, path string) api.Membership {
	return testsupport.Decode[api.Membership](caller.Get(path))
}

func TestAcceptanceNotifiesOnce(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	path := network.createMembership(api.MembershipStatusPending)

	for range 2 {
		setStatus(network.manager, path, api.MembershipStatusAccepted).RequireStatus(http.StatusOK)
	}

	assert.Equal(t, api.MembershipStatusAccepted, getMembership(network.professional, path).Status)
	assert.Equal(t, 1, network.countNotifications(network.professional, api.NotificationTypeMembershipDecided))
}

func TestRefusalShowsReasonAndDateOfNextRequest(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	path := network.createMembership(api.MembershipStatusPending)

	network.manager.Patch(path, api.UpdateMembershipRequest{Status: api.MembershipStatusRefused, RefusalReason: new(" Unreadable diploma\n")}).
		RequireStatus(http.StatusOK)

	refused := getMembership(network.professional, path)
	assert.Equal(t, new("Unreadable diploma"), refused.RefusalReason)
	assert.Equal(t, new(testsupport.StartTime.AddDate(0, 0, 30)), refused.CanRequestAgainAt)
}

func TestProfessionalCannotDecide(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	path := network.createMembership(api.MembershipStatusPending)

	setStatus(network.professional, path, api.MembershipStatusAccepted).RequireProblem(http.StatusForbidden, api.ErrorCodeWrongRole)
}

func TestStatusCannotReturnToPending(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	path := network.createMembership(api.MembershipStatusAccepted)

	setStatus(network.manager, path, api.MembershipStatusPending).RequireFieldError("status", api.FieldErrorCodeInvalid)
}

func TestDecisionIsFinal(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)

	for _, transition := range [][2]api.MembershipStatus{
		{api.MembershipStatusRefused, api.MembershipStatusAccepted},
		{api.MembershipStatusLeft, api.MembershipStatusAccepted},
		{api.MembershipStatusAccepted, api.MembershipStatusRefused},
	} {
		setStatus(network.manager, network.createMembership(transition[0]), transition[1]).
			RequireProblem(http.StatusConflict, api.ErrorCodeMembershipAlreadyDecided)
	}
}

func TestLeavingDoesNotEraseRefusal(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	path := network.createMembership(api.MembershipStatusRefused)

	setStatus(network.professional, path, api.MembershipStatusLeft).RequireProblem(http.StatusConflict, api.ErrorCodeMembershipAlreadyDecided)
}

func TestOneOfTwoSimultaneousDecisionsSucceeds(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	path := network.createMembership(api.MembershipStatusPending)
	decisions := []api.MembershipStatus{api.MembershipStatusAccepted, api.MembershipStatusRefused}

	responses := testsupport.RunConcurrently(2, func(index int) *testsupport.Response { return setStatus(network.manager, path, decisions[index]) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, testsupport.CountByStatus(responses))
	assert.Equal(t, 1, network.countNotifications(network.professional, api.NotificationTypeMembershipDecided))
}

func TestMembershipIsNotFoundForOthers(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	path := network.createMembership(api.MembershipStatusPending)

	for _, outsider := range []*testsupport.Account{network.CreateManager(), network.CreateMember(network.manager)} {
		outsider.Get(path).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
		setStatus(outsider, path, api.MembershipStatusLeft).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestProfessionalWithdrawsRequestWithoutNotification(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	path := network.createMembership(api.MembershipStatusPending)

	setStatus(network.professional, path, api.MembershipStatusLeft).RequireStatus(http.StatusOK)

	assert.Empty(t, listMemberships(network.manager, "status=pending"))
	assert.Zero(t, network.CountRows("notifications", "true"))
}

func TestRemovalNotifiesMember(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)

	setStatus(network.manager, network.createMembership(api.MembershipStatusAccepted), api.MembershipStatusLeft).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, network.countNotifications(network.professional, api.NotificationTypeMembershipRemoved))
}

func TestLeavingWithdrawsApplicationsAtThatInstitutionOnly(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	path, otherManager := network.createMembership(api.MembershipStatusAccepted), network.CreateManager()
	network.CreateMembership(network.professional, otherManager, api.MembershipStatusAccepted)
	here := network.InsertApplication(network.professional, network.InsertOpenOffer(network.manager), api.ApplicationStatusApplied)
	elsewhere := network.InsertApplication(network.professional, network.InsertOpenOffer(otherManager), api.ApplicationStatusApplied)

	setStatus(network.professional, path, api.MembershipStatusLeft).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, network.CountRows("applications", "id = ? AND status = 'withdrawn'", here.ID))
	assert.Equal(t, 1, network.CountRows("applications", "id = ? AND status = 'applied'", elsewhere.ID))
}

func TestMembershipCannotEndUntilConfirmedShiftIsOver(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	path, shift := network.createMembership(api.MembershipStatusAccepted), network.InsertOpenOffer(network.manager)
	network.InsertApplication(network.professional, shift, api.ApplicationStatusSelected)

	for _, caller := range []*testsupport.Account{network.professional, network.manager} {
		setStatus(caller, path, api.MembershipStatusLeft).RequireProblem(http.StatusConflict, api.ErrorCodeHasUpcomingShifts)
	}

	network.Clock.Set(shift.EndsAt)
	setStatus(network.professional, path, api.MembershipStatusLeft).RequireStatus(http.StatusOK)
}

func TestLeavingAndSimultaneousSelectionExcludeEachOther(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)

	for range 15 {
		network.professional = network.CreateProfessional()
		path, shift := network.createMembership(api.MembershipStatusAccepted), network.InsertOpenOffer(network.manager)
		application := network.InsertApplication(network.professional, shift, api.ApplicationStatusApplied)

		responses := testsupport.RunConcurrently(2, func(index int) *testsupport.Response {
			if index == 0 {
				return setStatus(network.professional, path, api.MembershipStatusLeft)
			}
			return network.manager.Post("/offers/"+shift.ID.String()+"/select", api.ApplicationReference{ApplicationID: application.ID})
		})

		assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, testsupport.CountByStatus(responses))
	}
}

func TestRemovalDuringApplicationLeavesNoPendingApplication(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	shift := network.InsertOpenOffer(network.manager)

	for range 15 {
		network.professional = network.CreateProfessional()
		path := network.createMembership(api.MembershipStatusAccepted)

		responses := testsupport.RunConcurrently(2, func(index int) *testsupport.Response {
			if index == 0 {
				return setStatus(network.manager, path, api.MembershipStatusLeft)
			}
			return network.professional.Post("/offers/"+shift.ID.String()+"/apply", nil)
		})

		responses[0].RequireStatus(http.StatusOK)
	}
	assert.Zero(t, network.CountRows("applications", "status = 'applied'"))
}

func TestMuteIsVisibleOnlyToProfessional(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	path := network.createMembership(api.MembershipStatusAccepted)

	response := network.professional.Put(path+"/mute", api.MuteRequest{Muted: true})

	assert.Equal(t, new(true), testsupport.Decode[api.Membership](response).Muted)
	assert.Equal(t, new(true), getMembership(network.professional, path).Muted)
	assert.Nil(t, getMembership(network.manager, path).Muted)
}
