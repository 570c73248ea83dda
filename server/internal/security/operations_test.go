package security_test

import (
	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

// audience is the role that may call an operation.
type audience int

const (
	public audience = iota
	bothRoles
	professionals
	managers
)

// scope is what an operation acts on.
type scope int

const (
	// callerScope is the caller's own data, or data that every account may see.
	callerScope scope = iota
	// resourceScope is one of the scenario's resources: an outsider gets a 404.
	resourceScope
)

type object = map[string]any

// entry states who may call an operation, with a request that succeeds for the scenario's nurse or
// manager. It repeats x-role and security on purpose, so that a change to either fails a test.
type entry struct {
	audience   audience
	scope      scope
	parameters object
	body       object
}

// listEntries returns the entries by operation id.
func listEntries(s *scenario) map[string]entry {
	const newPassword = "a different password"
	var (
		institution = object{"id": s.manager.InstitutionID}
		membership  = object{"id": s.membershipID}
		document    = object{"id": s.documentID}
		draft       = object{"id": s.draftID}
		openOffer   = object{"id": s.openOfferID}
		applied     = object{"id": s.appliedOfferID}
		timesheet   = object{"id": s.timesheetID}
		month       = object{"month": "2027-01"}
		offer       = buildOffer("Geriatrics", "2027-02-01")
	)
	return map[string]entry{
		"signUp":               {public, callerScope, nil, object{"email": "new@example.org", "password": newPassword, "role": "manager", "locale": "fr"}},
		"signIn":               {public, callerScope, nil, object{"email": s.nurse.Email, "password": testsupport.Password}},
		"requestPasswordReset": {public, callerScope, nil, object{"email": s.manager.Email}},
		"resetPassword":        {public, callerScope, nil, object{"email": s.nurse.Email, "code": s.resetCode, "password": newPassword}},
		"downloadCalendar":     {public, callerScope, object{"token": s.calendarToken}, nil},
		"openWebSocket":        {public, callerScope, nil, nil},
		"checkHealth":          {public, callerScope, nil, nil},
		"checkReadiness":       {public, callerScope, nil, nil},

		"signOut":               {bothRoles, callerScope, nil, nil},
		"getMe":                 {bothRoles, callerScope, nil, nil},
		"updateMe":              {bothRoles, callerScope, nil, object{"locale": "fr"}},
		"deleteMe":              {bothRoles, callerScope, nil, nil},
		"changePassword":        {bothRoles, callerScope, nil, object{"currentPassword": testsupport.Password, "password": newPassword}},
		"saveDeviceToken":       {bothRoles, callerScope, nil, object{"pushId": "push-id", "platform": "ios"}},
		"getBadges":             {bothRoles, callerScope, nil, nil},
		"exportMyData":          {bothRoles, callerScope, nil, nil},
		"listNotifications":     {bothRoles, callerScope, nil, nil},
		"markNotificationsRead": {bothRoles, callerScope, nil, nil},
		"geocodeAddress":        {bothRoles, callerScope, object{"address": "3 rue Paul-Bert, Villeurbanne"}, nil},
		"listTowns":             {bothRoles, callerScope, object{"south": 45.5, "west": 4.5, "north": 46, "east": 5}, nil},

		"getAlertPreferences":  {professionals, callerScope, nil, nil},
		"saveAlertPreferences": {professionals, callerScope, nil, object{"mailUrgentOffers": true, "quietHours": object{"startTime": "22:00", "endTime": "07:00"}}},
		"setUnavailability":    {professionals, callerScope, nil, object{"from": "2027-02-01", "to": "2027-02-03", "unavailable": true}},
		"getCalendarFeed":      {professionals, callerScope, nil, nil},
		"createCalendarFeed":   {professionals, callerScope, nil, nil},
		"revokeCalendarFeed":   {professionals, callerScope, nil, nil},
		"getProfile":           {professionals, callerScope, nil, nil},
		"saveProfile": {professionals, callerScope, nil,
			object{"firstName": "Léa", "lastName": "Fontaine", "profession": "nurse", "phone": "06 39 98 00 03", "licenceNumber": "303"}},

		"listDocuments":        {professionals, callerScope, nil, nil},
		"listDocumentAccesses": {professionals, callerScope, nil, nil},
		"uploadDocument":       {professionals, callerScope, nil, object{"type": "licence", "file": testsupport.DocumentContent}},
		"downloadDocument":     {bothRoles, resourceScope, document, nil},
		"deleteDocument":       {professionals, resourceScope, document, nil},

		"createInstitution": {managers, callerScope, nil,
			object{"name": "Les Cèdres", "kind": "clinic", "sector": "private", "address": "Bron", "lat": 45.73, "lon": 4.91, "timeZone": "Europe/Paris"}},
		"acceptInvitation":       {managers, callerScope, nil, object{"code": s.invitationCode}},
		"listNearbyInstitutions": {professionals, callerScope, object{"lat": 45.7123, "lon": 4.8456, "radius": 10}, nil},
		"getInstitutionByCode":   {professionals, callerScope, object{"code": joinCode}, nil},
		"getInstitution":         {bothRoles, callerScope, institution, nil},
		"updateInstitution":      {managers, resourceScope, institution, object{"name": "Les Cèdres"}},
		"regenerateJoinCode":     {managers, resourceScope, institution, nil},
		"listManagers":           {managers, resourceScope, institution, nil},
		"removeManager":          {managers, resourceScope, object{"id": s.manager.InstitutionID, "userId": s.coManager.ID}, nil},
		"createInvitation":       {managers, resourceScope, institution, nil},

		"listMemberships":   {bothRoles, callerScope, nil, nil},
		"requestMembership": {professionals, callerScope, nil, object{"institutionId": s.otherManager.InstitutionID, "via": "nearby"}},
		"getMembership":     {bothRoles, resourceScope, membership, nil},
		"updateMembership":  {bothRoles, resourceScope, object{"id": s.pendingMembershipID}, object{"status": "left"}},
		"setMembershipMute": {professionals, resourceScope, membership, object{"muted": true}},

		"listOffers":         {bothRoles, callerScope, object{"institutionId": s.manager.InstitutionID}, nil},
		"countFeedOffers":    {professionals, callerScope, nil, nil},
		"getOfferSummary":    {managers, callerScope, nil, nil},
		"listRecentOffers":   {managers, callerScope, nil, nil},
		"previewOffer":       {managers, callerScope, object{"profession": "nurse", "date": "2027-02-01", "startTime": "08:00", "endTime": "16:00", "weekdays": 1, "until": "2027-02-08"}, nil},
		"createOffer":        {managers, callerScope, nil, offer},
		"publishOfferSeries": {managers, callerScope, nil, object{"offer": offer, "weekdays": []int{1}, "until": "2027-02-08"}},
		"getOffer":           {bothRoles, resourceScope, openOffer, nil},
		"updateOffer":        {managers, resourceScope, openOffer, object{"seats": 2}},
		"deleteDraftOffer":   {managers, resourceScope, draft, nil},
		"publishOffer":       {managers, resourceScope, draft, nil},
		"cancelOffer":        {managers, resourceScope, openOffer, nil},
		"listOfferHistory":   {managers, resourceScope, object{"id": s.bookedOfferID}, nil},

		"applyToOffer":        {professionals, resourceScope, openOffer, nil},
		"withdrawApplication": {professionals, resourceScope, applied, nil},
		"listApplications":    {managers, resourceScope, applied, nil},
		"selectApplicant":     {managers, resourceScope, applied, object{"applicationId": s.pendingApplicationID}},
		"releaseSeat":         {managers, resourceScope, object{"id": s.bookedOfferID}, object{"applicationId": s.selectedApplicationID}},
		"listSchedule":        {professionals, callerScope, nil, nil},
		"getScheduleMonth":    {professionals, callerScope, month, nil},

		"listTimesheets":       {bothRoles, callerScope, month, nil},
		"getTimesheetSummary":  {bothRoles, callerScope, month, nil},
		"exportTimesheets":     {managers, callerScope, month, nil},
		"approveAllTimesheets": {managers, callerScope, nil, month},
		"getTimesheet":         {bothRoles, resourceScope, timesheet, nil},
		"correctTimesheet":     {bothRoles, resourceScope, timesheet, object{"startTime": "08:00", "endTime": "16:30", "breakMinutes": 30}},
		"approveTimesheet":     {managers, resourceScope, timesheet, nil},
		"markNoShow":           {managers, resourceScope, timesheet, nil},
		"reopenTimesheet":      {managers, resourceScope, timesheet, nil},
	}
}

// getAuthorizedCaller returns a client for which the request of operation succeeds.
func (s *scenario) getAuthorizedCaller(operation operation) *testsupport.Client {
	switch audience := listEntries(s)[operation.OperationID].audience; {
	case audience == public:
		return s.server.Anonymous
	case operation.OperationID == "createInstitution" || operation.OperationID == "acceptInvitation":
		return s.server.CreateUser(api.RoleManager).Client
	case operation.OperationID == "updateMembership":
		return s.requester.Client
	case audience == managers:
		return s.manager.Client
	default:
		return s.nurse.Client
	}
}
