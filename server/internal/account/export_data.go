package account

import (
	"archive/zip"
	"context"
	_ "embed"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"time"

	"wardline/server/internal/api"
	"wardline/server/internal/document"
	"wardline/server/internal/filestore"
	"wardline/server/internal/model"
)

//go:embed export_data.sql
var exportDataSQL string

type exportedDocument struct {
	Type      api.DocumentType `json:"type"`
	ExpiresOn string           `json:"expiresOn,omitempty"`
	CreatedAt time.Time        `json:"createdAt"`
	// File is the path in the archive, or nil if the file is no longer stored.
	File *string `json:"file"`
}

// ExportData returns a ZIP archive of the caller's documents and of data.json. The archive is
// written while it is read, and the caller must close it.
func (s *Service) ExportData(ctx context.Context, actor model.Actor) (io.ReadCloser, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	var encodedSections []byte
	if err := db.Raw(exportDataSQL, map[string]any{"userID": actor.UserID}).Row().Scan(&encodedSections); err != nil {
		return nil, fmt.Errorf("read data of user %s: %w", actor.UserID, err)
	}
	var documents []model.Document
	if err := db.Where("user_id = ? AND status = ?", actor.UserID, api.DocumentStatusUploaded).Order("created_at, id").Find(&documents).Error; err != nil {
		return nil, fmt.Errorf("list documents of user %s: %w", actor.UserID, err)
	}
	reader, writer := io.Pipe()
	go func() { writer.CloseWithError(s.writeArchive(ctx, writer, encodedSections, documents, now)) }()
	return reader, nil
}

func (s *Service) writeArchive(ctx context.Context, output io.Writer, encodedSections []byte, documents []model.Document, now time.Time) error {
	archive := zip.NewWriter(output)
	exportedDocuments := make([]exportedDocument, len(documents))
	for index, stored := range documents {
		exported := exportedDocument{Type: stored.Type, CreatedAt: stored.CreatedAt}
		if stored.ExpiresOn != nil {
			exported.ExpiresOn = stored.ExpiresOn.Format(time.DateOnly)
		}
		path := fmt.Sprintf("documents/%02d-%s", index+1, document.GetFileName(stored))
		if err := s.addFile(ctx, archive, path, stored); err == nil {
			exported.File = &path
		} else if !errors.Is(err, filestore.ErrNotFound) {
			return fmt.Errorf("export document %s: %w", stored.ID, err)
		}
		exportedDocuments[index] = exported
	}
	if err := addDataFile(archive, encodedSections, exportedDocuments, now); err != nil {
		return fmt.Errorf("export data.json: %w", err)
	}
	return archive.Close()
}

func (s *Service) addFile(ctx context.Context, archive *zip.Writer, path string, stored model.Document) error {
	content, err := s.Files.Open(ctx, stored.StorageKey)
	if err != nil {
		return err
	}
	defer content.Close()
	// Streaming readers need Deflate to find the end of an entry whose size is not in its header.
	entry, err := archive.CreateHeader(&zip.FileHeader{Name: path, Method: zip.Deflate, Modified: stored.CreatedAt})
	if err != nil {
		return err
	}
	_, err = io.Copy(entry, content)
	return err
}

func addDataFile(archive *zip.Writer, encodedSections []byte, documents []exportedDocument, now time.Time) (err error) {
	var sections map[string]json.RawMessage
	if err := json.Unmarshal(encodedSections, &sections); err != nil {
		return err
	}
	if sections["documents"], err = json.Marshal(documents); err != nil {
		return err
	}
	entry, err := archive.CreateHeader(&zip.FileHeader{Name: "data.json", Method: zip.Deflate, Modified: now})
	if err != nil {
		return err
	}
	encoder := json.NewEncoder(entry)
	encoder.SetIndent("", "  ")
	return encoder.Encode(sections)
}
