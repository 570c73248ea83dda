package main

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/testsupport"
)

func runOperatorCommand(t *testing.T, server *testsupport.Server, arguments ...string) (string, error) {
	var output strings.Builder
	err := run(t.Context(), append([]string{"institutions"}, arguments...), []string{"DATABASE_URL=" + server.DatabaseURL}, &output)
	return output.String(), err
}

func TestInstitutionListShowsStatusAndContacts(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	server.CreateMember(manager)

	output, err := runOperatorCommand(t, server, "list")

	require.NoError(t, err)
	assert.Regexp(t, manager.InstitutionID.String()+
		` +unverified +2027-01-10 +1 +Clinique des Tilleuls +12 rue des Tilleuls, Lyon +\+33465710001 +`+manager.Email, output)
}

func TestModerationCommandsChangeListedStatus(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	institutionID := server.CreateManager().InstitutionID.String()

	for _, step := range []struct{ command, expectedStatus string }{{"verify", "verified"}, {"suspend", "suspended"}, {"unsuspend", "verified"}} {
		_, err := runOperatorCommand(t, server, step.command, institutionID)
		require.NoError(t, err)

		output, err := runOperatorCommand(t, server, "list")
		require.NoError(t, err)
		assert.Regexp(t, institutionID+" +"+step.expectedStatus, output)
	}
}

func TestInstitutionCommandsReportInvalidArguments(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)

	for commandLine, expectedMessage := range map[string]string{
		"":                           "usage:",
		"verify":                     "usage:",
		"delete " + uuid.NewString(): "usage:",
		"verify 42":                  "not a UUID",
		"verify " + uuid.NewString(): "no open institution",
	} {
		_, err := runOperatorCommand(t, server, strings.Fields(commandLine)...)

		assert.ErrorContains(t, err, expectedMessage, commandLine)
	}
}
