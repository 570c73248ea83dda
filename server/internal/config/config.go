// Package config reads the production settings from the environment. No secret has a default.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretBytes = 32
	// A job holds one connection for its lock and the outbox one while it sends.
	minPoolSize = 4
)

// Database holds the settings that every command needs.
type Database struct {
	URL      string `env:"DATABASE_URL,notEmpty"`
	PoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"16"`
}

// SMTP locates the mail server.
type SMTP struct {
	Host        string `env:"SMTP_HOST,notEmpty"`
	Port        int    `env:"SMTP_PORT" envDefault:"587"`
	ImplicitTLS bool   `env:"SMTP_IMPLICIT_TLS"`
	Username    string `env:"SMTP_USERNAME"`
	Password    string `env:"SMTP_PASSWORD"`
	From        string `env:"SMTP_FROM,notEmpty"`
}

// Server holds the settings of the serve command.
type Server struct {
	Database Database
	SMTP     SMTP

	PublicURL      string     `env:"PUBLIC_URL,notEmpty"`
	ListenAddress  string     `env:"LISTEN_ADDRESS" envDefault:":8443"`
	MetricsAddress string     `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9464"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`

	TLSCertificateFile   string   `env:"TLS_CERTIFICATE_FILE"`
	TLSKeyFile           string   `env:"TLS_KEY_FILE"`
	TLSTerminatedByProxy bool     `env:"TLS_TERMINATED_BY_PROXY"`
	TrustedProxies       []string `env:"TRUSTED_PROXIES"`

	SecretKey         string `env:"SECRET_KEY,notEmpty"`
	DocumentKey       string `env:"DOCUMENT_KEY,notEmpty"`
	DocumentDirectory string `env:"DOCUMENT_DIRECTORY,notEmpty"`

	MinimumRest       time.Duration `env:"MINIMUM_REST" envDefault:"11h"`
	MaximumWeeklyWork time.Duration `env:"MAXIMUM_WEEKLY_WORK" envDefault:"48h"`
}

// LoadDatabase reads the database settings from environment, a list of NAME=value entries.
func LoadDatabase(environment []string) (Database, error) {
	settings, err := parseEnvironment[Database](environment)
	if err != nil {
		return settings, err
	}
	return settings, settings.validate()
}

// LoadServer reads the settings of the serve command from environment, a list of NAME=value entries.
func LoadServer(environment []string) (Server, error) {
	settings, err := parseEnvironment[Server](environment)
	if err != nil {
		return settings, err
	}
	settings.PublicURL = strings.TrimRight(settings.PublicURL, "/")
	for index, proxy := range settings.TrustedProxies {
		settings.TrustedProxies[index] = strings.TrimSpace(proxy)
	}
	return settings, errors.Join(settings.Database.validate(), settings.validateTransport(), settings.validateValues())
}

// parseEnvironment reports a value of the wrong type under its variable's name; the library only
// names the struct field.
func parseEnvironment[Settings any](environment []string) (Settings, error) {
	settings, err := env.ParseAsWithOptions[Settings](env.Options{Environment: env.ToMap(environment)})
	if _, isParseError := errors.AsType[env.ParseError](err); !isParseError {
		return settings, err
	}
	for name, value := range env.ToMap(environment) {
		_, err := env.ParseAsWithOptions[Settings](env.Options{Environment: map[string]string{name: value}})
		if parseError, ok := errors.AsType[env.ParseError](err); ok {
			return settings, fmt.Errorf("%s: %w", name, parseError.Err)
		}
	}
	return settings, err
}

func (d Database) validate() error {
	if d.PoolSize < minPoolSize {
		return fmt.Errorf("DATABASE_POOL_SIZE is %d, expected at least %d", d.PoolSize, minPoolSize)
	}
	return nil
}

func (s Server) validateTransport() error {
	hasCertificate := s.TLSCertificateFile != ""
	switch {
	case hasCertificate != (s.TLSKeyFile != ""):
		return errors.New("TLS_CERTIFICATE_FILE and TLS_KEY_FILE must be set together")
	case !hasCertificate && !s.TLSTerminatedByProxy:
		return errors.New("HTTPS is required: set TLS_CERTIFICATE_FILE and TLS_KEY_FILE, or TLS_TERMINATED_BY_PROXY=true")
	case s.TLSTerminatedByProxy && len(s.TrustedProxies) == 0:
		return errors.New("TLS_TERMINATED_BY_PROXY requires TRUSTED_PROXIES, or all clients would share one rate limit")
	default:
		return nil
	}
}

func (s Server) validateValues() error {
	var failures []error
	if publicURL, err := url.Parse(s.PublicURL); err != nil || publicURL.Scheme != "https" || publicURL.Host == "" {
		failures = append(failures, fmt.Errorf("PUBLIC_URL is %q, expected an https:// address", s.PublicURL))
	}
	if len(s.SecretKey) < minSecretBytes {
		failures = append(failures, fmt.Errorf("SECRET_KEY has %d bytes, expected at least %d", len(s.SecretKey), minSecretBytes))
	}
	if s.MinimumRest < 0 || s.MinimumRest > 24*time.Hour {
		failures = append(failures, fmt.Errorf("MINIMUM_REST is %s, expected 0h to 24h", s.MinimumRest))
	}
	if s.MaximumWeeklyWork < time.Hour || s.MaximumWeeklyWork > 7*24*time.Hour {
		failures = append(failures, fmt.Errorf("MAXIMUM_WEEKLY_WORK is %s, expected 1h to 168h", s.MaximumWeeklyWork))
	}
	return errors.Join(failures...)
}
