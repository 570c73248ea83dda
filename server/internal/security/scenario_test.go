package security_test

import (
	"net/http"
	"path"
	"regexp"
	"testing"
	"time"

	"github.com/google/uuid"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/testsupport"
)

const (
	department = "Neonatology"
	joinCode   = "K7M2QX"
)

// scenario is one institution and one member, with a resource in every state that an operation needs.
type scenario struct {
	server                    *testsupport.Server
	manager, coManager, nurse testsupport.Account
	// requester's membership is pending.
	requester testsupport.Account
	// otherManager manages an unrelated institution.
	otherManager testsupport.Account
	// outsiders is nil until a test needs them.
	outsiders []outsider

	membershipID, documentID, timesheetID               uuid.UUID
	draftID, openOfferID, appliedOfferID, bookedOfferID uuid.UUID
	pendingApplicationID, selectedApplicationID         uuid.UUID
	pendingMembershipID                                 uuid.UUID
	calendarToken, invitationCode, resetCode            string
}

func createScenario(t *testing.T) *scenario {
	server := testsupport.NewServer(t)
	s := &scenario{server: server}
	s.manager = *server.CreateManager(func(institution *model.Institution) { institution.JoinCode = joinCode })
	s.coManager = *server.CreateCoManager(&s.manager)
	s.otherManager = *server.CreateManager(func(institution *model.Institution) { institution.Name = "Hôpital du Parc" })
	server.Exec("UPDATE users SET display_name = 'Paul Girard' WHERE id = ?", s.otherManager.ID)
	s.nurse = *server.CreateProfessional()
	s.membershipID = server.CreateMembership(&s.nurse, &s.manager, api.MembershipStatusAccepted).ID
	s.requester = *server.CreateProfessional()
	s.pendingMembershipID = server.CreateMembership(&s.requester, &s.manager, api.MembershipStatusPending).ID
	s.documentID = server.CreateDocument(&s.nurse).ID
	s.manager.Get("/documents/" + s.documentID.String()).RequireStatus(http.StatusOK)

	workedOfferID := s.publishOffer("2027-01-11")
	s.selectApplicant(workedOfferID, s.createApplication(workedOfferID))
	server.Clock.Advance(48 * time.Hour)
	server.RunJobs()
	s.timesheetID = *testsupport.Decode[api.Offer](s.nurse.Get("/offers/" + workedOfferID.String())).TimesheetID

	s.draftID = s.createDraft("2027-01-18")
	s.openOfferID, s.appliedOfferID, s.bookedOfferID = s.publishOffer("2027-01-19"), s.publishOffer("2027-01-20"), s.publishOffer("2027-01-21")
	s.pendingApplicationID, s.selectedApplicationID = s.createApplication(s.appliedOfferID), s.createApplication(s.bookedOfferID)
	s.selectApplicant(s.bookedOfferID, s.selectedApplicationID)
	s.createCodes()
	return s
}

func (s *scenario) createCodes() {
	s.calendarToken = path.Base(testsupport.Decode[api.CalendarFeed](s.nurse.Post("/me/calendar-feed", nil)).URL)
	s.invitationCode = testsupport.Decode[api.Invitation](s.manager.Post("/institutions/"+s.manager.InstitutionID.String()+"/invitations", nil)).Code
	s.server.Anonymous.Post("/auth/forgot", api.ForgotPasswordRequest{Email: s.nurse.Email})
	messages := s.server.DeliverMail()
	s.resetCode = regexp.MustCompile(`\d{8}`).FindString(messages[len(messages)-1].Text)
}

func (s *scenario) createDraft(date string) uuid.UUID {
	return testsupport.Decode[api.Offer](s.manager.Post("/offers", buildOffer(department, date))).ID
}

func (s *scenario) publishOffer(date string) uuid.UUID {
	return testsupport.Decode[api.Offer](s.manager.Post("/offers/"+s.createDraft(date).String()+"/publish", nil)).ID
}

func (s *scenario) createApplication(offerID uuid.UUID) uuid.UUID {
	return testsupport.Decode[api.Application](s.nurse.Post("/offers/"+offerID.String()+"/apply", nil)).ID
}

func (s *scenario) selectApplicant(offerID, applicationID uuid.UUID) {
	s.manager.Post("/offers/"+offerID.String()+"/select", api.ApplicationReference{ApplicationID: applicationID}).RequireStatus(http.StatusOK)
}

// createOutsider returns a professional with a document, whose data differs from the nurse's.
func (s *scenario) createOutsider() *testsupport.Account {
	outsider := s.server.CreateProfessional(func(profile *model.Profile) {
		profile.FirstName, profile.LastName, profile.Phone, profile.LicenceNumber = "Inès", "Roux", "+33639980002", "20202345678"
	})
	s.server.CreateDocument(outsider)
	return outsider
}

// listPrivateTexts returns what no response to an outsider may contain.
func (s *scenario) listPrivateTexts() []string {
	texts := []string{"Martin", "+33639980001", "10101234567", "Dubois", department, joinCode, s.nurse.Email, s.manager.Email, s.calendarToken}
	for _, id := range []uuid.UUID{s.nurse.ID, s.manager.ID, s.membershipID, s.documentID, s.timesheetID, s.draftID, s.openOfferID, s.pendingApplicationID} {
		texts = append(texts, id.String())
	}
	return texts
}

func buildOffer(department, date string) object {
	return object{"department": department, "type": "replacement", "profession": "nurse", "date": date, "startTime": "08:00", "endTime": "16:00", "seats": 1}
}
