package course

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/account"
	"ashore/internal/apperror"
	"ashore/internal/audit"
)

var (
	errNotFree        = apperror.Forbidden("course_not_free", "the course has a price")
	errRemovedByStaff = apperror.Forbidden("course_access_revoked", "staff removed the user from this course")
	errUnknownEmail   = apperror.InvalidField("email_unknown", "email", "belongs to no account")
)

// EntitlementChange is the result of GrantEntitlement or RevokeEntitlement.
type EntitlementChange struct {
	UserID   uuid.UUID
	CourseID uuid.UUID
	IsActive bool
	// IsChanged is false when the entitlement already had this state.
	IsChanged bool
}

// GrantEntitlement makes a user an owner. An active entitlement keeps its source and date.
// After tx commits, pass the result to Service.NotifyEntitlementChange.
func GrantEntitlement(tx *gorm.DB, userID, courseID uuid.UUID, source Source, now time.Time) (EntitlementChange, error) {
	result := tx.Exec(`
		INSERT INTO entitlements (user_id, course_id, source, granted_at, active) VALUES (?, ?, ?, ?, true)
		ON CONFLICT (user_id, course_id) DO UPDATE SET source = excluded.source, granted_at = excluded.granted_at, active = true
		WHERE NOT entitlements.active`,
		userID, courseID, source, now)
	return EntitlementChange{UserID: userID, CourseID: courseID, IsActive: true, IsChanged: result.RowsAffected > 0}, result.Error
}

// RevokeEntitlement ends a user's ownership, whatever its source. After tx commits, pass the result
// to Service.NotifyEntitlementChange.
func RevokeEntitlement(tx *gorm.DB, userID, courseID uuid.UUID) (EntitlementChange, error) {
	result := tx.Exec("UPDATE entitlements SET active = false WHERE user_id = ? AND course_id = ? AND active", userID, courseID)
	return EntitlementChange{UserID: userID, CourseID: courseID, IsChanged: result.RowsAffected > 0}, result.Error
}

// JoinCourse grants a published free course, unless staff have removed the user from it.
func (s *Service) JoinCourse(ctx context.Context, userID, courseID uuid.UUID) error {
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
	change, err := GrantEntitlement(db, userID, courseID, SourceFree, s.now())
	if err != nil {
		return err
	}
	s.NotifyEntitlementChange(ctx, change)
	return nil
}

// GrantByEmail gives a course to the account with this email.
func (s *Service) GrantByEmail(ctx context.Context, courseID uuid.UUID, email string) error {
	return s.changeEntitlement(ctx, "course.grant", courseID, func(tx *gorm.DB) (EntitlementChange, error) {
		user, err := takeRow[account.User](tx.Where("email = ?", account.NormalizeEmail(email)), errUnknownEmail)
		if err != nil {
			return EntitlementChange{}, err
		}
		return GrantEntitlement(tx, user.ID, courseID, SourceStaff, s.now())
	})
}

// RevokeByStaff ends a user's ownership and runs the OnStaffRevocation hooks.
func (s *Service) RevokeByStaff(ctx context.Context, courseID, userID uuid.UUID) error {
	return s.changeEntitlement(ctx, "course.revoke", courseID, func(tx *gorm.DB) (EntitlementChange, error) {
		change, err := RevokeEntitlement(tx, userID, courseID)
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
			return audit.ErrUnchanged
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
