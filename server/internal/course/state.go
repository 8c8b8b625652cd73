package course

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ashore/internal/apperror"
)

// State is the stage of a session.
type State string

// The states of a Session.
const (
	StateScheduled   State = "scheduled"
	StateLive        State = "live"
	StateEnded       State = "ended"
	StateReplayReady State = "replay_ready"
	StateCancelled   State = "cancelled"
)

var previousStates = map[State]State{
	StateLive:        StateScheduled,
	StateEnded:       StateLive,
	StateReplayReady: StateEnded,
	StateCancelled:   StateScheduled,
}

// SessionChange is a session before and after a change. Previous is zero for a new session.
type SessionChange struct {
	Previous Session
	Current  Session
}

// IsRescheduled reports whether an existing session got a new start time.
func (c SessionChange) IsRescheduled() bool {
	return c.Previous.ID != uuid.Nil && !c.Previous.StartAt.Equal(c.Current.StartAt)
}

// LockSession returns a session and holds its row until tx ends.
func LockSession(tx *gorm.DB, sessionID uuid.UUID) (Session, error) {
	// NO KEY UPDATE lets other transactions insert rows that refer to the session.
	return GetSession(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), sessionID)
}

// TransitionSession moves a session one step: scheduled → live → ended → replay_ready, or
// scheduled → cancelled. Any other step is refused with invalid_session_state. After tx commits,
// pass the result to Service.NotifySessionChange.
func TransitionSession(tx *gorm.DB, sessionID uuid.UUID, next State, now time.Time) (SessionChange, error) {
	previous, err := LockSession(tx, sessionID)
	if err != nil {
		return SessionChange{}, err
	}
	if previousStates[next] != previous.State {
		return SessionChange{}, apperror.Conflict("invalid_session_state", fmt.Sprintf("a %s session cannot become %s", previous.State, next))
	}
	current := previous
	current.State = next
	if next == StateLive {
		current.StartedAt = &now
	}
	if next == StateEnded {
		current.EndedAt = &now
	}
	return SessionChange{Previous: previous, Current: current}, tx.Select("state", "started_at", "ended_at").Updates(&current).Error
}
