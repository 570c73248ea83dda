package document

import (
	"bufio"
	"errors"
	"io"
	"mime/multipart"
	"net/http"
	"strings"
	"time"

	"github.com/gabriel-vasile/mimetype"
	"github.com/google/uuid"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/walltime"
)

const (
	// MaxFileBytes is the size of the largest document.
	MaxFileBytes = 10 * 1024 * 1024

	maxFieldBytes      = 100
	mimeSniffBytes     = 3072
	earliestExpiryYear = 1900
)

// uploadForm reads a multipart body as a stream, in which fields may precede or follow the file.
type uploadForm struct {
	parts        *multipart.Reader
	id           *uuid.UUID
	documentType api.DocumentType
	expiresOn    *time.Time
	// replacesID is uuid.Nil if the upload replaces nothing.
	replacesID uuid.UUID
}

// readLeadingFields stops at the file, and returns it once its content shows a supported type.
func (f *uploadForm) readLeadingFields() (*uploadedFile, error) {
	part, err := f.readUntilFile()
	if err != nil {
		return nil, err
	}
	if part == nil {
		return nil, apperror.InvalidField("file", api.FieldErrorCodeRequired)
	}
	content := bufio.NewReader(part)
	header, err := content.Peek(mimeSniffBytes)
	if err != nil && !errors.Is(err, io.EOF) {
		return nil, translateReadError(err)
	}
	for detected := mimetype.Detect(header); detected != nil; detected = detected.Parent() {
		if _, isSupported := extensionsByMime[detected.String()]; isSupported {
			return &uploadedFile{mime: detected.String(), content: content}, nil
		}
	}
	return nil, apperror.New(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedFileType)
}

// readTrailingFields reads the rest of the body, skipping what is unread of the file.
func (f *uploadForm) readTrailingFields() error {
	secondFile, err := f.readUntilFile()
	switch {
	case err != nil:
		return err
	case secondFile != nil:
		return apperror.InvalidField("file", api.FieldErrorCodeInvalid)
	case f.documentType == "":
		return apperror.InvalidField("type", api.FieldErrorCodeRequired)
	}
	return nil
}

// readUntilFile returns the next file part, or nil at the end of the body.
func (f *uploadForm) readUntilFile() (*multipart.Part, error) {
	for {
		part, err := f.parts.NextPart()
		if err == io.EOF { //nolint:errorlint // A wrapped io.EOF means that the body is truncated.
			return nil, nil
		}
		if err != nil {
			return nil, translateReadError(err)
		}
		if part.FormName() == "file" {
			return part, nil
		}
		value, err := io.ReadAll(io.LimitReader(part, maxFieldBytes))
		if err != nil {
			return nil, translateReadError(err)
		}
		if !f.setField(part.FormName(), strings.TrimSpace(string(value))) {
			return nil, apperror.InvalidField(part.FormName(), api.FieldErrorCodeInvalid)
		}
	}
}

// setField reports whether value is valid. It ignores an empty value and an unknown name.
func (f *uploadForm) setField(name, value string) bool {
	if value == "" {
		return true
	}
	switch name {
	case "id":
		id, err := uuid.Parse(value)
		isFirst := f.id == nil
		f.id = &id
		return err == nil && id != uuid.Nil && isFirst
	case "replacesId":
		id, err := uuid.Parse(value)
		f.replacesID = id
		return err == nil
	case "type":
		f.documentType = api.DocumentType(value)
		return f.documentType.Valid()
	case "expiresOn":
		date, err := walltime.ParseDate(value)
		f.expiresOn = &date
		return err == nil && date.Year() >= earliestExpiryYear
	}
	return true
}

// uploadedFile counts the bytes read from the client, and keeps the client's error apart from the
// file store's.
type uploadedFile struct {
	mime      string
	content   io.Reader
	sizeBytes int
	readErr   error
}

func (u *uploadedFile) Read(buffer []byte) (int, error) {
	byteCount, err := u.content.Read(buffer)
	u.sizeBytes += byteCount
	if u.sizeBytes > MaxFileBytes {
		err = &http.MaxBytesError{Limit: MaxFileBytes}
	}
	if err != nil && !errors.Is(err, io.EOF) {
		u.readErr = translateReadError(err)
	}
	return byteCount, err
}

func translateReadError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return apperror.New(http.StatusRequestEntityTooLarge, api.ErrorCodeDocumentTooLarge)
	}
	return apperror.Malformed()
}
