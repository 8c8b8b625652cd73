package note

import (
	"fmt"
	"strings"
	"time"
	"unicode/utf8"

	"ashore/internal/apperror"
)

const (
	// maxMergedLength equals the maxLength of baseText in openapi/note.yaml.
	maxMergedLength = 10_000
	mergeSeparator  = "\n\n"
)

var errNoteTooLong = apperror.Conflict("note_too_long", fmt.Sprintf("the merged note exceeds %d characters", maxMergedLength))

// Change sets those fields of a note that are not nil, as of At.
type Change struct {
	Text *string
	// BaseText is the text that Text was edited from. Without it, the later text replaces the other.
	BaseText    *string
	IsFavourite *bool
	At          time.Time
}

func (n *QuestionNote) applyChange(change Change) error {
	if change.IsFavourite != nil && change.isLatest(n.FavouriteAt) {
		n.IsFavourite, n.FavouriteAt = *change.IsFavourite, &change.At
	}
	if change.Text == nil {
		return nil
	}
	if change.BaseText != nil {
		n.Text = mergeText(n.Text, *change.BaseText, *change.Text)
	} else if change.isLatest(n.TextAt) {
		n.Text = *change.Text
	}
	if change.isLatest(n.TextAt) {
		n.TextAt = &change.At
	}
	if utf8.RuneCountInString(n.Text) > maxMergedLength {
		return errNoteTooLong
	}
	return nil
}

func (c Change) isLatest(storedAt *time.Time) bool {
	return storedAt == nil || !c.At.Before(*storedAt)
}

// mergeText replaces base with edited in stored, and keeps above it whatever the editor had not
// seen. base is at the end of stored if the same device's previous edit was merged.
func mergeText(stored, base, edited string) string {
	if stored == base || stored == edited {
		return edited
	}
	unseen, endsWithBase := strings.CutSuffix(stored, mergeSeparator+base)
	isRetry := !endsWithBase && strings.HasSuffix(stored, mergeSeparator+edited)
	if isRetry {
		return stored
	}
	return strings.TrimSpace(unseen + mergeSeparator + edited)
}
