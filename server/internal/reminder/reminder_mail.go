package reminder

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/mail"
	"ashore/internal/sliceutil"
)

const (
	// ReminderJob names the job that runs QueueDueReminders.
	ReminderJob = "queue-reminder-mail"
	// JobInterval is the interval of ReminderJob and NoticeJob.
	JobInterval = 30 * time.Second

	// maxMailDelay is how long after its target's time a reminder is still worth sending.
	maxMailDelay    = 30 * time.Minute
	customBatchSize = 1000
)

// QueueDueReminders puts the mail of every due reminder in the outbox.
func (s *Service) QueueDueReminders(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	failures := []error{s.queueBatches(db, s.claimCustomReminders)}
	for _, source := range s.sources {
		failures = append(failures, s.queueBatches(db, func(tx *gorm.DB) ([]mail.Message, bool, error) {
			messages, err := claimTargetReminders(tx, source, s.now())
			return messages, false, err
		}))
	}
	failures = append(failures, db.Exec("DELETE FROM mailed_reminders WHERE target_at < ?", s.now().Add(-day)).Error)
	return errors.Join(failures...)
}

// queueBatches calls claim until it has no more. A claim and its messages commit together, so a
// crash neither loses nor repeats a message.
func (s *Service) queueBatches(db *gorm.DB, claim func(tx *gorm.DB) (messages []mail.Message, hasMore bool, err error)) error {
	for hasMore := true; hasMore; {
		var messages []mail.Message
		err := db.Transaction(func(tx *gorm.DB) (err error) {
			if messages, hasMore, err = claim(tx); err != nil {
				return err
			}
			return s.outbox.Enqueue(tx, messages...)
		})
		if err != nil {
			return err
		}
		if len(messages) > 0 {
			s.outbox.TriggerSend()
		}
	}
	return nil
}

type dueTarget struct {
	Recipient   recipient `gorm:"embedded"`
	Title       string
	CourseTitle string
	TargetAt    time.Time
}

// claimTargetReminders applies the rule of resolveSessionReminder in the app's domain/reminder.js:
// the later of a session's own reminder and its course's switch decides. The insert is ordered so
// that two replicas cannot deadlock.
func claimTargetReminders(tx *gorm.DB, source Source, now time.Time) ([]mail.Message, error) {
	rules := leadRulesByType[source.Type]
	var rows []dueTarget
	err := tx.Raw(`
		WITH due AS (
			SELECT recipient.*, target.ref_id, target.course_id, target.title, target.target_at
			FROM (`+source.TargetsSQL+`) target
			JOIN mail_recipients recipient ON recipient.user_id = target.user_id
			LEFT JOIN reminders own
				ON own.user_id = target.user_id AND own.id = target.ref_id AND own.type = @type AND NOT own.is_deleted
			LEFT JOIN course_reminders switch
				ON switch.user_id = target.user_id AND switch.course_id = target.course_id AND @followsCourse
			WHERE target.target_at > @earliest AND target.target_at <= @latest
				AND recipient.is_reachable AND recipient.has_opted_in
				AND CASE WHEN own.at IS NULL OR switch.at > own.at THEN switch.enabled ELSE own.enabled END
				AND target.target_at - make_interval(mins => coalesce(own.lead_min, @defaultLeadMin )) <= @now
		), claimed AS (
			INSERT INTO mailed_reminders (target_at, ref_id, user_id)
			SELECT target_at, ref_id, user_id FROM due ORDER BY target_at, ref_id, user_id
			ON CONFLICT DO NOTHING
			RETURNING ref_id, user_id
		)
		SELECT due.*, courses.title AS course_title
		FROM due JOIN claimed USING (ref_id, user_id) JOIN courses ON courses.id = due.course_id`,
		map[string]any{
			"type":           source.Type,
			"followsCourse":  source.Type == TypeLive,
			"defaultLeadMin": rules.defaultMin,
			"now":            now,
			"earliest":       now.Add(-maxMailDelay),
			"latest":         now.Add(time.Duration(rules.maxMin) * time.Minute),
		}).Scan(&rows).Error
	return sliceutil.Map(rows, func(row dueTarget) mail.Message {
		content := messageContent{kind: string(source.Type), title: row.Title, course: row.CourseTitle, time: row.TargetAt}
		return buildMessage(row.Recipient, content, row.TargetAt.Add(maxMailDelay))
	}), err
}

type dueCustomReminder struct {
	Recipient  recipient `gorm:"embedded"`
	ID         uuid.UUID
	Title      string
	FireAt     time.Time
	Repeat     Repeat
	NextMailAt time.Time
}

type nextMailTime struct {
	UserID uuid.UUID  `json:"user_id"`
	ID     uuid.UUID  `json:"id"`
	At     *time.Time `json:"at"`
}

// claimCustomReminders advances every due reminder, mailed or not, so opting in sends no backlog.
func (s *Service) claimCustomReminders(tx *gorm.DB) ([]mail.Message, bool, error) {
	now := s.now()
	var rows []dueCustomReminder
	err := tx.Raw(`
		SELECT recipient.*, id, title, fire_at, repeat, next_mail_at
		FROM reminders JOIN mail_recipients recipient USING (user_id)
		WHERE next_mail_at <= ? LIMIT ? FOR UPDATE OF reminders SKIP LOCKED`, now, customBatchSize).Scan(&rows).Error
	if err != nil || len(rows) == 0 {
		return nil, false, err
	}

	var messages []mail.Message
	nextTimes := make([]nextMailTime, len(rows))
	for index, row := range rows {
		to := row.Recipient
		nextTimes[index] = nextMailTime{UserID: to.UserID, ID: row.ID, At: findNextOccurrence(row.FireAt, row.Repeat, to.TimeZone.Location, now)}
		if expiresAt := row.NextMailAt.Add(maxMailDelay); to.IsReachable && to.HasOptedIn && expiresAt.After(now) {
			content := messageContent{kind: string(TypeCustom), title: row.Title, time: row.NextMailAt}
			messages = append(messages, buildMessage(to, content, expiresAt))
		}
	}
	nextTimesJSON, err := json.Marshal(nextTimes)
	if err != nil {
		return nil, false, err
	}
	err = tx.Exec(`
		UPDATE reminders SET next_mail_at = next.at
		FROM jsonb_to_recordset(?::jsonb) AS next(user_id uuid, id uuid, at timestamptz)
		WHERE reminders.user_id = next.user_id AND reminders.id = next.id`, string(nextTimesJSON)).Error
	return messages, len(rows) == customBatchSize, err
}
