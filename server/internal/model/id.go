package model

import "github.com/google/uuid"

// NewID returns a time-ordered UUID, which keeps index insertions local and sorts by creation.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
