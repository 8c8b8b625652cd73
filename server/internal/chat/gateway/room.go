package gateway

import (
	"context"
	"errors"
	"sync"
	"time"

	"github.com/google/uuid"

	"ashore/internal/chat"
	"ashore/internal/course"
)

const (
	// pollInterval paces the viewer count, and bounds the delay of a change whose notice was lost.
	pollInterval = 2 * time.Second

	noticeQueueLength = 64
)

// room is one session's members on this replica. One goroutine reads the session's changes from
// the database and sends them, so every member gets them in sequence order, whichever replica
// stored them.
type room struct {
	gateway      *Gateway
	sessionID    uuid.UUID
	courseID     uuid.UUID
	stop         context.CancelFunc
	changeSignal signal
	notices      chan chat.Notice
	// referenceCount is guarded by the gateway's mutex.
	referenceCount int
	// viewerReports, by replica id, and cursor belong to the room's goroutine.
	viewerReports map[uuid.UUID]viewerReport
	cursor        int64

	// mutex guards the rest. Only the room's goroutine writes sessionState and sentViewerCount.
	mutex           sync.Mutex
	members         *memberSet
	sessionState    sessionStatePayload
	sentViewerCount int
}

func startRoom(gateway *Gateway, head chat.Head) *room {
	ctx, stop := context.WithCancel(gateway.ctx)
	r := &room{
		gateway: gateway, sessionID: head.ID, courseID: head.CourseID, stop: stop,
		changeSignal: newSignal(), notices: make(chan chat.Notice, noticeQueueLength),
		viewerReports: map[uuid.UUID]viewerReport{}, members: newMemberSet(head.Sequence),
		cursor: head.Sequence, sessionState: toSessionState(head.Session),
	}
	r.changeSignal.raise() // Notices had no room to reach since head was read.
	go r.run(ctx)
	return r
}

// addMember returns the sequence number after which the member receives every event.
func (r *room) addMember(c *connection, membership membership) int64 {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	c.transport.sendFrame(encodeSessionState(r.sessionState))
	viewerCount := r.sentViewerCount
	if !membership.isHost {
		viewerCount = max(viewerCount, 1) // The first student is not counted until the next poll.
	}
	c.transport.sendFrame(encodeViewerCount(viewerCount))
	return r.members.add(c, membership)
}

func (r *room) removeMember(c *connection) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.members.remove(c)
}

// enqueueNotice never blocks. A dropped mute is still enforced, and viewer counts repeat.
func (r *room) enqueueNotice(notice chat.Notice) {
	if notice.Kind == chat.NoticeSession {
		r.changeSignal.raise()
		return
	}
	select {
	case r.notices <- notice:
	default:
	}
}

func (r *room) run(ctx context.Context) {
	ticker := time.NewTicker(pollInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case notice := <-r.notices:
			r.handleNotice(notice)
		case <-ticker.C:
			r.updateViewerCount(ctx)
			r.changeSignal.raise()
		case <-r.changeSignal:
			startedAt := time.Now()
			err := r.readChanges(ctx)
			if err != nil && ctx.Err() == nil && !errors.Is(err, course.ErrSessionNotFound) {
				r.gateway.options.Logger.Error("read the changes of a chat", "sessionId", r.sessionID, "error", err)
			}
			if hasUnsentEvents := r.sendEvents(time.Since(startedAt)); hasUnsentEvents {
				r.changeSignal.raise()
				time.Sleep(groupInterval - time.Since(startedAt))
			}
		}
	}
}

// readChanges broadcasts a new session state, and enqueues the events after the cursor.
func (r *room) readChanges(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	service := r.gateway.options.Service
	head, err := service.GetHead(ctx, r.sessionID)
	if err != nil {
		return err
	}
	var changes []chat.Message
	if head.Sequence > r.cursor {
		if changes, err = service.ListChanges(ctx, r.sessionID, r.cursor, chat.NoLimit); err != nil {
			return err
		}
	}

	r.mutex.Lock()
	defer r.mutex.Unlock()
	if sessionState := toSessionState(head.Session); sessionState != r.sessionState {
		r.sessionState = sessionState
		r.broadcastFrame(encodeSessionState(sessionState))
	}
	if len(changes) > 0 {
		r.members.enqueueEvents(listEvents(changes, r.cursor))
		r.cursor = changes[len(changes)-1].ChangeSequence
	}
	return nil
}

func (r *room) sendEvents(readDuration time.Duration) (hasUnsentEvents bool) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.members.sendEvents(readDuration)
	return r.members.hasUnsentEvents()
}

// broadcastFrame requires r.mutex.
func (r *room) broadcastFrame(encoded *frame) {
	for c := range r.members.all() {
		c.transport.sendFrame(encoded)
	}
}

func (r *room) handleNotice(notice chat.Notice) {
	if notice.Kind == chat.NoticeViewers && notice.ReplicaID != r.gateway.replicaID {
		r.viewerReports[notice.ReplicaID] = viewerReport{count: notice.ViewerCount, receivedAt: time.Now()}
	}
	if notice.Kind == chat.NoticeMute {
		r.sendMute(notice.Mute)
	}
}

func (r *room) sendMute(mute chat.Mute) {
	encoded := encodeFrame("muted", mute)
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for c, membership := range r.members.all() {
		if mute.IsVisibleTo(c.user.ID, membership.isHost) {
			c.transport.sendFrame(encoded)
		}
	}
}
