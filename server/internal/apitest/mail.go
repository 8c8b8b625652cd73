package apitest

import (
	"context"
	"sync"

	"ashore/internal/application"
	"ashore/internal/mail"
)

// MailRecorder is a mail.Sender that keeps the messages.
type MailRecorder struct {
	mutex    sync.Mutex
	messages []mail.Message
}

// Send records message.
func (r *MailRecorder) Send(_ context.Context, message mail.Message) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.messages = append(r.messages, message)
	return nil
}

// TakeMessages returns the messages that were sent since the last call.
func (r *MailRecorder) TakeMessages() []mail.Message {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	messages := r.messages
	r.messages = nil
	return messages
}

// WithMailSender replaces the recorder. A nil sender gives a server without mail.
func WithMailSender(sender mail.Sender) Option {
	return func(dependencies *application.Dependencies) { dependencies.MailSender = sender }
}

// DeliverMail runs the outbox job and returns the messages that it sent.
func (s *Server) DeliverMail() []mail.Message {
	s.t.Helper()
	s.RunJob(mail.SendJob)
	return s.mailRecorder.TakeMessages()
}
