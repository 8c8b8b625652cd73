package chat

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"
	"gorm.io/gorm"
)

const (
	relayChannel        = "chat"
	relayReconnectDelay = time.Second
	publishTimeout      = 5 * time.Second
)

// NoticeKind says which fields of a Notice are set.
type NoticeKind string

// The kinds of Notice.
const (
	// NoticeSession reports that the messages or the state of SessionID changed.
	NoticeSession NoticeKind = "session"
	// NoticeAccess reports that UserID may have lost a token or a course.
	NoticeAccess NoticeKind = "access"
	// NoticeMute reports a Mute in SessionID.
	NoticeMute NoticeKind = "mute"
	// NoticeViewers reports the ViewerCount of SessionID on ReplicaID.
	NoticeViewers NoticeKind = "viewers"
	// NoticeListening is not sent. It reports a new connection, before which notices may be lost.
	NoticeListening NoticeKind = "listening"
)

// Notice tells replicas what to read again. It holds no message, so it fits NOTIFY's 7,999 bytes.
type Notice struct {
	Kind        NoticeKind `json:"kind"`
	SessionID   uuid.UUID  `json:"sessionId,omitzero"`
	UserID      uuid.UUID  `json:"userId,omitzero"`
	Mute        Mute       `json:"mute,omitzero"`
	ReplicaID   uuid.UUID  `json:"replicaId,omitzero"`
	ViewerCount int        `json:"viewerCount,omitzero"`
}

// Relay carries notices to every replica, the sender included, through LISTEN and NOTIFY.
type Relay struct {
	db          *gorm.DB
	databaseURL string
	logger      *slog.Logger
}

// NewRelay returns a Relay that publishes through db and listens on its own connection.
func NewRelay(db *gorm.DB, databaseURL string, logger *slog.Logger) *Relay {
	return &Relay{db: db, databaseURL: databaseURL, logger: logger}
}

// Publish sends a notice. Call it after the commit: NOTIFY inside a transaction serialises all
// commits. A failure is only logged, because replicas also poll for what notices announce.
func (r *Relay) Publish(ctx context.Context, notice Notice) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()
	if err := PublishNotice(ctx, r.db, notice); err != nil {
		r.logger.Error("publish a chat notice", "kind", notice.Kind, "error", err)
	}
}

// PublishNotice sends a notice to every replica. A command calls it, since it has no Relay.
func PublishNotice(ctx context.Context, db *gorm.DB, notice Notice) error {
	payload, err := json.Marshal(notice)
	if err != nil {
		return err
	}
	return db.WithContext(ctx).Exec("SELECT pg_notify(?, ?)", relayChannel, string(payload)).Error
}

// Listen passes each notice to handleNotice, which must not block, until ctx is done.
func (r *Relay) Listen(ctx context.Context, handleNotice func(Notice)) {
	listener := &pgxlisten.Listener{
		Connect:        func(ctx context.Context) (*pgx.Conn, error) { return pgx.Connect(ctx, r.databaseURL) },
		ReconnectDelay: relayReconnectDelay,
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				r.logger.Warn("listen for chat notices", "error", err)
			}
		},
	}
	listener.Handle(relayChannel, noticeHandler(handleNotice))
	_ = listener.Listen(ctx) // It returns only ctx's error.
}

// noticeHandler implements pgxlisten.Handler and pgxlisten.BacklogHandler.
type noticeHandler func(Notice)

func (handleNotice noticeHandler) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	var notice Notice
	if err := json.Unmarshal([]byte(notification.Payload), &notice); err != nil {
		return err
	}
	handleNotice(notice)
	return nil
}

func (handleNotice noticeHandler) HandleBacklog(context.Context, string, *pgx.Conn) error {
	handleNotice(Notice{Kind: NoticeListening})
	return nil
}
