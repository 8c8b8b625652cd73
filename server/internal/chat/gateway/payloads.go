package gateway

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"

	"ashore/internal/api"
	"ashore/internal/chat"
	"ashore/internal/course"
)

// maxBatchLength keeps a frame small after a burst.
const maxBatchLength = 100

type sessionStatePayload struct {
	SessionID       uuid.UUID    `json:"sessionId"`
	State           course.State `json:"state"`
	StartAt         time.Time    `json:"startAt"`
	IsReplayMissing bool         `json:"isReplayMissing,omitzero"`
}

type changePayload struct {
	MessageID uuid.UUID       `json:"messageId"`
	Message   api.ChatMessage `json:"message"`
}

func toSessionState(session course.Session) sessionStatePayload {
	return sessionStatePayload{
		SessionID: session.ID, State: session.State, StartAt: session.StartAt.UTC(), IsReplayMissing: session.IsReplayMissing,
	}
}

func encodeSessionState(sessionState sessionStatePayload) *frame {
	return encodeFrame("session_state", sessionState)
}

func encodeViewerCount(count int) *frame {
	return encodeFrame("viewer_count", map[string]int{"count": count})
}

type event struct {
	name     string
	sequence int64
	message  api.ChatMessage
}

// listEvents returns, in sequence order, the events that bring a client from cursor up to changes.
func listEvents(changes []chat.Message, cursor int64) []event {
	var events []event
	for _, change := range changes {
		message := chat.ToAPIMessage(change)
		if change.Deleted {
			events = append(events, event{"message_deleted", change.ChangeSequence, message})
			continue
		}
		if change.Sequence > cursor {
			events = append(events, event{"message", change.Sequence, message})
		}
		if message.Answered {
			events = append(events, event{"answered", change.ChangeSequence, message})
		}
	}
	slices.SortFunc(events, func(first, second event) int { return cmp.Compare(first.sequence, second.sequence) })
	return events
}

// encodeEvents returns a frame for each event or, if isBatched, for each run of messages.
func encodeEvents(events []event, isBatched bool) []*frame {
	var frames []*frame
	var batch []api.ChatMessage
	flushBatch := func() {
		for chunk := range slices.Chunk(batch, maxBatchLength) {
			frames = append(frames, encodeFrame("messages", chunk))
		}
		batch = nil
	}
	for _, event := range events {
		switch {
		case event.name != "message":
			flushBatch()
			frames = append(frames, encodeFrame(event.name, changePayload{MessageID: event.message.ID, Message: event.message}))
		case isBatched:
			batch = append(batch, event.message)
		default:
			frames = append(frames, encodeFrame("message", event.message))
		}
	}
	flushBatch()
	return frames
}
