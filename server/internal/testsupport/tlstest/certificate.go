// Package tlstest generates certificates for the servers that tests start on loopback.
package tlstest

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/tls"
	"crypto/x509"
	"encoding/pem"
	"errors"
	"net"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// GenerateCertificate is NewCertificate for a test.
func GenerateCertificate(t testing.TB) tls.Certificate {
	t.Helper()
	certificate, err := NewCertificate()
	require.NoError(t, err)
	return certificate
}

// WriteFiles is WritePEM in a test's temporary directory.
func WriteFiles(t testing.TB, certificate tls.Certificate) (certificatePath, keyPath string) {
	t.Helper()
	certificatePath, keyPath, err := WritePEM(t.TempDir(), certificate)
	require.NoError(t, err)
	return certificatePath, keyPath
}

// NewCertificate returns a self-signed certificate for 127.0.0.1.
func NewCertificate() (tls.Certificate, error) {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	if err != nil {
		return tls.Certificate{}, err
	}
	template := &x509.Certificate{
		IPAddresses: []net.IP{net.IPv4(127, 0, 0, 1)},
		NotBefore:   time.Now().Add(-time.Hour),
		NotAfter:    time.Now().Add(24 * time.Hour),
	}
	encoded, err := x509.CreateCertificate(rand.Reader, template, template, key.Public(), key)
	if err != nil {
		return tls.Certificate{}, err
	}
	leaf, err := x509.ParseCertificate(encoded)
	return tls.Certificate{Certificate: [][]byte{encoded}, PrivateKey: key, Leaf: leaf}, err
}

// WritePEM writes certificate and its key as PEM files in directory.
func WritePEM(directory string, certificate tls.Certificate) (certificatePath, keyPath string, err error) {
	encodedKey, err := x509.MarshalPKCS8PrivateKey(certificate.PrivateKey)
	if err != nil {
		return "", "", err
	}
	certificatePath, keyPath = filepath.Join(directory, "certificate.pem"), filepath.Join(directory, "key.pem")
	return certificatePath, keyPath, errors.Join(
		os.WriteFile(certificatePath, pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificate.Leaf.Raw}), 0o600),
		os.WriteFile(keyPath, pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: encodedKey}), 0o600),
	)
}
