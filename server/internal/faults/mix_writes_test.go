package faults_test

import (
	"math/rand/v2"
	"regexp"
	"time"

	"github.com/google/uuid"

	"wardline/server/internal/testsupport"
)

// target is a caller and the rows that their request names.
type target struct {
	ActorID uuid.UUID
	// ID is the path's {id}. OtherID is its {userId}, or an id in the body.
	ID, OtherID uuid.UUID
	Text        string
}

// Each query lists the targets for which a write can succeed, with the columns of target. Another
// client may change a target before the request arrives.
const (
	accounts      = `SELECT id AS actor_id, id, email AS text FROM users WHERE deletion_requested_at IS NULL`
	professionals = accounts + ` AND role = 'professional'`
	newManagers   = accounts + ` AND role = 'manager' AND institution_id IS NULL`
	managers      = `SELECT id AS actor_id, institution_id AS id FROM users WHERE institution_id IS NOT NULL`
	coManagers    = `SELECT m.id AS actor_id, institution_id AS id, other.id AS other_id FROM users m JOIN users other USING (institution_id) WHERE m.id <> other.id`

	documents       = `SELECT user_id AS actor_id, id FROM documents`
	sharedDocuments = `SELECT m.id AS actor_id, d.id FROM documents d JOIN memberships s USING (user_id) JOIN users m USING (institution_id) WHERE s.status = 'accepted'`

	nonMembers = `SELECT p.user_id AS actor_id, i.id FROM profiles p JOIN documents USING (user_id), institutions i
		WHERE closed_at IS NULL AND NOT EXISTS (SELECT FROM memberships WHERE user_id = p.user_id AND institution_id = i.id AND status <> 'left')`
	ownMemberships = `SELECT user_id AS actor_id, id, 'left' AS text FROM memberships WHERE status = 'accepted'`
	decisions      = `SELECT m.id AS actor_id, s.id, text FROM memberships s JOIN users m USING (institution_id)
		JOIN (VALUES ('pending', 'accepted'), ('pending', 'refused'), ('accepted', 'left')) AS transitions (status, text) USING (status)`

	managedOffers  = `SELECT m.id AS actor_id, o.id FROM offers o JOIN users m USING (institution_id) WHERE o.status IN `
	eligibleOffers = `SELECT user_id AS actor_id, o.id FROM offers o JOIN memberships s USING (institution_id) WHERE o.status = 'open' AND s.status = 'accepted'`
	ownOffers      = `SELECT user_id AS actor_id, offer_id AS id FROM applications WHERE status IN ('applied', 'selected')`
	applicants     = `SELECT m.id AS actor_id, o.id, a.id AS other_id FROM applications a JOIN offers o ON o.id = a.offer_id
		JOIN users m USING (institution_id) WHERE o.status <> 'past' AND a.status = `

	managedTimesheets = `SELECT m.id AS actor_id, t.id FROM timesheets t JOIN users m USING (institution_id)`
	ownTimesheets     = `SELECT user_id AS actor_id, id FROM timesheets WHERE user_id IS NOT NULL`
)

// write is one operation of the mix. weight is its number of requests in a round.
type write struct {
	weight    int
	targets   string
	buildBody func(draw) object
}

// draw holds the inputs of one request's body.
type draw struct {
	target
	mix    *mix
	random *rand.Rand
}

