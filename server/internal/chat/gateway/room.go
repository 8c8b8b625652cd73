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
	// BatchThreshold is the member count, on one replica, above which a room sends once in each
	// batchWindow. A write to a socket costs about the same whatever it holds.
	BatchThreshold = 500
	batchWindow    = 250 * time.Millisecond

	// pollInterval paces the viewer count, and bounds the delay of a change whose notice was lost.
	pollInterval = 2 * time.Second

	noticeQueueLength = 64
)

type membership struct {
	isHost         bool
	acceptsBatches bool
}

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
	// viewerReports, by replica id, belongs to the room's goroutine.
	viewerReports map[uuid.UUID]viewerReport

	// mutex guards the rest. Only the room's goroutine writes cursor, sessionState and sentViewerCount.
	mutex           sync.Mutex
	members         map[*connection]membership
	cursor          int64
	sessionState    sessionStatePayload
	sentViewerCount int
}

func startRoom(gateway *Gateway, head chat.Head) *room {
	ctx, stop := context.WithCancel(gateway.ctx)
	r := &room{
		gateway: gateway, sessionID: head.ID, courseID: head.CourseID, stop: stop,
		changeSignal: newSignal(), notices: make(chan chat.Notice, noticeQueueLength),
		viewerReports: map[uuid.UUID]viewerReport{}, members: map[*connection]membership{},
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
	r.members[c] = membership
	c.transport.sendFrame(encodeSessionState(r.sessionState))
	viewerCount := r.sentViewerCount
	if !membership.isHost {
		viewerCount = max(viewerCount, 1) // The first student is not counted until the next poll.
	}
	c.transport.sendFrame(encodeViewerCount(viewerCount))
	return r.cursor
}

func (r *room) removeMember(c *connection) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	delete(r.members, c)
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
			wasBatched, err := r.sendChanges(ctx)
			if err != nil && ctx.Err() == nil && !errors.Is(err, course.ErrSessionNotFound) {
				r.gateway.options.Logger.Error("read the changes of a chat", "sessionId", r.sessionID, "error", err)
			}
			if wasBatched {
				time.Sleep(batchWindow - time.Since(startedAt))
			}
		}
	}
}

func (r *room) sendChanges(ctx context.Context) (wasBatched bool, err error) {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	service := r.gateway.options.Service
	head, err := service.GetHead(ctx, r.sessionID)
	if err != nil {
		return false, err
	}
	var changes []chat.Message
	if head.Sequence > r.cursor {
		if changes, err = service.ListChanges(ctx, r.sessionID, r.cursor, chat.NoLimit); err != nil {
			return false, err
		}
	}

	r.mutex.Lock()
	defer r.mutex.Unlock()
	if sessionState := toSessionState(head.Session); sessionState != r.sessionState {
		r.sessionState = sessionState
		r.broadcastFrame(encodeSessionState(sessionState))
	}
	if len(changes) == 0 {
		return false, nil
	}
	isBatched := len(r.members) > BatchThreshold
	r.broadcastEvents(listEvents(changes, r.cursor), isBatched)
	r.cursor = changes[len(changes)-1].ChangeSequence
	return isBatched, nil
}

// broadcastEvents requires r.mutex.
func (r *room) broadcastEvents(events []event, isBatched bool) {
	singleFrames := encodeEvents(events, false)
	batchedFrames := singleFrames
	if isBatched {
		batchedFrames = encodeEvents(events, true)
	}
	for c, membership := range r.members {
		frames := singleFrames
		if membership.acceptsBatches {
			frames = batchedFrames
		}
		for _, encoded := range frames {
			c.transport.sendFrame(encoded)
		}
	}
}

// broadcastFrame requires r.mutex.
func (r *room) broadcastFrame(encoded *frame) {
	for c := range r.members {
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
	for c, membership := range r.members {
		if mute.IsVisibleTo(c.user.ID, membership.isHost) {
			c.transport.sendFrame(encoded)
		}
	}
}
