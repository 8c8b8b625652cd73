package mail_test

import (
	"cmp"
	"net"
	netmail "net/mail"
	"net/textproto"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/mail"
)

// sendToTestServer sends message to a loopback SMTP server, which answers the commands in replies
// as given and any other with success. It returns the data that the server received.
func sendToTestServer(t *testing.T, message mail.Message, userInfo string, replies map[string]string) (string, error) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	received := make(chan string, 1)
	go func() {
		if connection, err := listener.Accept(); err == nil {
			defer connection.Close()
			serveSMTP(textproto.NewConn(connection), replies, received)
		}
	}()
	sender, err := mail.NewSMTPSender("smtp://"+userInfo+listener.Addr().String(), "Ashore <no-reply@ashore.test>")
	require.NoError(t, err)

	err = sender.Send(t.Context(), message)
	select {
	case data := <-received:
		return data, err
	default:
		return "", err
	}
}

func serveSMTP(connection *textproto.Conn, replies map[string]string, received chan<- string) {
	_ = connection.PrintfLine("220 ready")
	for {
		line, err := connection.ReadLine()
		if err != nil {
			return
		}
		command, _, _ := strings.Cut(line, " ")
		if command == "DATA" {
			_ = connection.PrintfLine("354 continue")
			data, _ := connection.ReadDotBytes()
			received <- string(data)
		}
		_ = connection.PrintfLine("%s", cmp.Or(replies[command], "250 ok"))
	}
}

func TestSend_EscapesTextOnlyInTheHTMLPart(t *testing.T) {
	message := buildMessage()
	message.Body = "a<b"

	actual, err := sendToTestServer(t, message, "", nil)

	require.NoError(t, err)
	assert.Regexp(t, `(?s)text/plain.*a<b.*text/html.*a&lt;b`, strings.ReplaceAll(actual, "=\n", ""))
}

func TestSend_KeepsLineBreakInSubjectOutOfTheHeaders(t *testing.T) {
	message := buildMessage()
	message.Subject = "Class\r\nX-Extra: value"

	data, err := sendToTestServer(t, message, "", nil)

	require.NoError(t, err)
	actual, err := netmail.ReadMessage(strings.NewReader(data))
	require.NoError(t, err)
	assert.Empty(t, actual.Header.Get("X-Extra"))
}

func TestSend_SucceedsWhenQuitFailsAfterDelivery(t *testing.T) {
	_, err := sendToTestServer(t, buildMessage(), "", map[string]string{"QUIT": "421 closing"})

	assert.NoError(t, err)
}

func TestSend_ReportsUnknownRecipientAsRejected(t *testing.T) {
	_, err := sendToTestServer(t, buildMessage(), "", map[string]string{"RCPT": "550 no such user"})

	assert.ErrorIs(t, err, mail.ErrRejected)
}

func TestSend_ReportsTemporaryFailureAsRetryable(t *testing.T) {
	_, err := sendToTestServer(t, buildMessage(), "", map[string]string{"RCPT": "451 try later"})

	require.Error(t, err)
	assert.NotErrorIs(t, err, mail.ErrRejected)
}

func TestSend_RequiresTLSForCredentials(t *testing.T) {
	_, err := sendToTestServer(t, buildMessage(), "user:secret@", nil)

	assert.ErrorContains(t, err, "STARTTLS")
}

func TestNewSMTPSender_NamesInvalidURLWithoutItsPassword(t *testing.T) {
	_, err := mail.NewSMTPSender("imap://user:secret@mail.test", "no-reply@ashore.test")

	require.ErrorContains(t, err, "SMTP_URL")
	assert.NotContains(t, err.Error(), "secret")
}
