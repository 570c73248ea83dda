package document

import (
	"mime/multipart"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/apperror"
)

func FuzzUploadFormAcceptsOnlyStorableDocuments(f *testing.F) {
	const typePart = "--b\r\nContent-Disposition: form-data; name=\"type\"\r\n\r\ndiploma\r\n"
	const filePart = "--b\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n%PDF-1.7\n\r\n"
	for _, body := range []string{typePart + filePart + "--b--", filePart + typePart + "--b--", typePart + filePart, ""} {
		f.Add(body)
	}
	f.Fuzz(func(t *testing.T, body string) {
		form := &uploadForm{parts: multipart.NewReader(strings.NewReader(body), "b")}

		file, err := form.readLeadingFields()
		if err == nil {
			err = form.readTrailingFields()
		}

		if err != nil {
			require.IsType(t, &apperror.Error{}, err)
			return
		}
		assert.True(t, form.documentType.Valid())
		assert.Contains(t, extensionsByMime, file.mime)
	})
}
