package testsupport

import (
	"context"
	"fmt"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/database"
)

// Proxy forwards loopback connections to a server, so that a test can cut them without touching it.
type Proxy struct {
	Address *net.TCPAddr

	mutex sync.Mutex
	// link is cancelled while the proxy is cut.
	link    context.Context
	cutLink context.CancelFunc
}

// DatabaseProxy is a Proxy to a test database.
type DatabaseProxy struct {
	*Proxy
	// URL is the database's address through the proxy.
	URL string
}

// StartDatabaseProxy starts a proxy to databaseURL that stops after the test.
func StartDatabaseProxy(t testing.TB, databaseURL string) *DatabaseProxy {
	t.Helper()
	config, err := database.ParseURL(databaseURL)
	require.NoError(t, err)
	network, address := pgconn.NetworkAddress(config.Host, config.Port)
	proxy := StartProxy(t, network, address)
	return &DatabaseProxy{proxy, fmt.Sprintf("postgres://%s@%s/%s", url.UserPassword(config.User, config.Password), proxy.Address, config.Database)}
}

// StartProxy starts a proxy to address that stops after the test.
func StartProxy(t testing.TB, network, address string) *Proxy {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxy := &Proxy{Address: listener.Addr().(*net.TCPAddr)}
	proxy.Restore()
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.Cut()
	})

	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forwardConnection(client, network, address)
		}
	}()
	return proxy
}

// Cut closes every connection, and each new one until Restore.
func (p *Proxy) Cut() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.cutLink()
}

// Restore forwards new connections again.
func (p *Proxy) Restore() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.link, p.cutLink = context.WithCancel(context.Background())
}

func (p *Proxy) forwardConnection(client net.Conn, network, address string) {
	defer client.Close()
	p.mutex.Lock()
	link := p.link
	p.mutex.Unlock()
	upstream, err := new(net.Dialer).DialContext(link, network, address)
	if err != nil {
		return
	}
	defer upstream.Close()

	ctx, cancel := context.WithCancel(link)
	copyUntilClosed := func(destination, source net.Conn) {
		defer cancel()
		_, _ = io.Copy(linkWriter{link: link, destination: destination}, source)
	}
	go copyUntilClosed(upstream, client)
	go copyUntilClosed(client, upstream)
	<-ctx.Done()
}

// linkWriter forwards nothing once Cut has returned, even if the connection is not closed yet.
type linkWriter struct {
	link        context.Context
	destination io.Writer
}

func (w linkWriter) Write(data []byte) (int, error) {
	if err := w.link.Err(); err != nil {
		return 0, err
	}
	return w.destination.Write(data)
}
