package model

import (
	"time"

	"github.com/google/uuid"

	"wardline/server/internal/api"
)

// Document is the metadata of a file in the file store.
type Document struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	Type       api.DocumentType
	StorageKey uuid.UUID
	Mime       string
	SizeBytes  int
	// ExpiresOn is a date, held as midnight UTC.
	ExpiresOn *time.Time
	Status    api.DocumentStatus
	CreatedAt time.Time
}

// DocumentAccess records one read of a document by a manager.
type DocumentAccess struct {
	ID            uuid.UUID
	OwnerID       uuid.UUID
	InstitutionID uuid.UUID
	DocumentID    *uuid.UUID
	DocumentType  api.DocumentType
	CreatedAt     time.Time
}
