package course

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/auth"
)

// Teacher is a teacher as students see them.
type Teacher struct {
	ID          uuid.UUID `json:"id"`
	DisplayName string    `json:"displayName"`
}

// Summary is a course as one user sees it. Its counts leave out cancelled sessions.
type Summary struct {
	Course
	Access
	Category       string
	Teachers       []Teacher `gorm:"serializer:json"`
	IsLive         bool
	SessionCount   int
	ReplayCount    int
	CompletedCount int
	TotalMinutes   int
	FirstStartAt   *time.Time
	NextStartAt    *time.Time
	// OwnerCount is loaded for staff only.
	OwnerCount *int
}

// SessionSummary is a session with its course's details and one user's progress.
type SessionSummary struct {
	Session
	CourseTitle     string
	SubjectCode     string
	PositionSeconds *int
	PositionAt      *time.Time
	IsCompleted     bool
}

// Detail is a course with its syllabus and materials.
type Detail struct {
	Summary   Summary
	Sessions  []SessionSummary
	Materials []Material
}

// ListCourses returns the published courses, and unpublished ones that user owns or teaches.
func (s *Service) ListCourses(ctx context.Context, user auth.User) ([]Summary, error) {
	var summaries []Summary
	err := s.selectSummaries(s.db.WithContext(ctx), user).Find(&summaries).Error
	return summaries, err
}

// GetDetail returns a course that ListCourses lists.
func (s *Service) GetDetail(ctx context.Context, user auth.User, courseID uuid.UUID) (detail Detail, err error) {
	db := s.db.WithContext(ctx)
	if detail.Summary, err = takeRow[Summary](s.selectSummaries(db, user).Where("id = ?", courseID), ErrCourseNotFound); err != nil {
		return Detail{}, err
	}
	if err := selectSessions(db, user.ID).Where("sessions.course_id = ?", courseID).Find(&detail.Sessions).Error; err != nil {
		return Detail{}, err
	}
	err = db.Where("course_id = ?", courseID).Order("created_at, title").Find(&detail.Materials).Error
	return detail, err
}

// GetSessionSummary returns a session of a course that ListCourses lists.
func (s *Service) GetSessionSummary(ctx context.Context, user auth.User, sessionID uuid.UUID) (SessionSummary, error) {
	db := s.db.WithContext(ctx)
	query := selectSessions(db, user.ID).Where("sessions.id = ?", sessionID).
		Where("courses.published OR courses.id IN (?) OR courses.id IN (?)", SelectOwnedCourseIDs(db, user.ID), SelectTaughtCourseIDs(db, user))
	return takeRow[SessionSummary](query, ErrSessionNotFound)
}

// ListOwnedSessions returns the sessions of the courses that user owns or teaches, in start order.
// Cancelled sessions are included.
func ListOwnedSessions(db *gorm.DB, user auth.User) ([]SessionSummary, error) {
	var sessions []SessionSummary
	err := selectSessions(db, user.ID).
		Where("sessions.course_id IN (? UNION ?)", SelectOwnedCourseIDs(db, user.ID), SelectTaughtCourseIDs(db, user)).
		Find(&sessions).Error
	return sessions, err
}

func (s *Service) selectSummaries(db *gorm.DB, user auth.User) *gorm.DB {
	summaries := db.Raw(`
		SELECT courses.*, subjects.category, totals.*,
			courses.id IN (?) AS is_owned,
			courses.id IN (?) AS is_teaching,
			(SELECT coalesce(jsonb_agg(jsonb_build_object('id', users.id, 'displayName', display_name) ORDER BY course_teachers.position), '[]')
				FROM course_teachers JOIN users ON users.id = user_id WHERE course_id = courses.id) AS teachers,
			(SELECT count(*) FROM session_progress WHERE user_id = ? AND course_id = courses.id AND is_completed) AS completed_count
		FROM courses
		JOIN subjects ON subjects.code = courses.subject_code,
		LATERAL (
			SELECT count(*) AS session_count,
				count(*) FILTER (WHERE state = 'replay_ready') AS replay_count,
				count(*) FILTER (WHERE state = 'live') > 0 AS is_live,
				coalesce(sum(duration_min), 0) AS total_minutes,
				min(start_at) AS first_start_at,
				min(start_at) FILTER (WHERE state = 'scheduled' AND start_at > ?) AS next_start_at
			FROM sessions WHERE course_id = courses.id AND state <> 'cancelled'
		) totals`,
		SelectOwnedCourseIDs(db, user.ID), SelectTaughtCourseIDs(db, user), user.ID, s.now())
	return db.Table("(?) AS summaries", summaries).Where("published OR is_owned OR is_teaching").Order("created_at, title, id")
}

func selectSessions(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Table("sessions").
		Select(`sessions.*, courses.title AS course_title, courses.subject_code, progress.seconds AS position_seconds,
			progress.at AS position_at, coalesce(progress.is_completed, false) AS is_completed`).
		Joins("JOIN courses ON courses.id = sessions.course_id").
		Joins("LEFT JOIN session_progress progress ON progress.session_id = sessions.id AND progress.user_id = ?", userID).
		Order("sessions.start_at, sessions.id")
}
