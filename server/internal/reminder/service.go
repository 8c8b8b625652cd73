package reminder

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/apperror"
	"ashore/internal/auth"
	"ashore/internal/course"
	"ashore/internal/mail"
	"ashore/internal/timeutil"
)

// MaxReminderCount limits the reminders of one user.
const MaxReminderCount = 2000

var errTooManyReminders = apperror.Conflict("too_many_reminders", fmt.Sprintf("a user can have at most %d reminders", MaxReminderCount))

// Service holds the use cases of reminders. In every write the latest `at` wins, and `at` is
// clamped to the current time so that a device with a fast clock cannot block later changes.
type Service struct {
	db      *gorm.DB
	now     func() time.Time
	outbox  *mail.Outbox
	sources []Source
}

// NewService returns a Service that knows the live type.
func NewService(db *gorm.DB, now func() time.Time, outbox *mail.Outbox) *Service {
	return &Service{db: db, now: now, outbox: outbox, sources: []Source{liveSource}}
}

// List is everything that decides when a user is reminded.
type List struct {
	Reminders       []Reminder
	Courses         []CourseReminder
	IsMailEnabled   bool
	IsMailAvailable bool
}

// ListReminders returns the List of a user.
func (s *Service) ListReminders(ctx context.Context, userID uuid.UUID) (List, error) {
	db := s.db.WithContext(ctx)
	user, err := getRecipient(db, userID)
	if err != nil {
		return List{}, err
	}
	list := List{IsMailEnabled: user.HasOptedIn, IsMailAvailable: user.IsReachable && s.outbox.IsEnabled()}
	if err := db.Order("id").Find(&list.Reminders, "user_id = ? AND NOT is_deleted", userID).Error; err != nil {
		return List{}, err
	}
	err = db.Order("course_id").Find(&list.Courses, "user_id = ?", userID).Error
	return list, err
}

// SaveReminder stores reminder unless it has a later write or is a deleted custom reminder. The
// target is not checked: it may have gone while the write was queued, and then nothing fires.
func (s *Service) SaveReminder(ctx context.Context, reminder Reminder) error {
	db := s.db.WithContext(ctx)
	now := s.now()
	if err := reminder.validate(now); err != nil {
		return err
	}
	var otherCount int64
	err := db.Model(&Reminder{}).Where("user_id = ? AND id <> ? AND NOT is_deleted", reminder.UserID, reminder.ID).Count(&otherCount).Error
	if err != nil {
		return err
	}
	if otherCount >= MaxReminderCount {
		return errTooManyReminders
	}
	nextMailAt, err := findNextMailTime(db, reminder, now)
	if err != nil {
		return err
	}
	return db.Exec(`
		INSERT INTO reminders (user_id, id, type, title, fire_at, repeat, lead_min, enabled, at, next_mail_at)
		VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
		ON CONFLICT (user_id, id) DO UPDATE SET
			type = excluded.type, title = excluded.title, fire_at = excluded.fire_at, repeat = excluded.repeat,
			lead_min = excluded.lead_min, enabled = excluded.enabled, at = excluded.at,
			next_mail_at = excluded.next_mail_at, is_deleted = false
		WHERE CASE WHEN reminders.is_deleted
			THEN excluded.type <> 'custom' AND excluded.at > reminders.at
			ELSE excluded.at >= reminders.at END`,
		reminder.UserID, reminder.ID, reminder.Type, reminder.Title, reminder.FireAt, reminder.Repeat,
		reminder.LeadMin, reminder.Enabled, timeutil.ClampToNow(reminder.At, s.now()), nextMailAt).Error
}

func findNextMailTime(db *gorm.DB, reminder Reminder, now time.Time) (*time.Time, error) {
	if reminder.Type != TypeCustom || !reminder.Enabled {
		return nil, nil
	}
	user, err := getRecipient(db, reminder.UserID)
	if err != nil {
		return nil, err
	}
	return findNextOccurrence(*reminder.FireAt, reminder.Repeat, user.TimeZone.Location, now), nil
}

// DeleteReminder leaves a tombstone. A custom reminder is deleted whatever its last write.
func (s *Service) DeleteReminder(ctx context.Context, userID, id uuid.UUID, at time.Time) error {
	return s.db.WithContext(ctx).Exec(`
		INSERT INTO reminders (user_id, id, at, is_deleted) VALUES (?, ?, ?, true)
		ON CONFLICT (user_id, id) DO UPDATE SET is_deleted = true, title = '', at = excluded.at, next_mail_at = NULL
		WHERE reminders.type = 'custom' OR excluded.at >= reminders.at`,
		userID, id, timeutil.ClampToNow(at, s.now())).Error
}

// SetCourseReminder stores a course's switch. It returns course.ErrCourseNotFound for a course that
// is hidden from user, unless user once owned it: the write may have been queued before a refund.
// Ownership is checked when a reminder is due.
func (s *Service) SetCourseReminder(ctx context.Context, user auth.User, setting CourseReminder) error {
	db := s.db.WithContext(ctx)
	var courseCount int64
	err := db.Model(&course.Course{}).Where("id = ?", setting.CourseID).
		Where("published OR id IN (SELECT course_id FROM entitlements WHERE user_id = ?) OR id IN (?)", user.ID, course.SelectTaughtCourseIDs(db, user)).
		Count(&courseCount).Error
	if err != nil {
		return err
	}
	if courseCount == 0 {
		return course.ErrCourseNotFound
	}
	return db.Exec(`
		INSERT INTO course_reminders (user_id, course_id, enabled, at) VALUES (?, ?, ?, ?)
		ON CONFLICT (user_id, course_id) DO UPDATE SET enabled = excluded.enabled, at = excluded.at
		WHERE excluded.at >= course_reminders.at`,
		setting.UserID, setting.CourseID, setting.Enabled, timeutil.ClampToNow(setting.At, s.now())).Error
}

// SetMailPreference stores whether a user receives reminders by mail.
func (s *Service) SetMailPreference(ctx context.Context, userID uuid.UUID, enabled bool, at time.Time) error {
	return s.db.WithContext(ctx).Exec(`
		INSERT INTO reminder_mail_preferences (user_id, enabled, at) VALUES (?, ?, ?)
		ON CONFLICT (user_id) DO UPDATE SET enabled = excluded.enabled, at = excluded.at
		WHERE excluded.at >= reminder_mail_preferences.at`,
		userID, enabled, timeutil.ClampToNow(at, s.now())).Error
}
