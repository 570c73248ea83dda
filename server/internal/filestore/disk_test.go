package filestore

import (
	"io"
	"os"
	"strings"
	"testing"
	"testing/iotest"

	"filippo.io/age"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// plaintext spans several of age's 64 KiB chunks.
var plaintext = strings.Repeat("%PDF-1.7 diploma ", 10_000)

func createDisk(t *testing.T, directory string) *Disk {
	t.Helper()
	identity, err := age.GenerateX25519Identity()
	require.NoError(t, err)
	disk, err := NewDisk(directory, identity.String())
	require.NoError(t, err)
	return disk
}

func createDiskWithFile(t *testing.T) (*Disk, uuid.UUID) {
	t.Helper()
	disk, key := createDisk(t, t.TempDir()), uuid.New()
	require.NoError(t, disk.Put(t.Context(), key, strings.NewReader(plaintext)))
	return disk, key
}

func readFile(t *testing.T, disk *Disk, key uuid.UUID) (string, error) {
	t.Helper()
	file, err := disk.Open(t.Context(), key)
	if err != nil {
		return "", err
	}
	defer func() { require.NoError(t, file.Close()) }()
	data, err := io.ReadAll(file)
	return string(data), err
}

func assertDirectoryEmpty(t *testing.T, disk *Disk) {
	t.Helper()
	entries, err := os.ReadDir(disk.directory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestOpenReturnsStoredContent(t *testing.T) {
	disk, key := createDiskWithFile(t)

	content, err := readFile(t, disk, key)

	require.NoError(t, err)
	assert.Equal(t, plaintext, content)
}

func TestPutWritesNoPlaintext(t *testing.T) {
	disk, key := createDiskWithFile(t)

	stored, err := os.ReadFile(disk.getPath(key))

	require.NoError(t, err)
	assert.NotContains(t, string(stored), "diploma")
}

func TestFailedPutLeavesNoFile(t *testing.T) {
	disk := createDisk(t, t.TempDir())
	content := io.MultiReader(strings.NewReader(plaintext), iotest.ErrReader(io.ErrUnexpectedEOF))

	err := disk.Put(t.Context(), uuid.New(), content)

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
	assertDirectoryEmpty(t, disk)
}

func TestOpenFailsWithAnotherSecretKey(t *testing.T) {
	disk, key := createDiskWithFile(t)

	_, err := readFile(t, createDisk(t, disk.directory), key)

	assert.ErrorContains(t, err, "decrypt file")
}

func TestReadFailsOnTruncatedFile(t *testing.T) {
	disk, key := createDiskWithFile(t)
	require.NoError(t, os.Truncate(disk.getPath(key), 100_000))

	_, err := readFile(t, disk, key)

	assert.Error(t, err)
}

func TestOpenReportsDeletedFileAsNotFound(t *testing.T) {
	disk, key := createDiskWithFile(t)
	require.NoError(t, disk.Delete(t.Context(), key))

	_, err := readFile(t, disk, key)

	assert.ErrorIs(t, err, ErrNotFound)
}

func TestDeleteRemovesPartialFile(t *testing.T) {
	disk, key := createDisk(t, t.TempDir()), uuid.New()
	require.NoError(t, os.WriteFile(disk.getPath(key)+partialSuffix, []byte("interrupted"), 0o600))

	require.NoError(t, disk.Delete(t.Context(), key))

	assertDirectoryEmpty(t, disk)
}

func TestNewDiskDoesNotQuoteMalformedSecretKey(t *testing.T) {
	_, err := NewDisk(t.TempDir(), "hunter2-hunter2")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "hunter2")
}
