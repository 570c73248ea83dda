package faults_test

import (
	"net/http"
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/database"
	"wardline/server/internal/testsupport"
)

const deploymentPagePath = "../../../docs/deployment.md"

// runDocumentedScript runs the first shell block under a heading of the deployment page.
func runDocumentedScript(t *testing.T, heading, workingDirectory string, settings []string) {
	page, err := os.ReadFile(deploymentPagePath)
	require.NoError(t, err)
	match := regexp.MustCompile("(?s)### " + heading + "\n.*?```sh\n(.*?)```").FindSubmatch(page)
	require.NotNil(t, match, "%s has no shell block under %q", deploymentPagePath, heading)
	command := exec.Command("sh", "-c", string(match[1]))
	command.Dir, command.Env = workingDirectory, slices.Concat(os.Environ(), settings)
	output, err := command.CombinedOutput()
	require.NoError(t, err, "%s", output)
}

// createEmptyDatabase derives the name from that of the test's database, which no other test holds.
func (d *deployment) createEmptyDatabase() (databaseURL string) {
	name := d.DB.Migrator().CurrentDatabase() + "_restored"
	d.Exec("DROP DATABASE IF EXISTS " + name)
	d.Exec("CREATE DATABASE " + name + " TEMPLATE template0")
	d.T.Cleanup(func() { d.Exec("DROP DATABASE " + name) })
	return database.ReplaceName(d.DatabaseURL, name)
}

func TestDocumentedRestoreRecoversDocumentedBackup(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	manager := d.CreateManager()
	nurse := d.CreateMember(manager)
	application := d.InsertApplication(nurse, d.InsertOpenOffer(manager), api.ApplicationStatusApplied)
	original := d.startProcess()
	require.Equal(t, http.StatusOK, trySelect(original.getClient(manager), application))
	documentID := uploadLargePDF(original.getClient(nurse))
	feed, err := url.Parse(testsupport.Decode[api.CalendarFeed](original.getClient(nurse).Post("/me/calendar-feed", nil)).URL)
	require.NoError(t, err)
	backupDirectory := t.TempDir()
	newLocations := []string{"DATABASE_URL=" + d.createEmptyDatabase(), "DOCUMENT_DIRECTORY=" + filepath.Join(t.TempDir(), "documents")}

	runDocumentedScript(t, "Back up", backupDirectory, d.settings)
	original.kill()
	require.NoError(t, os.RemoveAll(d.documentDirectory))
	runDocumentedScript(t, "Restore", backupDirectory, newLocations)
	keys, err := os.ReadFile(filepath.Join(backupDirectory, "keys.env"))
	require.NoError(t, err)
	d.settings = slices.DeleteFunc(d.settings, func(setting string) bool { return strings.Contains(setting, "_KEY=") })
	restored := d.startProcess(append(strings.Split(strings.TrimSpace(string(keys)), "\n"), newLocations...)...)

	requireLargePDF(restored.getClient(manager), documentID)
	assert.Contains(t, string(restored.getClient(nurse).Get(feed.Path).Body), application.ID.String())
	restored.getClient(nurse).Post("/auth/signin", object{"email": nurse.Email, "password": testsupport.Password}).RequireStatus(http.StatusOK)
	restored.getClient(nurse).Post("/offers/"+application.OfferID.String()+"/withdraw", nil).RequireStatus(http.StatusOK)
}
