//go:debug x509usefallbackroots=1

package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"io"
	"log"
	"net"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"ashore/internal/mail"
)

const (
	smtpUser     = "no-reply@ashore.test"
	smtpPassword = "p@ss/word"
)

// getTLSConfig returns httptest's certificate for 127.0.0.1, and makes it the process's only root.
var getTLSConfig = sync.OnceValue(func() *tls.Config {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	roots := x509.NewCertPool()
	roots.AddCert(server.Certificate())
	x509.SetFallbackRoots(roots)
	return &tls.Config{Certificates: server.TLS.Certificates}
})

type listenMode int

const (
	listenWithoutTLS listenMode = iota
	listenWithStartTLS
	listenWithImplicitTLS
)

// smtpServer is a loopback SMTP server. With TLS it requires authentication.
type smtpServer struct {
	address  string
	received chan string
	// isDown makes it close each connection at once.
	isDown atomic.Bool
	// recipientCode, unless zero, is its reply to RCPT.
	recipientCode atomic.Int32
	// closesAfterData makes it close the connection once it has acknowledged a message.
	closesAfterData atomic.Bool
}

func startSMTPServer(t *testing.T, mode listenMode) *smtpServer {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	state := &smtpServer{address: listener.Addr().String(), received: make(chan string, 1)}
	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		return &smtpSession{server: state, connection: connection, needsAuthentication: mode != listenWithoutTLS}, nil
	}))
	server.ErrorLog = log.New(io.Discard, "", 0)
	listener = failingListener{Listener: listener, isDown: &state.isDown}
	switch mode {
	case listenWithStartTLS:
		server.TLSConfig = getTLSConfig()
	case listenWithImplicitTLS:
		listener = tls.NewListener(listener, getTLSConfig())
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return state
}

func newSender(t *testing.T, smtpURL string) *mail.SMTPSender {
	t.Helper()
	sender, err := mail.NewSMTPSender(smtpURL, "Ashore <no-reply@ashore.test>")
	require.NoError(t, err)
	return sender
}

type failingListener struct {
	net.Listener
	isDown *atomic.Bool
}

func (l failingListener) Accept() (net.Conn, error) {
	connection, err := l.Listener.Accept()
	if err == nil && l.isDown.Load() {
		_ = connection.Close()
	}
	return connection, err
}

// smtpSession implements smtp.AuthSession.
type smtpSession struct {
	server              *smtpServer
	connection          *smtp.Conn
	needsAuthentication bool
	hasData             bool
}

func (s *smtpSession) AuthMechanisms() []string {
	return []string{sasl.Plain}
}

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, user, password string) error {
		if user != smtpUser || password != smtpPassword {
			return smtp.ErrAuthFailed
		}
		s.needsAuthentication = false
		return nil
	}), nil
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error {
	if s.needsAuthentication {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if code := s.server.recipientCode.Load(); code != 0 {
		return &smtp.SMTPError{Code: int(code), Message: "refused " + recipient}
	}
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	s.hasData = true
	s.server.received <- string(data)
	return err
}

// Reset runs after the reply to DATA.
func (s *smtpSession) Reset() {
	if s.hasData && s.server.closesAfterData.Load() {
		_ = s.connection.Conn().Close()
	}
}

func (s *smtpSession) Logout() error {
	return nil
}
