package document_test

import (
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

const (
	pdfContent  = "%PDF-1.7\ndiploma\n%%EOF\n"
	jpegContent = "\xff\xd8\xff\xe0\x00\x10JFIF\x00"
	pngContent  = "\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR"
	boundary    = "test-boundary"
	contentType = "multipart/form-data; boundary=" + boundary
)

type part struct{ name, value string }

var (
	typePart = part{"type", "diploma"}
	filePart = part{"file", pdfContent}
)

func newIDPart() part {
	return part{"id", uuid.NewString()}
}

func buildPDF(sizeBytes int) string {
	return pdfContent + strings.Repeat("x", sizeBytes-len(pdfContent))
}

// encodeParts declares every file as a PDF, whatever its content.
func encodeParts(parts ...part) string {
	var body strings.Builder
	for _, item := range parts {
		fmt.Fprintf(&body, "--%s\r\nContent-Disposition: form-data; name=%q", boundary, item.name)
		if item.name == "file" {
			body.WriteString("; filename=\"scan.pdf\"\r\nContent-Type: application/pdf")
		}
		fmt.Fprintf(&body, "\r\n\r\n%s\r\n", item.value)
	}
	return body.String() + "--" + boundary + "--\r\n"
}

func sendUpload(owner *testsupport.Account, parts ...part) *testsupport.Response {
	return owner.Send(http.MethodPost, "/documents", contentType, strings.NewReader(encodeParts(parts...)))
}

func uploadDocument(owner *testsupport.Account, parts ...part) api.Document {
	return testsupport.Decode[api.Document](sendUpload(owner, parts...))
}

func listDocuments(owner *testsupport.Account) []api.Document {
	return testsupport.Decode[api.DocumentList](owner.Get("/documents?limit=100")).Items
}

func listStatuses(owner *testsupport.Account) []api.DocumentStatus {
	var statuses []api.DocumentStatus
	for _, item := range listDocuments(owner) {
		statuses = append(statuses, item.Status)
	}
	return statuses
}

func getPath(documentID uuid.UUID) string {
	return "/documents/" + documentID.String()
}

func createOwner(t *testing.T) (*testsupport.Server, *testsupport.Account) {
	server := testsupport.NewServer(t)
	return server, server.CreateProfessional()
}

// startStalledUpload sends half of a PDF and waits until its document is uploading. The returned
// function sends the rest and returns the response.
func startStalledUpload(t *testing.T, server *testsupport.Server, owner *testsupport.Account, idPart part) func() *testsupport.Response {
	body := encodeParts(idPart, typePart, part{"file", buildPDF(100_000)})
	remainder, remainderWriter := io.Pipe()
	responses := make(chan *testsupport.Response, 1)
	go func() {
		responses <- owner.Send(http.MethodPost, "/documents", contentType, io.MultiReader(strings.NewReader(body[:50_000]), remainder))
	}()
	t.Cleanup(func() { remainderWriter.Close() })
	require.Eventually(t, func() bool { return server.CountRows("documents", "status = 'uploading'") == 1 }, 30*time.Second, 5*time.Millisecond)

	return func() *testsupport.Response {
		_, err := io.WriteString(remainderWriter, body[50_000:])
		require.NoError(t, errors.Join(err, remainderWriter.Close()))
		return <-responses
	}
}
