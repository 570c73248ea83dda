package config_test

import (
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/config"
)

var minimalEnvironment = []string{
	"DATABASE_URL=postgres:///wardline",
	"PUBLIC_URL=https://api.example.org/",
	"TLS_CERTIFICATE_FILE=certificate.pem",
	"TLS_KEY_FILE=key.pem",
	"SECRET_KEY=" + strings.Repeat("s", 32),
	"DOCUMENT_KEY=key",
	"DOCUMENT_DIRECTORY=documents",
	"SMTP_HOST=smtp.example.org",
	"SMTP_FROM=no-reply@example.org",
}

func loadSettings(overrides ...string) (config.Server, error) {
	return config.LoadServer(slices.Concat(minimalEnvironment, overrides))
}

func TestRestLimitsDefaultTo11And48Hours(t *testing.T) {
	settings, err := loadSettings()

	require.NoError(t, err)
	assert.Equal(t, 11*time.Hour, settings.MinimumRest)
	assert.Equal(t, 48*time.Hour, settings.MaximumWeeklyWork)
}

func TestPublicURLLosesTrailingSlash(t *testing.T) {
	settings, _ := loadSettings()

	assert.Equal(t, "https://api.example.org", settings.PublicURL)
}

func TestMissingSettingIsNamed(t *testing.T) {
	for _, setting := range minimalEnvironment {
		name, _, _ := strings.Cut(setting, "=")

		_, err := loadSettings(name + "=")

		assert.ErrorContains(t, err, name)
	}
}

func TestInvalidSettingIsNamed(t *testing.T) {
	for name, value := range map[string]string{
		"SECRET_KEY":          strings.Repeat("s", 31),
		"PUBLIC_URL":          "http://api.example.org",
		"DATABASE_POOL_SIZE":  "1",
		"MINIMUM_REST":        "25h",
		"MAXIMUM_WEEKLY_WORK": "48",
		"SMTP_PORT":           "smtp",
	} {
		_, err := loadSettings(name + "=" + value)

		assert.ErrorContains(t, err, name)
	}
}

func TestPlainHTTPRequiresExplicitTrustedProxy(t *testing.T) {
	_, withoutProxy := loadSettings("TLS_CERTIFICATE_FILE=", "TLS_KEY_FILE=")
	_, withoutAddresses := loadSettings("TLS_CERTIFICATE_FILE=", "TLS_KEY_FILE=", "TLS_TERMINATED_BY_PROXY=true")
	_, withProxy := loadSettings("TLS_CERTIFICATE_FILE=", "TLS_KEY_FILE=", "TLS_TERMINATED_BY_PROXY=true", "TRUSTED_PROXIES=10.0.0.0/8")

	assert.ErrorContains(t, withoutProxy, "HTTPS is required")
	assert.ErrorContains(t, withoutAddresses, "TRUSTED_PROXIES")
	assert.NoError(t, withProxy)
}
