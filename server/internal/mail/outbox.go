package mail

import (
	"context"
	"errors"
	"log/slog"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ashore/internal/scheduler"
)

// SendJob names the job that sends the due messages.
const SendJob = "send-mail"

const (
	sendInterval    = 10 * time.Second
	firstRetryDelay = 15 * time.Second
	// maxRetryDoublings caps the delay between attempts at 16 minutes.
	maxRetryDoublings = 6
	insertBatchSize   = 1000
)

type outboxMessage struct {
	ID            uuid.UUID
	UserID        *uuid.UUID
	Message       Message `gorm:"serializer:json"`
	AttemptCount  int
	NextAttemptAt time.Time
	ExpiresAt     time.Time
}

// Options holds the dependencies of an Outbox.
type Options struct {
	DB        *gorm.DB
	Logger    *slog.Logger
	Now       func() time.Time
	Scheduler *scheduler.Scheduler
	// Sender is nil when mail is not configured.
	Sender Sender
}

// Outbox stores messages with the transaction that causes them and sends them afterwards.
type Outbox struct {
	options Options
}

// NewOutbox returns an Outbox and registers SendJob.
func NewOutbox(options Options) *Outbox {
	outbox := &Outbox{options: options}
	if outbox.IsEnabled() {
		options.Scheduler.AddJob(SendJob, sendInterval, outbox.sendDueMessages)
	}
	return outbox
}

// IsEnabled reports whether mail is configured.
func (o *Outbox) IsEnabled() bool {
	return o.options.Sender != nil
}

// Enqueue stores messages in tx. It stores nothing when mail is not configured.
func (o *Outbox) Enqueue(tx *gorm.DB, messages ...Message) error {
	if !o.IsEnabled() || len(messages) == 0 {
		return nil
	}
	now := o.options.Now()
	rows := make([]outboxMessage, len(messages))
	for index, message := range messages {
		rows[index] = outboxMessage{
			ID:            uuid.New(),
			UserID:        message.UserID,
			Message:       message,
			NextAttemptAt: now,
			ExpiresAt:     message.ExpiresAt,
		}
	}
	return tx.CreateInBatches(rows, insertBatchSize).Error
}

// TriggerSend starts SendJob ahead of its interval. Call it after Enqueue has committed.
func (o *Outbox) TriggerSend() {
	o.options.Scheduler.TriggerJob(SendJob)
}

func (o *Outbox) sendDueMessages(ctx context.Context) error {
	for ctx.Err() == nil {
		// A shutdown must not roll back the deletion of a message that was just delivered.
		err := o.options.DB.WithContext(context.WithoutCancel(ctx)).Transaction(func(tx *gorm.DB) error {
			return o.sendNextMessage(ctx, tx)
		})
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return nil
		}
		if err != nil {
			return err
		}
	}
	return ctx.Err()
}

// sendNextMessage holds the row lock while it sends, so another replica skips the message. The
// earliest expiry goes first, which puts a confirmation code ahead of a batch of reminders.
func (o *Outbox) sendNextMessage(ctx context.Context, tx *gorm.DB) error {
	now := o.options.Now()
	var row outboxMessage
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}).
		Order("expires_at").Take(&row, "next_attempt_at <= ?", now).Error
	if err != nil {
		return err
	}
	logger := o.options.Logger.With("messageId", row.ID, "attemptCount", row.AttemptCount)
	if !now.Before(row.ExpiresAt) {
		logger.Error("mail expired before delivery")
		return tx.Delete(&row).Error
	}

	switch err := o.options.Sender.Send(ctx, row.Message); {
	case err == nil:
		return tx.Delete(&row).Error
	case errors.Is(err, ErrUnreachable):
		// The run ends and the message stays due, so an outage costs one connection a run.
		return err
	case errors.Is(err, ErrRejected):
		logger.Error("mail rejected", "error", redactRecipient(err, row.Message))
		return tx.Delete(&row).Error
	default:
		logger.Warn("mail delivery failed and will be retried", "error", redactRecipient(err, row.Message))
		retryDelay := firstRetryDelay << min(row.AttemptCount, maxRetryDoublings)
		return tx.Model(&row).Updates(map[string]any{
			"attempt_count":   row.AttemptCount + 1,
			"next_attempt_at": o.options.Now().Add(retryDelay),
		}).Error
	}
}

// redactRecipient keeps the address, which go-mail and SMTP servers quote, out of the log.
func redactRecipient(err error, message Message) string {
	return strings.ReplaceAll(err.Error(), message.To, "[recipient]")
}
