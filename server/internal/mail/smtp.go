package mail

import (
	"context"
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	"net"
	netmail "net/mail"
	"net/url"
	"strconv"
	texttemplate "text/template"

	gomail "github.com/wneessen/go-mail"
)

const submissionPort = 587

var (
	//go:embed message.txt message.html
	templateFiles embed.FS
	textTemplate  = texttemplate.Must(texttemplate.ParseFS(templateFiles, "message.txt"))
	htmlTemplate  = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "message.html"))

	// errInvalidSMTPURL omits the value, which can hold a password.
	errInvalidSMTPURL = errors.New("SMTP_URL must be smtp://[user:password@]host[:port][?tls=none] or smtps://[user:password@]host[:port]")
)

// SMTPSender delivers messages to an SMTP server.
type SMTPSender struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSMTPSender validates the settings SMTP_URL and MAIL_FROM. It does not connect.
func NewSMTPSender(smtpURL, from string) (*SMTPSender, error) {
	fromAddress, err := netmail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("MAIL_FROM must be an address such as \"Ashore <no-reply@example.com>\", got %q", from)
	}
	server, err := url.Parse(smtpURL)
	if err != nil || server.Hostname() == "" || (server.Scheme != "smtp" && server.Scheme != "smtps") {
		return nil, errInvalidSMTPURL
	}
	client, err := gomail.NewClient(server.Hostname(), buildClientOptions(server)...)
	if err != nil {
		return nil, fmt.Errorf("SMTP_URL: %w", err)
	}
	return &SMTPSender{client: client, from: fromAddress}, nil
}

func buildClientOptions(server *url.URL) []gomail.Option {
	port := submissionPort
	var options []gomail.Option
	switch {
	case server.Scheme == "smtps":
		port = gomail.DefaultPortSSL
		options = append(options, gomail.WithSSL())
	case server.Query().Get("tls") == "none", isLocalRelay(server):
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if explicitPort, err := strconv.Atoi(server.Port()); err == nil {
		port = explicitPort
	}
	if server.User != nil {
		password, _ := server.User.Password()
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(server.User.Username()), gomail.WithPassword(password))
	}
	return append(options, gomail.WithPort(port))
}

func isLocalRelay(server *url.URL) bool {
	host := server.Hostname()
	return server.User == nil && (host == "localhost" || net.ParseIP(host).IsLoopback())
}

// Send delivers message as plain text with an HTML alternative.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	composed := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	composed.FromMailAddress(s.from)
	composed.Subject(message.Subject)
	if err := errors.Join(
		composed.To(message.To),
		composed.SetBodyTextTemplate(textTemplate, message),
		composed.AddAlternativeHTMLTemplate(htmlTemplate, message),
	); err != nil {
		return fmt.Errorf("%w: %w", ErrRejected, err)
	}

	connection, err := s.client.DialToSMTPClientWithContext(ctx)
	if err != nil {
		return fmt.Errorf("%w: %w", ErrUnreachable, err)
	}
	defer func() {
		if s.client.CloseWithSMTPClient(connection) != nil {
			_ = connection.Close() // A failed QUIT leaves the socket open.
		}
	}()

	err = s.client.SendWithSMTPClient(connection, composed)
	if composed.IsDelivered() {
		return nil // A failed RSET after delivery must not cause a second copy.
	}
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok && isRecipientRejected(sendError) {
		return fmt.Errorf("%w: %w", ErrRejected, err)
	}
	return err
}

func isRecipientRejected(err *gomail.SendError) bool {
	const firstPermanentReplyCode = 500
	return err.Reason == gomail.ErrSMTPRcptTo && err.ErrorCode() >= firstPermanentReplyCode
}
