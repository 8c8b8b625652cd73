package course

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/apperror"
	"ashore/internal/audit"
	"ashore/internal/timeutil"
)

const (
	daysPerWeek = 7
	// maxScheduleYears catches a mistyped year.
	maxScheduleYears = 5
)

var (
	errNotScheduled = apperror.Conflict("invalid_session_state", "only a scheduled session can be rescheduled")
	errMovedToPast  = apperror.InvalidField("start_in_past", "startAt", "must be in the future")
	errUnknownZone  = apperror.InvalidField("invalid_request", "timeZone", "is not an IANA time zone")
)

// Series describes weekly sessions, one per title. A series may start in the past, for classes
// whose recordings are uploaded.
type Series struct {
	Titles []string
	// FirstStart is the first session's local date and time, as "2006-01-02 15:04".
	FirstStart  string
	TimeZone    string
	DurationMin int
}

// buildSessions keeps the local time of day across changes of daylight saving time.
func (series Series) buildSessions(courseID uuid.UUID, now time.Time) ([]Session, error) {
	location, err := timeutil.LoadLocation(series.TimeZone)
	if err != nil {
		return nil, errUnknownZone
	}
	first, err := time.Parse("2006-01-02 15:04", series.FirstStart)
	if err != nil {
		return nil, apperror.InvalidField("invalid_request", "firstDate", "is not a date")
	}
	if err := validateStart("firstDate", first, now); err != nil {
		return nil, err
	}
	sessions := make([]Session, len(series.Titles))
	for index, title := range series.Titles {
		title, err := parseTitle(fmt.Sprintf("titles.%d", index), title)
		if err != nil {
			return nil, err
		}
		startAt := time.Date(first.Year(), first.Month(), first.Day()+index*daysPerWeek, first.Hour(), first.Minute(), 0, 0, location)
		sessions[index] = Session{
			ID: uuid.New(), CourseID: courseID, Title: title, StartAt: startAt.UTC(), DurationMin: series.DurationMin, State: StateScheduled,
		}
	}
	return sessions, nil
}

func validateStart(field string, startAt, now time.Time) error {
	if startAt.Before(now.AddDate(-maxScheduleYears, 0, 0)) || startAt.After(now.AddDate(maxScheduleYears, 0, 0)) {
		return apperror.InvalidField("start_out_of_range", field, fmt.Sprintf("must be within %d years of today", maxScheduleYears))
	}
	return nil
}

// CreateSeries adds the sessions of series to a course and returns them.
func (s *Service) CreateSeries(ctx context.Context, courseID uuid.UUID, series Series) ([]SessionSummary, error) {
	sessions, err := series.buildSessions(courseID, s.now())
	if err != nil {
		return nil, err
	}
	var course Course
	err = s.changeCourse(ctx, "course.add_sessions", courseID, func(tx *gorm.DB, entry *audit.Entry) error {
		entry.Details = audit.Details{"sessionCount": len(sessions), "firstStartAt": sessions[0].StartAt}
		if err := tx.Take(&course, "id = ?", courseID).Error; err != nil {
			return err
		}
		return tx.Create(&sessions).Error
	})
	if err != nil {
		return nil, err
	}
	summaries := make([]SessionSummary, len(sessions))
	for index, session := range sessions {
		summaries[index] = SessionSummary{Session: session, CourseTitle: course.Title, SubjectCode: course.SubjectCode}
		s.NotifySessionChange(ctx, SessionChange{Current: session})
	}
	return summaries, nil
}

// UpdateSession renames a session in any state, and reschedules one that is still scheduled.
func (s *Service) UpdateSession(ctx context.Context, sessionID uuid.UUID, title string, startAt time.Time, durationMin int) error {
	title, err := parseTitle("title", title)
	if err != nil {
		return err
	}
	return s.changeSession(ctx, "session.update", sessionID, func(tx *gorm.DB, previous Session) (SessionChange, error) {
		change := SessionChange{Previous: previous, Current: previous}
		change.Current.Title, change.Current.StartAt, change.Current.DurationMin = title, startAt.UTC(), durationMin
		if err := validateUpdate(change, s.now()); err != nil {
			return change, err
		}
		return change, tx.Select("title", "start_at", "duration_min").Updates(&change.Current).Error
	})
}

func validateUpdate(change SessionChange, now time.Time) error {
	isTimingChanged := change.IsRescheduled() || change.Current.DurationMin != change.Previous.DurationMin
	if isTimingChanged && change.Previous.State != StateScheduled {
		return errNotScheduled
	}
	if !change.IsRescheduled() {
		return nil
	}
	if !change.Current.StartAt.After(now) {
		return errMovedToPast
	}
	return validateStart("startAt", change.Current.StartAt, now)
}

// CancelSession cancels a scheduled session. Cancelling it again does nothing.
func (s *Service) CancelSession(ctx context.Context, sessionID uuid.UUID) error {
	return s.changeSession(ctx, "session.cancel", sessionID, func(tx *gorm.DB, previous Session) (SessionChange, error) {
		if previous.State == StateCancelled {
			return SessionChange{}, audit.ErrUnchanged
		}
		return TransitionSession(tx, sessionID, StateCancelled, s.now())
	})
}

func (s *Service) changeSession(ctx context.Context, action string, sessionID uuid.UUID, apply func(*gorm.DB, Session) (SessionChange, error)) error {
	session, err := GetSession(s.db.WithContext(ctx), sessionID)
	if err != nil {
		return err
	}
	var change SessionChange
	err = s.changeCourse(ctx, action, session.CourseID, func(tx *gorm.DB, entry *audit.Entry) error {
		previous, err := LockSession(tx, sessionID)
		if err != nil {
			return err
		}
		if change, err = apply(tx, previous); err != nil {
			return err
		}
		for _, hook := range s.scheduleChangeHooks {
			if err := hook(tx, change); err != nil {
				return err
			}
		}
		entry.TargetID = sessionID.String()
		entry.Details = audit.Details{"title": change.Current.Title, "previousStartAt": previous.StartAt, "startAt": change.Current.StartAt}
		return nil
	})
	if err == nil && change.Current.ID != uuid.Nil {
		s.NotifySessionChange(ctx, change)
	}
	return err
}
