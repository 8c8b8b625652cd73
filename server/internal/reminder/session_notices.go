package reminder

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/course"
	"ashore/internal/mail"
	"ashore/internal/sliceutil"
)

// NoticeJob names the job that runs QueueSessionNotices.
const NoticeJob = "queue-session-notices"

// noticeLifetime is the same for every notice, so the outbox sends them in the order they arose.
const noticeLifetime = 3 * day

// RecordSessionChange stores one row for a reschedule or cancellation, in its transaction.
// NoticeJob mails the owners, so the request's cost does not depend on their number.
func (s *Service) RecordSessionChange(tx *gorm.DB, change course.SessionChange) error {
	isCancellation := change.Current.State == course.StateCancelled && change.Previous.State != course.StateCancelled
	if !s.outbox.IsEnabled() || (!isCancellation && !change.IsRescheduled()) {
		return nil
	}
	return tx.Exec("INSERT INTO session_notices (session_id, previous_start_at) VALUES (?, ?)",
		change.Current.ID, change.Previous.StartAt).Error
}

// QueueSessionNotices puts the mail of every recorded change in the outbox.
func (s *Service) QueueSessionNotices(ctx context.Context) error {
	return s.queueBatches(s.db.WithContext(ctx), s.claimSessionNotice)
}

type sessionNotice struct {
	CourseID        uuid.UUID
	CourseTitle     string
	Title           string
	State           course.State
	StartAt         time.Time
	PreviousStartAt time.Time
}

// isRelevant is false for a session that was moved back, and for one that is already over.
func (n sessionNotice) isRelevant(now time.Time) bool {
	if n.State == course.StateCancelled {
		return n.PreviousStartAt.Add(maxMailDelay).After(now)
	}
	return n.StartAt.After(now) && !n.StartAt.Equal(n.PreviousStartAt)
}

// claimSessionNotice merges the pending changes of one session into one message for each owner.
func (s *Service) claimSessionNotice(tx *gorm.DB) ([]mail.Message, bool, error) {
	var notice sessionNotice
	result := tx.Raw(`
		WITH claimed AS (
			DELETE FROM session_notices WHERE id IN (
				SELECT id FROM session_notices
				WHERE session_id = (SELECT session_id FROM session_notices ORDER BY id LIMIT 1 FOR UPDATE SKIP LOCKED)
				FOR UPDATE SKIP LOCKED)
			RETURNING *
		)
		SELECT course_id, courses.title AS course_title, sessions.title, state, start_at, previous_start_at
		FROM claimed JOIN sessions ON sessions.id = session_id JOIN courses ON courses.id = course_id
		ORDER BY claimed.id LIMIT 1`).Scan(&notice)
	if result.Error != nil || result.RowsAffected == 0 {
		return nil, false, result.Error
	}
	now := s.now()
	if !notice.isRelevant(now) {
		return nil, true, nil
	}

	content := messageContent{
		kind: kindRescheduled, title: notice.Title, course: notice.CourseTitle, time: notice.StartAt, previousTime: notice.PreviousStartAt,
	}
	if notice.State == course.StateCancelled {
		content.kind = kindCancelled
	}
	var owners []recipient
	err := tx.Raw(`
		SELECT recipient.* FROM entitlements JOIN mail_recipients recipient USING (user_id)
		WHERE course_id = ? AND active AND is_reachable`, notice.CourseID).Scan(&owners).Error
	return sliceutil.Map(owners, func(owner recipient) mail.Message {
		return buildMessage(owner, content, now.Add(noticeLifetime))
	}), true, err
}
