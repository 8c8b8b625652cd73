// Package mail sends mail over SMTP through an outbox in PostgreSQL.
package mail

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
)

var (
	// ErrRejected marks a failure that a retry cannot fix.
	ErrRejected = errors.New("the message was rejected")
	// ErrUnreachable marks a failure that every other message would meet too.
	ErrUnreachable = errors.New("cannot connect or authenticate to the server in SMTP_URL")
)

// Message is the content of one mail, as plain text in the recipient's language. The templates
// lay it out in this order.
type Message struct {
	To       string `json:"to"`
	Language string `json:"language"`
	Subject  string `json:"subject"`
	Body     string `json:"body"`
	// Code is shown large, for the recipient to type.
	Code        string `json:"code,omitempty"`
	ActionLabel string `json:"actionLabel,omitempty"`
	ActionURL   string `json:"actionUrl,omitempty"`
	Footer      string `json:"footer"`

	// UserID is the recipient's account, if any. Deleting it deletes the unsent message.
	UserID *uuid.UUID `json:"-"`
	// ExpiresAt is when the message becomes useless and retries stop.
	ExpiresAt time.Time `json:"-"`
}

// Sender delivers one message.
type Sender interface {
	Send(ctx context.Context, message Message) error
}
