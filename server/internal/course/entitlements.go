package course

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/google/uuid"
	"golang.org/x/text/width"
	"gorm.io/gorm"

	"ashore/internal/account"
	"ashore/internal/apperror"
	"ashore/internal/audit"
	"ashore/internal/auth"
	"ashore/internal/database"
)

var (
	errNotFree        = apperror.Forbidden("course_not_free", "the course has a price")
	errRemovedByStaff = apperror.Forbidden("course_access_revoked", "staff removed the user from this course")
	errUnknownEmail   = apperror.InvalidField("email_unknown", "email", "belongs to no account")
	// errUnchanged rolls back a change that would do nothing, so that it is not audited.
	errUnchanged = errors.New("the row already has the requested value")
)

// EntitlementChange is the result of Grant or Revoke.
type EntitlementChange struct {
	UserID   uuid.UUID
	CourseID uuid.UUID
	IsActive bool
	// IsChanged is false when the entitlement already had this state.
	IsChanged bool
}

// Grant makes a user an owner. An active entitlement keeps its source and date. After tx commits,
// pass the result to Service.NotifyEntitlementChange.
func Grant(tx *gorm.DB, userID, courseID uuid.UUID, source Source, now time.Time) (EntitlementChange, error) {
	result := tx.Exec(`
		INSERT INTO entitlements (user_id, course_id, source, granted_at, active) VALUES (?, ?, ?, ?, true)
		ON CONFLICT (user_id, course_id) DO UPDATE SET source = excluded.source, granted_at = excluded.granted_at, active = true
		WHERE NOT entitlements.active`,
		userID, courseID, source, now)
	return EntitlementChange{UserID: userID, CourseID: courseID, IsActive: true, IsChanged: result.RowsAffected > 0}, result.Error
}

// Revoke ends a user's ownership, whatever its source. After tx commits, pass the result to
// Service.NotifyEntitlementChange.
func Revoke(tx *gorm.DB, userID, courseID uuid.UUID) (EntitlementChange, error) {
	result := tx.Exec("UPDATE entitlements SET active = false WHERE user_id = ? AND course_id = ? AND active", userID, courseID)
	return EntitlementChange{UserID: userID, CourseID: courseID, IsChanged: result.RowsAffected > 0}, result.Error
}

// Join grants a published free course, unless staff have removed the user from it.
func (s *Service) Join(ctx context.Context, userID, courseID uuid.UUID) error {
	db := s.db.WithContext(ctx)
	course, err := takeRow[Course](db.Where("id = ? AND published", courseID), ErrCourseNotFound)
	if err != nil {
		return err
	}
	if course.ProductID != nil {
		return errNotFree
	}
	var revokedCount int64
	err = db.Model(&Entitlement{}).Where("user_id = ? AND course_id = ? AND source <> ? AND NOT active", userID, courseID, SourceStore).
		Count(&revokedCount).Error
	if err != nil {
		return err
	}
	if revokedCount > 0 {
		return errRemovedByStaff
	}
	change, err := Grant(db, userID, courseID, SourceFree, s.now())
	if err != nil {
		return err
	}
	s.NotifyEntitlementChange(ctx, change)
	return nil
}

// GrantByEmail gives a course to the account with this email.
func (s *Service) GrantByEmail(ctx context.Context, courseID uuid.UUID, email string) error {
	return s.changeEntitlement(ctx, "course.grant", courseID, func(tx *gorm.DB) (EntitlementChange, error) {
		normalizedEmail := strings.ToLower(strings.TrimSpace(width.Fold.String(email)))
		user, err := takeRow[account.User](tx.Where("email = ?", normalizedEmail), errUnknownEmail)
		if err != nil {
			return EntitlementChange{}, err
		}
		return Grant(tx, user.ID, courseID, SourceStaff, s.now())
	})
}

// RevokeByStaff ends a user's ownership and runs the OnStaffRevocation hooks.
func (s *Service) RevokeByStaff(ctx context.Context, courseID, userID uuid.UUID) error {
	return s.changeEntitlement(ctx, "course.revoke", courseID, func(tx *gorm.DB) (EntitlementChange, error) {
		change, err := Revoke(tx, userID, courseID)
		if err != nil {
			return change, err
		}
		for _, hook := range s.staffRevocationHooks {
			if err := hook(tx, change); err != nil {
				return change, err
			}
		}
		return change, nil
	})
}

func (s *Service) changeEntitlement(ctx context.Context, action string, courseID uuid.UUID, apply func(*gorm.DB) (EntitlementChange, error)) error {
	var change EntitlementChange
	err := s.changeCourse(ctx, action, courseID, func(tx *gorm.DB, entry *audit.Entry) (err error) {
		if change, err = apply(tx); err != nil {
			return err
		}
		if !change.IsChanged {
			return errUnchanged
		}
		entry.Details = audit.Details{"userId": change.UserID}
		return nil
	})
	if err != nil {
		return err
	}
	s.NotifyEntitlementChange(ctx, change)
	return nil
}

// Owner is a row of a course's roster.
type Owner struct {
	Entitlement
	DisplayName    string
	Email          string
	CompletedCount int
}

// ListRoster returns one page of the owners that match search, newest first, and the count of all matches.
func (s *Service) ListRoster(ctx context.Context, courseID uuid.UUID, search *string, page database.Page) (owners []Owner, totalCount int64, err error) {
	db := s.db.WithContext(ctx)
	if err := RequireTeaching(db, auth.CurrentUser(ctx), courseID); err != nil {
		return nil, 0, err
	}
	matches := db.Table("entitlements").Joins("JOIN users ON users.id = user_id").Where("course_id = ? AND active", courseID).
		Scopes(account.UserFilter{Search: search}.Apply).Session(&gorm.Session{})
	if err := matches.Count(&totalCount).Error; err != nil {
		return nil, 0, err
	}
	err = matches.Select(`entitlements.*, display_name, email, (
			SELECT count(*) FROM session_progress progress
			WHERE progress.user_id = users.id AND progress.course_id = entitlements.course_id AND is_completed
		) AS completed_count`).
		Scopes(page.Apply).Order("granted_at DESC, user_id").Find(&owners).Error
	return owners, totalCount, err
}
