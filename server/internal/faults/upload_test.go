package faults_test

import (
	"io"
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

const uploadTimeout = 15 * time.Minute

// interruptUpload injects the fault once a part of the file is on disk, then sends the remainder.
func interruptUpload(d *deployment, f fault, owner *testsupport.Account) (documentID uuid.UUID) {
	documentID = uuid.New()
	body := encodeUpload(documentID, largePDF)
	remainder, remainderWriter := io.Pipe()
	defer remainderWriter.Close()
	status := runInBackground(func() int {
		defer remainder.Close()
		return trySend(f.process.getClient(owner), "/documents", uploadContentType, io.MultiReader(strings.NewReader(body[:len(body)/2]), remainder))
	})
	waitUntil(d.T, "a partial file has content", func() bool {
		for _, path := range d.listFiles("*.partial") {
			if file, err := os.Stat(path); err == nil && file.Size() > 64<<10 {
				return true
			}
		}
		return false
	})

	f.inject()
	go func() {
		_, err := io.WriteString(remainderWriter, body[len(body)/2:])
		remainderWriter.CloseWithError(err)
	}()
	require.Equal(d.T, f.expectedStatus, <-status)
	return documentID
}

func (d *deployment) runJobsAfterUploadTimeout() {
	d.Clock.Set(time.Now().Add(uploadTimeout))
	require.NoError(d.T, d.App.Services.Documents.DeleteDiscardedFiles(d.T.Context()))
}

func TestInterruptedUploadLeavesOnlyAcknowledgedFiles(t *testing.T) {
	runForEachFault(t, func(t *testing.T, d *deployment, f fault) {
		owner := d.CreateProfessional()
		acknowledgedID := uploadLargePDF(f.process.getClient(owner))

		interruptedID := interruptUpload(d, f, owner)
		d.runJobsAfterUploadTimeout()

		requireLargePDF(owner.Client, acknowledgedID)
		assert.Len(t, d.listFiles("*"), 1)
		assert.Equal(t, 1, d.CountRows("documents", "id = ? AND status = 'failed'", interruptedID))
	})
}

func TestInterruptedUploadCanBeRetriedAtOnce(t *testing.T) {
	runForEachFault(t, func(t *testing.T, d *deployment, f fault) {
		owner := d.CreateProfessional()
		documentID := interruptUpload(d, f, owner)
		client := f.resume().getClient(owner)

		status := retryUntilAvailable(t, func() int {
			return trySend(client, "/documents", uploadContentType, strings.NewReader(encodeUpload(documentID, testsupport.DocumentContent)))
		})
		d.runJobsAfterUploadTimeout()

		assert.Equal(t, http.StatusCreated, status)
		assert.Equal(t, testsupport.DocumentContent, string(owner.Get("/documents/"+documentID.String()).Body))
		assert.Len(t, d.listFiles("*"), 1)
	})
}

// detachVolume makes every file operation fail until the returned function is called.
func (d *deployment) detachVolume() (attachVolume func()) {
	detachedPath := d.documentDirectory + "-detached"
	require.NoError(d.T, os.Rename(d.documentDirectory, detachedPath))
	return func() { require.NoError(d.T, os.Rename(detachedPath, d.documentDirectory)) }
}

func TestUploadSucceedsOnceVolumeReturns(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	client, documentID := d.startProcess().getClient(d.CreateProfessional()), uuid.New()
	attachVolume := d.detachVolume()
	sendUpload(client, documentID, largePDF).RequireStatus(http.StatusServiceUnavailable)

	attachVolume()

	assert.Equal(t, api.DocumentStatusUploaded, testsupport.Decode[api.Document](sendUpload(client, documentID, largePDF)).Status)
	requireLargePDF(client, documentID)
	assert.Len(t, d.listFiles("*"), 1)
}

func TestFileOfDeletedDocumentIsRemovedOnceVolumeReturns(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	client := d.startProcess().getClient(d.CreateProfessional())
	documentID := uploadLargePDF(client)
	attachVolume := d.detachVolume()
	client.Delete("/documents/" + documentID.String()).RequireStatus(http.StatusNoContent)

	attachVolume()
	d.runJobsAfterUploadTimeout()

	assert.Empty(t, d.listFiles("*"))
}
