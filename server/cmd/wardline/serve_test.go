package main

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptrace"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/testsupport"
	"wardline/server/internal/testsupport/tlstest"
)

// The serve command replaces the default logger, so these tests are not parallel.

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 10 * time.Millisecond
)

type productionServer struct {
	Address        string `json:"address"`
	MetricsAddress string `json:"metrics_address"`

	roots  *x509.CertPool
	client *testsupport.Client
	// stop starts the shutdown and returns the command's result.
	stop func() error
}

func buildServeEnvironment(t *testing.T, databaseURL string, certificate tls.Certificate) []string {
	var keys strings.Builder
	require.NoError(t, run(t.Context(), []string{"generate-keys"}, nil, &keys))
	certificatePath, keyPath := tlstest.WriteFiles(t, certificate)
	return append(strings.Fields(keys.String()),
		"DATABASE_URL="+databaseURL, "DATABASE_POOL_SIZE=4", "DOCUMENT_DIRECTORY="+t.TempDir(),
		"PUBLIC_URL=https://127.0.0.1", "LISTEN_ADDRESS=127.0.0.1:0", "METRICS_ADDRESS=127.0.0.1:0",
		"TLS_CERTIFICATE_FILE="+certificatePath, "TLS_KEY_FILE="+keyPath,
		// No test here sends mail.
		"SMTP_HOST=smtp.invalid", "SMTP_FROM=no-reply@example.org")
}

func startProductionServer(t *testing.T) *productionServer {
	certificate := tlstest.GenerateCertificate(t)
	environment := buildServeEnvironment(t, testsupport.CreateDatabase(t), certificate)
	ctx, cancel := context.WithCancel(context.Background())
	logs, result := &testsupport.LogBuffer{}, make(chan error, 1)
	go func() { result <- run(ctx, []string{"serve"}, environment, logs) }()
	server := &productionServer{roots: x509.NewCertPool(), stop: sync.OnceValue(func() error { cancel(); return <-result })}
	t.Cleanup(func() { assert.NoError(t, server.stop()) })

	require.Eventually(t, func() bool { return logs.String() != "" }, waitTimeout, pollInterval)
	require.NoError(t, json.NewDecoder(strings.NewReader(logs.String())).Decode(server))
	server.roots.AddCert(certificate.Leaf)
	transport := &http.Transport{TLSClientConfig: &tls.Config{RootCAs: server.roots}, ExpectContinueTimeout: waitTimeout}
	server.client = &testsupport.Client{T: t, BaseURL: "https://" + server.Address, HTTP: &http.Client{Transport: transport}}
	return server
}

func (s *productionServer) tryHandshake(version uint16) error {
	connection, err := tls.Dial("tcp", s.Address, &tls.Config{RootCAs: s.roots, MinVersion: version, MaxVersion: version})
	if err != nil {
		return err
	}
	return connection.Close()
}

func readURL(t *testing.T, url string) (status int, body string) {
	response, err := http.Get(url)
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return response.StatusCode, string(content)
}

func TestServeRequiresTLS12OrLater(t *testing.T) {
	server := startProductionServer(t)

	plainStatus, _ := readURL(t, "http://"+server.Address+"/healthz")

	assert.Equal(t, http.StatusBadRequest, plainStatus)
	assert.ErrorContains(t, server.tryHandshake(tls.VersionTLS11), "protocol version not supported")
	assert.NoError(t, server.tryHandshake(tls.VersionTLS12))
	assert.NoError(t, server.tryHandshake(tls.VersionTLS13))
}

func TestServeExposesMetricsOnlyOnTheirOwnListener(t *testing.T) {
	server := startProductionServer(t)
	server.client.Get("/readyz").RequireStatus(http.StatusNoContent)

	_, metrics := readURL(t, "http://"+server.MetricsAddress+"/metrics")

	assert.Contains(t, metrics, `wardline_http_request_duration_seconds_count{method="GET",route="/readyz",status="204"} 1`)
	server.client.Get("/metrics").RequireStatus(http.StatusNotFound)
}

func TestServeHasNoDevRoute(t *testing.T) {
	startProductionServer(t).client.Post("/dev/jobs/run", nil).RequireStatus(http.StatusNotFound)
}

func TestShutdownCompletesRequestInProgress(t *testing.T) {
	server := startProductionServer(t)
	// The server sends "100 Continue" once its handler reads the body, which the client then holds back.
	trace := &httptrace.ClientTrace{Got100Continue: func() {
		go func() { _ = server.stop() }()
		assert.Eventually(t, func() bool { return server.tryHandshake(tls.VersionTLS13) != nil }, waitTimeout, pollInterval)
	}}
	body := `{"email": "zoe@example.org", "password": "correct horse battery", "role": "manager", "locale": "en"}`
	request, err := http.NewRequestWithContext(httptrace.WithClientTrace(t.Context(), trace), http.MethodPost, server.client.BaseURL+"/auth/signup", strings.NewReader(body))
	require.NoError(t, err)
	request.Header.Set("Expect", "100-continue")

	server.client.SendRequest(request).RequireStatus(http.StatusCreated)

	assert.Error(t, server.tryHandshake(tls.VersionTLS13))
}

func TestServeRefusesToStartWithoutSettings(t *testing.T) {
	assert.ErrorContains(t, run(t.Context(), []string{"serve"}, []string{"LOG_LEVEL=info"}, io.Discard), "SECRET_KEY")
}

func TestServeRefusesPendingMigrations(t *testing.T) {
	existing := testsupport.NewServer(t)
	existing.Exec("DELETE FROM goose_db_version WHERE version_id > 0")
	environment := buildServeEnvironment(t, existing.DatabaseURL, tlstest.GenerateCertificate(t))

	assert.ErrorContains(t, run(t.Context(), []string{"serve"}, environment, io.Discard), "wardline migrate")
}

func TestMigrateIsRepeatable(t *testing.T) {
	assert.NoError(t, run(t.Context(), []string{"migrate"}, []string{"DATABASE_URL=" + testsupport.CreateDatabase(t)}, io.Discard))
}
