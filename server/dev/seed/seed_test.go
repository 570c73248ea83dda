package seed_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"wardline/server/dev/seed"
	"wardline/server/internal/api"
	"wardline/server/internal/filestore/filestoretest"
	"wardline/server/internal/testsupport"
)

func newSeededServer(t *testing.T) *testsupport.Server {
	server := testsupport.NewServer(t)
	require.NoError(t, seed.Run(t.Context(), server.DB, server.Files, server.Clock.Now()))
	return server
}

func signIn(server *testsupport.Server, email string) *testsupport.Client {
	response := server.Anonymous.Post("/auth/signin", api.SignInRequest{Email: email, Password: seed.Password})
	return server.Anonymous.WithToken(testsupport.Decode[api.Session](response).Token)
}

func TestEveryTestLoginSignsIn(t *testing.T) {
	t.Parallel()
	server := newSeededServer(t)

	for _, login := range []string{"nurse", "assistant", "newcomer", "manager"} {
		signIn(server, login+"@example.org").Get("/notifications?limit=100").RequireStatus(http.StatusOK)
	}
}

func TestSecondRunAddsNothing(t *testing.T) {
	t.Parallel()
	server := newSeededServer(t)
	offerCount, fileCount := server.CountRows("offers", "true"), server.Files.CountFiles()

	require.NoError(t, seed.Run(t.Context(), server.DB, server.Files, server.Clock.Now()))

	assert.Equal(t, offerCount, server.CountRows("offers", "true"))
	assert.Equal(t, fileCount, server.Files.CountFiles())
}

func TestSeedHasEveryStatus(t *testing.T) {
	t.Parallel()
	server := newSeededServer(t)

	for table, statuses := range map[string][]string{
		"offers":       {"draft", "open", "filled", "cancelled", "past"},
		"applications": {"applied", "withdrawn", "selected", "not_selected", "cancelled"},
		"memberships":  {"pending", "accepted", "refused", "left"},
		"documents":    {"uploading", "uploaded", "failed"},
		"timesheets":   {"pending", "approved", "no_show"},
	} {
		for _, status := range statuses {
			assert.Positive(t, server.CountRows(table, "status = ?", status), "%s %s", status, table)
		}
	}
}

func TestEveryUploadedDocumentHasAFile(t *testing.T) {
	t.Parallel()
	server := newSeededServer(t)

	assert.Equal(t, server.CountRows("documents", "status = 'uploaded'"), server.Files.CountFiles())
}

func TestJobsSendNoMailAfterSeeding(t *testing.T) {
	t.Parallel()
	server := newSeededServer(t)
	server.Clock.Advance(5 * time.Minute)

	server.RunJobs()

	assert.Empty(t, server.DeliverMail())
}

var violationQueries = map[string]string{
	"upcoming offer has started": "SELECT FROM offers WHERE status IN ('draft', 'open', 'filled') AND starts_at <= @now",
	"past offer has not started": "SELECT FROM offers WHERE status = 'past' AND starts_at > @now",
	"filled differs from the selected count": `
		SELECT FROM offers WHERE (status <> 'past' OR ends_at > @now)
			AND filled <> (SELECT count(*) FROM applications WHERE offer_id = offers.id AND status = 'selected')`,
	"upcoming application is not from an eligible member": `
		SELECT FROM applications JOIN offers ON offers.id = offer_id JOIN profiles USING (user_id)
		WHERE applications.status IN ('applied', 'selected') AND offers.starts_at > @now
			AND (offers.profession <> profiles.profession OR NOT EXISTS (
				SELECT FROM memberships
				WHERE user_id = applications.user_id AND institution_id = offers.institution_id AND status = 'accepted'))`,
	"timesheet is in the future":    "SELECT FROM timesheets WHERE greatest(ends_at, decided_at, updated_at) > @now",
	"ended shift has no timesheet":  "SELECT FROM applications WHERE status = 'selected' AND ends_at <= @now AND NOT has_timesheet",
	"notification is in the future": "SELECT FROM notifications WHERE created_at > @now",
}

func TestSeedIsConsistentAtAnyTime(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)

	for _, instant := range []string{
		"2027-03-01T00:05:00+01:00", "2027-03-27T11:59:00+01:00", "2027-03-28T03:00:00+02:00",
		"2027-07-15T12:00:00+02:00", "2027-10-31T02:30:00+01:00", "2027-12-31T23:59:00+01:00",
	} {
		t.Run(instant, func(t *testing.T) {
			now, err := time.Parse(time.RFC3339, instant)
			require.NoError(t, err)
			tx := server.DB.Begin()
			defer tx.Rollback()

			require.NoError(t, seed.Run(t.Context(), tx, &filestoretest.Memory{}, now))

			assertNoViolation(t, tx, now)
		})
	}
}

func assertNoViolation(t *testing.T, tx *gorm.DB, now time.Time) {
	for violation, query := range violationQueries {
		var exists bool
		require.NoError(t, tx.Raw("SELECT EXISTS ("+query+")", map[string]any{"now": now}).Scan(&exists).Error)
		assert.False(t, exists, violation)
	}
}
