package document_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/testsupport"
)

func setExpiry(month time.Month, day int) func(*model.Document) {
	return func(stored *model.Document) {
		stored.ExpiresOn = new(time.Date(2027, month, day, 0, 0, 0, 0, time.UTC))
	}
}

func countNotifications(server *testsupport.Server, notificationType api.NotificationType) int {
	return server.CountRows("notifications", "type = ?", notificationType)
}

func TestValidityChangesAtMidnightInOwnerTimeZone(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)

	for _, testCase := range []struct {
		timeZone, now string
		expected      api.DocumentValidity
	}{
		{"Europe/Paris", "2027-01-15T23:59:59+01:00", api.DocumentValidityValid},
		{"Europe/Paris", "2027-01-16T00:00:00+01:00", api.DocumentValidityExpiring},
		{"Europe/Paris", "2027-02-15T23:59:59+01:00", api.DocumentValidityExpiring},
		{"Europe/Paris", "2027-02-16T00:00:00+01:00", api.DocumentValidityExpired},
		{"America/Martinique", "2027-02-15T23:59:59-04:00", api.DocumentValidityExpiring},
		{"America/Martinique", "2027-02-16T00:00:00-04:00", api.DocumentValidityExpired},
		{"Unknown/To_PostgreSQL", "2027-02-16T00:00:00Z", api.DocumentValidityExpired},
	} {
		now, err := time.Parse(time.RFC3339, testCase.now)
		require.NoError(t, err)
		server.Clock.Set(now)
		owner := server.CreateUser(api.RoleProfessional, func(user *model.User) { user.TimeZone = testCase.timeZone })
		server.CreateDocument(owner, setExpiry(time.February, 15))

		assert.Equal(t, testCase.expected, listDocuments(owner)[0].Validity, "%+v", testCase)
	}
}

func TestNoReminderThirtyOneDaysBeforeExpiry(t *testing.T) {
	t.Parallel()
	server, owner := createOwner(t)
	server.CreateDocument(owner, setExpiry(time.February, 10))

	server.RunJobs()

	assert.Zero(t, server.CountRows("notifications", "user_id = ?", owner.ID))
}

func TestOneReminderThirtyDaysBeforeExpiry(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	owner := server.CreateUser(api.RoleProfessional, func(user *model.User) { user.TimeZone = "Pacific/Kiritimati" })
	stored := server.CreateDocument(owner, setExpiry(time.February, 10))
	// 11 January, 00:00 for the owner, while it is still 10 January in UTC.
	server.Clock.Advance(2 * time.Hour)

	server.RunJobs()
	server.RunJobs()

	inbox := testsupport.Decode[api.NotificationList](owner.Get("/notifications")).Items
	require.Len(t, inbox, 1)
	assert.Equal(t, api.NotificationTypeDocumentExpiring, inbox[0].Type)
	assert.Equal(t, &stored.ID, inbox[0].DocumentID)
}

func TestOneMoreReminderOnExpiry(t *testing.T) {
	t.Parallel()
	server, owner := createOwner(t)
	server.CreateDocument(owner, setExpiry(time.January, 10))
	server.RunJobs()
	server.Clock.Advance(24 * time.Hour)

	server.RunJobs()
	server.RunJobs()

	assert.Equal(t, 1, countNotifications(server, api.NotificationTypeDocumentExpiring))
	assert.Equal(t, 1, countNotifications(server, api.NotificationTypeDocumentExpired))
}

func TestNoReminderForFailedUpload(t *testing.T) {
	t.Parallel()
	server, owner := createOwner(t)
	server.CreateDocument(owner, setExpiry(time.January, 1), func(stored *model.Document) { stored.Status = api.DocumentStatusFailed })

	server.RunJobs()

	assert.Zero(t, countNotifications(server, api.NotificationTypeDocumentExpired))
}

func TestOneRunSendsMoreRemindersThanOneBatch(t *testing.T) {
	t.Parallel()
	server, owner := createOwner(t)
	for range 201 {
		server.CreateDocument(owner, setExpiry(time.January, 1))
	}

	server.RunJobs()

	assert.Equal(t, 201, countNotifications(server, api.NotificationTypeDocumentExpired))
}
