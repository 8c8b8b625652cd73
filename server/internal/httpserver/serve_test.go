package httpserver_test

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/httpserver"
)

// observedListener reports when the shutdown has closed it.
type observedListener struct {
	net.Listener
	closed chan struct{}
}

func (l observedListener) Close() error {
	defer close(l.closed)
	return l.Listener.Close()
}

func TestServe_FinishesTheRequestInFlightOnShutdown(t *testing.T) {
	tcpListener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	listener := observedListener{Listener: tcpListener, closed: make(chan struct{})}
	ctx, startShutdown := context.WithCancel(t.Context())
	defer startShutdown()
	handler := http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		startShutdown()
		<-listener.closed
		writer.WriteHeader(http.StatusNoContent)
	})
	serveErr := make(chan error)
	go func() { serveErr <- httpserver.Serve(ctx, listener, handler, slog.New(slog.DiscardHandler)) }()

	response, err := http.Get("http://" + listener.Addr().String())

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.NoError(t, <-serveErr)
}
