package course

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/apperror"
	"ashore/internal/auth"
)

// The refusals that other packages share.
var (
	ErrCourseNotFound  = apperror.NotFound("course_not_found", "no course has this id")
	ErrSessionNotFound = apperror.NotFound("session_not_found", "no session has this id")
	ErrNotOwned        = apperror.Forbidden("course_not_owned", "the user does not own this course")
	ErrNotTeaching     = apperror.Forbidden("course_not_taught", "the user does not teach this course")
)

// Access is a user's relation to a course.
type Access struct {
	IsOwned bool
	// IsTeaching is true for the course's teachers and for every admin.
	IsTeaching bool
}

// SelectOwnedCourseIDs returns a subquery of the ids of the courses that a user owns.
func SelectOwnedCourseIDs(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Raw("SELECT course_id FROM entitlements WHERE user_id = ? AND active", userID)
}

// SelectTaughtCourseIDs returns a subquery of the ids of the courses that user may manage: all for
// an admin, their own for a teacher, and none for anyone else.
func SelectTaughtCourseIDs(db *gorm.DB, user auth.User) *gorm.DB {
	if user.Role == auth.RoleAdmin {
		return db.Raw("SELECT id FROM courses")
	}
	return db.Raw("SELECT course_id FROM course_teachers WHERE user_id = ? AND ?", user.ID, user.Role == auth.RoleTeacher)
}

// GetAccess returns user's relation to a course, or ErrCourseNotFound.
func GetAccess(db *gorm.DB, user auth.User, courseID uuid.UUID) (Access, error) {
	query := db.Table("courses").Where("id = ?", courseID).
		Select("id IN (?) AS is_owned, id IN (?) AS is_teaching", SelectOwnedCourseIDs(db, user.ID), SelectTaughtCourseIDs(db, user))
	return takeRow[Access](query, ErrCourseNotFound)
}

// RequireAccess returns ErrNotOwned unless user owns or teaches the course.
func RequireAccess(db *gorm.DB, user auth.User, courseID uuid.UUID) (Access, error) {
	access, err := GetAccess(db, user, courseID)
	if err == nil && !access.IsOwned && !access.IsTeaching {
		return access, ErrNotOwned
	}
	return access, err
}

// RequireTeaching returns ErrNotTeaching unless user teaches the course or is an admin.
func RequireTeaching(db *gorm.DB, user auth.User, courseID uuid.UUID) error {
	access, err := GetAccess(db, user, courseID)
	if err == nil && !access.IsTeaching {
		return ErrNotTeaching
	}
	return err
}

// GetSession returns a session without an access check, or ErrSessionNotFound.
func GetSession(db *gorm.DB, sessionID uuid.UUID) (Session, error) {
	return takeRow[Session](db.Where("id = ?", sessionID), ErrSessionNotFound)
}

// GetAccessibleSession returns a session of a course that user owns or teaches.
func GetAccessibleSession(db *gorm.DB, user auth.User, sessionID uuid.UUID) (Session, Access, error) {
	session, err := GetSession(db, sessionID)
	if err != nil {
		return Session{}, Access{}, err
	}
	access, err := RequireAccess(db, user, session.CourseID)
	return session, access, err
}

// GetTaughtSession returns a session of a course that user teaches.
func GetTaughtSession(db *gorm.DB, user auth.User, sessionID uuid.UUID) (Session, error) {
	session, err := GetSession(db, sessionID)
	if err != nil {
		return Session{}, err
	}
	return session, RequireTeaching(db, user, session.CourseID)
}
