package faults_test

import (
	"encoding/json"
	"fmt"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wardline/server/internal/app"
	"wardline/server/internal/filestore"
	"wardline/server/internal/mail/smtptest"
	"wardline/server/internal/testsupport"
)

var binaryDirectory string

func TestMain(m *testing.M) {
	var err error
	if binaryDirectory, err = os.MkdirTemp("", "wardline-faults-"); err != nil {
		log.Fatal(err)
	}
	defer os.RemoveAll(binaryDirectory)
	m.Run()
}

var buildBinary = sync.OnceValues(func() ([]byte, error) {
	return exec.Command("go", "build", "-buildvcs=false", "-ldflags=-s -w", "-o", binaryDirectory, "wardline/server/cmd/wardline").CombinedOutput()
})

// deployment is a database, a document directory and settings for the production binary. Its
// in-process replica inserts fixtures and runs jobs on demand.
type deployment struct {
	*testsupport.Server
	documentDirectory string
	// settings are NAME=value entries.
	settings []string
}

// process is a running "wardline serve".
type process struct {
	Address string `json:"address"`

	deployment *deployment
	// kill sends SIGKILL and waits for the exit.
	kill func()
}

func newDeployment(t *testing.T) *deployment {
	output, err := buildBinary()
	require.NoError(t, err, "%s", output)
	keys, err := newCommand(nil, "generate-keys").Output()
	require.NoError(t, err)
	_, documentKey, _ := strings.Cut(strings.TrimSpace(string(keys)), "DOCUMENT_KEY=")
	d := &deployment{documentDirectory: t.TempDir()}
	files, err := filestore.NewDisk(d.documentDirectory, documentKey)
	require.NoError(t, err)
	d.Server = testsupport.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Files = files })
	// The binary reads the system clock.
	d.Clock.Set(time.Now())

	smtp := smtptest.NewServer(t).Config
	d.settings = []string{
		"DATABASE_URL=" + d.DatabaseURL, "DATABASE_POOL_SIZE=6",
		"SECRET_KEY=" + testsupport.Secret, "DOCUMENT_KEY=" + documentKey, "DOCUMENT_DIRECTORY=" + d.documentDirectory,
		"PUBLIC_URL=https://127.0.0.1", "LISTEN_ADDRESS=127.0.0.1:0", "METRICS_ADDRESS=127.0.0.1:0",
		"TLS_TERMINATED_BY_PROXY=true", "TRUSTED_PROXIES=127.0.0.1", "LOG_LEVEL=info",
		"SMTP_HOST=" + smtp.Host, fmt.Sprint("SMTP_PORT=", smtp.Port), "SMTP_FROM=" + smtp.From,
	}
	return d
}

func newCommand(settings []string, arguments ...string) *exec.Cmd {
	command := exec.Command(filepath.Join(binaryDirectory, "wardline"), arguments...)
	command.Env = append(os.Environ(), settings...)
	return command
}

// startProcess returns once the process listens. overrides replace settings of the same name.
func (d *deployment) startProcess(overrides ...string) *process {
	d.T.Helper()
	output := &testsupport.LogBuffer{}
	command := newCommand(slices.Concat(d.settings, overrides), "serve")
	command.Stdout, command.Stderr = output, output
	require.NoError(d.T, command.Start())
	started := &process{deployment: d, kill: sync.OnceFunc(func() {
		_ = command.Process.Kill()
		_ = command.Wait()
	})}
	d.T.Cleanup(func() {
		started.kill()
		if d.T.Failed() {
			d.T.Log(output)
		}
	})

	waitUntil(d.T, "the process writes a line", func() bool { return strings.Contains(output.String(), "\n") })
	require.NoError(d.T, json.NewDecoder(strings.NewReader(output.String())).Decode(started))
	return started
}

// getClient returns a client of the process with the token of account.
func (p *process) getClient(account *testsupport.Account) *testsupport.Client {
	client := *account.Client
	client.BaseURL = "http://" + p.Address
	return &client
}

// listFiles returns the paths in the document directory whose name matches pattern.
func (d *deployment) listFiles(pattern string) []string {
	paths, err := filepath.Glob(filepath.Join(d.documentDirectory, pattern))
	require.NoError(d.T, err)
	return paths
}
