// Package audit keeps the log of staff changes.
package audit

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/auth"
)

// ErrUnchanged rolls back a change that would do nothing, so that RunChange records no entry.
var ErrUnchanged = errors.New("the target already has the requested value")

// Details are the JSON facts of a change, such as a count or an old and a new value.
type Details = map[string]any

// Entry is one staff change.
type Entry struct {
	ID int64 `gorm:"->"`
	// ActorID is nil for the command line and for a deleted account.
	ActorID *uuid.UUID
	// Action is the kind of target and a verb, such as "question.publish".
	Action   string
	TargetID string
	Details  Details `gorm:"serializer:json"`
	At       time.Time
}

// TableName implements gorm's schema.Tabler.
func (Entry) TableName() string {
	return "audit_entries"
}

// Record stores an entry in the transaction of its change, so neither commits without the other.
func Record(tx *gorm.DB, entry Entry) error {
	if entry.Details == nil {
		entry.Details = Details{}
	}
	return tx.Create(&entry).Error
}

// RunChange runs change in a transaction and records it under the request's user. change fills in
// the entry's TargetID and Details.
func RunChange(ctx context.Context, db *gorm.DB, action string, at time.Time, change func(tx *gorm.DB, entry *Entry) error) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		entry := Entry{ActorID: new(auth.CurrentUser(ctx).ID), Action: action, At: at}
		if err := change(tx, &entry); err != nil {
			return err
		}
		return Record(tx, entry)
	})
}

// AnonymizeUser removes a deleted user's id and email from the entries about that user. The
// entries stay, and the id becomes the nil UUID as a target or in a list.
func AnonymizeUser(tx *gorm.DB, userID uuid.UUID, email string) error {
	return tx.Exec(`
		UPDATE audit_entries SET
			target_id = replace(target_id, @userID, @nilID),
			details = replace((details - 'userId' - 'email')::text, @userID, @nilID)::jsonb
		WHERE target_id = @userID OR strpos(details::text, @userID) > 0 OR details ->> 'email' = @email`,
		map[string]any{"userID": userID.String(), "nilID": uuid.Nil.String(), "email": email}).Error
}
