package mail_test

import (
	"crypto/x509"
	netmail "net/mail"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/mail"
)

func (s *smtpServer) sendMessage(t *testing.T, message mail.Message) error {
	return newSender(t, "smtp://"+s.address).Send(t.Context(), message)
}

// deliverMessage returns the data that a server receives for message.
func deliverMessage(t *testing.T, message mail.Message) string {
	server := startSMTPServer(t, listenWithoutTLS)
	require.NoError(t, server.sendMessage(t, message))
	return <-server.received
}

func sendWithPassword(t *testing.T, scheme, address, password string) error {
	smtpURL := url.URL{Scheme: scheme, User: url.UserPassword(smtpUser, password), Host: address}
	return newSender(t, smtpURL.String()).Send(t.Context(), buildMessage())
}

func TestSend_EscapesTextOnlyInTheHTMLPart(t *testing.T) {
	message := buildMessage()
	message.Body = "a<b"

	actual := deliverMessage(t, message)

	assert.Regexp(t, `(?s)text/plain.*a<b.*text/html.*a&lt;b`, strings.ReplaceAll(actual, "=\n", ""))
}

func TestSend_KeepsLineBreakInSubjectOutOfTheHeaders(t *testing.T) {
	message := buildMessage()
	message.Subject = "Class\r\nX-Extra: value"

	data := deliverMessage(t, message)

	actual, err := netmail.ReadMessage(strings.NewReader(data))
	require.NoError(t, err)
	assert.Empty(t, actual.Header.Get("X-Extra"))
}

func TestSend_SucceedsWhenQuitFailsAfterDelivery(t *testing.T) {
	server := startSMTPServer(t, listenWithoutTLS)
	server.closesAfterData.Store(true)

	err := server.sendMessage(t, buildMessage())

	assert.NoError(t, err)
}

func TestSend_ReportsUnknownRecipientAsRejected(t *testing.T) {
	server := startSMTPServer(t, listenWithoutTLS)
	server.recipientCode.Store(550)

	err := server.sendMessage(t, buildMessage())

	assert.ErrorIs(t, err, mail.ErrRejected)
}

func TestSend_ReportsTemporaryFailureAsRetryable(t *testing.T) {
	server := startSMTPServer(t, listenWithoutTLS)
	server.recipientCode.Store(451)

	err := server.sendMessage(t, buildMessage())

	require.Error(t, err)
	assert.NotErrorIs(t, err, mail.ErrRejected)
}

func TestSend_RequiresTLSForCredentials(t *testing.T) {
	err := sendWithPassword(t, "smtp", startSMTPServer(t, listenWithoutTLS).address, smtpPassword)

	assert.ErrorContains(t, err, "STARTTLS")
}

var listenModeByScheme = map[string]listenMode{"smtp": listenWithStartTLS, "smtps": listenWithImplicitTLS}

func TestSend_AuthenticatesOverTLS(t *testing.T) {
	for scheme, mode := range listenModeByScheme {
		server := startSMTPServer(t, mode)

		require.NoError(t, sendWithPassword(t, scheme, server.address, smtpPassword), scheme)

		assert.Len(t, server.received, 1, scheme)
	}
}

func TestSend_RefusesTheCertificateOfAnotherHost(t *testing.T) {
	for scheme, mode := range listenModeByScheme {
		address := strings.Replace(startSMTPServer(t, mode).address, "127.0.0.1", "localhost", 1)

		err := sendWithPassword(t, scheme, address, smtpPassword)

		assert.ErrorAs(t, err, new(x509.HostnameError), scheme)
	}
}

func TestSend_ReportsAWrongPasswordAsUnreachable(t *testing.T) {
	err := sendWithPassword(t, "smtp", startSMTPServer(t, listenWithStartTLS).address, "wrong")

	require.ErrorIs(t, err, mail.ErrUnreachable)
	assert.ErrorContains(t, err, "535")
}

func TestNewSMTPSender_NamesInvalidURLWithoutItsPassword(t *testing.T) {
	_, err := mail.NewSMTPSender("imap://user:secret@mail.test", "no-reply@ashore.test")

	require.ErrorContains(t, err, "SMTP_URL")
	assert.NotContains(t, err.Error(), "secret")
}
