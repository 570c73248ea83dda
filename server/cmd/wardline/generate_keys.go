package main

import (
	"crypto/rand"
	"fmt"
	"io"

	"filippo.io/age"
)

func generateKeys(output io.Writer) error {
	documentKey, err := age.GenerateX25519Identity()
	if err != nil {
		return fmt.Errorf("generate DOCUMENT_KEY: %w", err)
	}
	secretKey := make([]byte, 32)
	rand.Read(secretKey)
	_, err = fmt.Fprintf(output, "SECRET_KEY=%x\nDOCUMENT_KEY=%s\n", secretKey, documentKey)
	return err
}