// writes has an entry for each operation id of openapi.yaml that changes the database.
var writes = map[string]write{
	"signUp": {2, accounts, func(d draw) object {
		return object{"email": uuid.NewString() + "@example.org", "password": testsupport.Password, "role": pick(d.random, "manager", "professional"), "locale": "fr"}
	}},
	"signIn":               {2, accounts, func(d draw) object { return object{"email": d.Text, "password": testsupport.Password} }},
	"signOut":              {2, accounts, nil},
	"requestPasswordReset": {3, accounts, func(d draw) object { return object{"email": d.Text} }},
	"resetPassword":        {3, accounts, draw.buildPasswordReset},
	"changePassword": {2, accounts, func(draw) object {
		return object{"currentPassword": testsupport.Password, "password": testsupport.Password}
	}},
	"updateMe":              {2, accounts, func(d draw) object { return object{"locale": pick(d.random, "en", "fr")} }},
	"deleteMe":              {3, accounts, nil},
	"saveDeviceToken":       {2, accounts, useBody(object{"pushId": "push-id", "platform": "ios"})},
	"markNotificationsRead": {6, accounts, nil},

	"saveAlertPreferences": {2, professionals, useBody(object{"mailUrgentOffers": true})},
	"setUnavailability": {3, professionals, func(d draw) object {
		return object{"from": d.formatDate(1), "to": d.formatDate(3), "unavailable": pick(d.random, true, false)}
	}},
	"createCalendarFeed": {2, professionals, nil},
	"revokeCalendarFeed": {2, professionals, nil},
	"saveProfile": {4, professionals, func(d draw) object {
		profession := pick(d.random, "nurse", "nurse", "nursing_assistant")
		return object{"firstName": "Léa", "lastName": "Roux", "profession": profession, "phone": "+33639980003", "licenceNumber": "303"}
	}},
	"uploadDocument": {4, professionals, nil},
	"deleteDocument": {2, documents, nil},
	// A manager's download writes the access log.
	"downloadDocument": {3, sharedDocuments, nil},

	"createInstitution": {1, newManagers, useBody(object{
		"name": "Les Cèdres", "kind": "clinic", "sector": "private", "address": "Bron", "lat": 45.73, "lon": 4.91, "timeZone": "Europe/Paris",
	})},
	"updateInstitution":  {2, managers, func(d draw) object { return object{"name": pick(d.random, "Les Cèdres", "Les Pins")} }},
	"regenerateJoinCode": {2, managers, nil},
	"createInvitation":   {3, managers, nil},
	"acceptInvitation":   {3, newManagers, func(d draw) object { return object{"code": *d.mix.invitationCode.Load()} }},
	"removeManager":      {1, coManagers, nil},

	"requestMembership": {6, nonMembers, func(d draw) object { return object{"institutionId": d.ID, "via": "nearby"} }},
	"updateMembership":  {10, ownMemberships + " UNION ALL " + decisions, func(d draw) object { return object{"status": d.Text} }},
	"setMembershipMute": {2, ownMemberships, func(d draw) object { return object{"muted": pick(d.random, true, false)} }},

	"createOffer": {6, managers, draw.buildOffer},
	"publishOfferSeries": {2, managers, func(d draw) object {
		return object{"offer": d.buildOffer(), "weekdays": []int{1, 2, 3, 4, 5, 6, 7}, "until": d.formatDate(3)}
	}},
	"updateOffer": {8, managedOffers + "('draft', 'open', 'filled')", func(d draw) object {
		return pick(d.random, object{"seats": 1 + d.random.IntN(4)}, object{"date": d.formatDate(2)}, object{"instantBooking": true})
	}},
	"deleteDraftOffer":    {2, managedOffers + "('draft')", nil},
	"publishOffer":        {6, managedOffers + "('draft')", nil},
	"cancelOffer":         {2, managedOffers + "('open', 'filled')", nil},
	"applyToOffer":        {50, eligibleOffers, nil},
	"withdrawApplication": {12, ownOffers, nil},
	"selectApplicant":     {30, applicants + "'applied'", draw.buildApplicationReference},
	"releaseSeat":         {6, applicants + "'selected'", draw.buildApplicationReference},

	"approveAllTimesheets": {2, managers, func(d draw) object { return object{"month": d.mix.Clock.Now().Format("2006-01")} }},
	"correctTimesheet": {3, ownTimesheets + " UNION ALL " + managedTimesheets, func(d draw) object {
		return object{"startTime": "08:00", "endTime": "12:00", "breakMinutes": d.random.IntN(60)}
	}},
	"approveTimesheet": {3, managedTimesheets, nil},
	"markNoShow":       {3, managedTimesheets, nil},
	"reopenTimesheet":  {4, managedTimesheets, nil},
}

func pick[Item any](random *rand.Rand, items ...Item) Item {
	return items[random.IntN(len(items))]
}

func useBody(body object) func(draw) object {
	return func(draw) object { return body }
}

func (d draw) formatDate(daysAhead int) string {
	return d.mix.Clock.Now().AddDate(0, 0, daysAhead).Format(time.DateOnly)
}

// buildOffer draws from few dates and times, so that many offers overlap.
func (d draw) buildOffer() object {
	times := pick(d.random, [2]string{"06:00", "14:00"}, [2]string{"10:00", "18:00"}, [2]string{"14:00", "22:00"})
	return object{
		"department": "Geriatrics", "type": "replacement", "profession": "nurse", "date": d.formatDate(1 + d.random.IntN(2)),
		"startTime": times[0], "endTime": times[1], "seats": 1 + d.random.IntN(4), "instantBooking": d.random.IntN(3) == 0,
	}
}

func (d draw) buildApplicationReference() object {
	return object{"applicationId": d.OtherID}
}

var resetCodePattern = regexp.MustCompile(`\b\d{8}\b`)

// buildPasswordReset uses the last code that was mailed.
func (d draw) buildPasswordReset() object {
	body := object{"email": d.Text, "code": "00000000", "password": testsupport.Password}
	for _, message := range d.mix.Mailer.ListMessages() {
		if code := resetCodePattern.FindString(message.Text); code != "" {
			body["email"], body["code"] = message.To, code
		}
	}
	return body
}
