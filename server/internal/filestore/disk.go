package filestore

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"

	"filippo.io/age"
	"github.com/google/uuid"
)

const partialSuffix = ".partial"

// Disk is a FileStore that keeps one age-encrypted file per key in a directory, which replicas may share.
type Disk struct {
	directory string
	identity  *age.X25519Identity
}

// NewDisk creates directory if it is missing. secretKey is an age identity, "AGE-SECRET-KEY-1…".
func NewDisk(directory, secretKey string) (*Disk, error) {
	identity, err := age.ParseX25519Identity(secretKey)
	if err != nil {
		// The parser's message can quote part of the key.
		return nil, errors.New("parse document encryption key: expected an age identity (AGE-SECRET-KEY-1…)")
	}
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create document directory: %w", err)
	}
	return &Disk{directory: directory, identity: identity}, nil
}

// Put encrypts content into a partial file, and renames that file once it is on stable storage.
func (d *Disk) Put(ctx context.Context, key uuid.UUID, content io.Reader) error {
	if err := d.commitFile(d.getPath(key), content); err != nil {
		return errors.Join(fmt.Errorf("put file %s: %w", key, err), d.Delete(ctx, key))
	}
	return nil
}

// Open decrypts the file as it is read. Read fails on a truncated or altered file.
func (d *Disk) Open(_ context.Context, key uuid.UUID) (io.ReadCloser, error) {
	file, err := os.Open(d.getPath(key))
	if errors.Is(err, fs.ErrNotExist) {
		err = ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("open file %s: %w", key, err)
	}
	plaintext, err := age.Decrypt(file, d.identity)
	if err != nil {
		return nil, errors.Join(fmt.Errorf("decrypt file %s: %w", key, err), file.Close())
	}
	return struct {
		io.Reader
		io.Closer
	}{plaintext, file}, nil
}

// Delete removes the file and its partial file.
func (d *Disk) Delete(_ context.Context, key uuid.UUID) error {
	path := d.getPath(key)
	for _, candidate := range []string{path + partialSuffix, path} {
		if err := os.Remove(candidate); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return fmt.Errorf("delete file %s: %w", key, err)
		}
	}
	return d.syncDirectory()
}

func (d *Disk) getPath(key uuid.UUID) string {
	return filepath.Join(d.directory, key.String()+".age")
}

func (d *Disk) commitFile(path string, content io.Reader) error {
	file, err := os.OpenFile(path+partialSuffix, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	if err := errors.Join(d.writeEncrypted(file, content), file.Close()); err != nil {
		return err
	}
	if err := os.Rename(file.Name(), path); err != nil {
		return err
	}
	return d.syncDirectory()
}

func (d *Disk) writeEncrypted(file *os.File, content io.Reader) error {
	encryptor, err := age.Encrypt(file, d.identity.Recipient())
	if err != nil {
		return err
	}
	if _, err := io.Copy(encryptor, content); err != nil {
		return err
	}
	if err := encryptor.Close(); err != nil {
		return err
	}
	return file.Sync()
}

// syncDirectory makes a rename or a removal durable.
func (d *Disk) syncDirectory() error {
	directory, err := os.Open(d.directory)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
