package account

import (
	"context"
	"errors"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ashore/internal/apperror"
	"ashore/internal/audit"
	"ashore/internal/auth"
	"ashore/internal/database"
)

var (
	errUserNotFound = apperror.NotFound("user_not_found", "no user has this id")
	errLastAdmin    = apperror.Conflict("last_admin", "the only active admin cannot be demoted, suspended or deleted")
)

// UserFilter selects users. A nil field selects all.
type UserFilter struct {
	Search      *string
	Role        *auth.Role
	IsSuspended *bool
}

// Apply limits a query that includes users to the matching rows.
func (f UserFilter) Apply(query *gorm.DB) *gorm.DB {
	if f.Search != nil {
		term := strings.ToLower(strings.TrimSpace(*f.Search))
		query = query.Where("strpos(email, ?) > 0 OR strpos(lower(display_name), ?) > 0", NormalizeEmail(term), term)
	}
	if f.Role != nil {
		query = query.Where("role = ?", *f.Role)
	}
	switch {
	case f.IsSuspended == nil:
		return query
	case *f.IsSuspended:
		return query.Where("suspended_at IS NOT NULL")
	default:
		return query.Where("suspended_at IS NULL")
	}
}

// CountUsers returns the number of users that match filter. Only a search reads the users.
func CountUsers(db *gorm.DB, filter UserFilter) (userCount int64, err error) {
	if filter.Search != nil {
		err = db.Model(&User{}).Scopes(filter.Apply).Count(&userCount).Error
		return userCount, err
	}
	err = db.Table("user_counts").Select("coalesce(sum(user_count), 0)").
		Where("role = coalesce(?, role) AND is_suspended = coalesce(?, is_suspended)", filter.Role, filter.IsSuspended).
		Scan(&userCount).Error
	return userCount, err
}

// ListUsers returns one page of the matching users, newest first, and the count of all matches.
func (s *Service) ListUsers(ctx context.Context, filter UserFilter, page database.Page) (users []User, totalCount int64, err error) {
	if totalCount, err = CountUsers(s.db(ctx), filter); err != nil {
		return nil, 0, err
	}
	err = s.db(ctx).Scopes(filter.Apply, page.Apply).Order("created_at DESC, id").Find(&users).Error
	return users, totalCount, err
}

// SetRole changes a role and revokes the user's tokens, whose lifetime depends on the role.
func (s *Service) SetRole(ctx context.Context, userID uuid.UUID, role auth.Role) error {
	return s.changeAccess(ctx, "user.set_role", userID, func(tx *gorm.DB, user User, entry *audit.Entry) error {
		if user.Role == role {
			return audit.ErrUnchanged
		}
		entry.Details = audit.Details{"previousRole": user.Role, "role": role}
		return tx.Model(&user).Update("role", role).Error
	})
}

// SuspendUser revokes the user's tokens and refuses new ones until ReinstateUser.
func (s *Service) SuspendUser(ctx context.Context, userID uuid.UUID) error {
	return s.changeAccess(ctx, "user.suspend", userID, func(tx *gorm.DB, user User, _ *audit.Entry) error {
		if user.SuspendedAt != nil {
			return audit.ErrUnchanged
		}
		return tx.Model(&user).Update("suspended_at", s.options.Now()).Error
	})
}

// ReinstateUser lets a suspended user sign in again.
func (s *Service) ReinstateUser(ctx context.Context, userID uuid.UUID) error {
	return s.changeAccess(ctx, "user.reinstate", userID, func(tx *gorm.DB, user User, _ *audit.Entry) error {
		if user.SuspendedAt == nil {
			return audit.ErrUnchanged
		}
		return tx.Model(&user).Update("suspended_at", nil).Error
	})
}

// changeAccess runs change on the locked user and audits it. It then revokes the user's tokens and
// the invitations that the user sent.
func (s *Service) changeAccess(ctx context.Context, action string, userID uuid.UUID, change func(*gorm.DB, User, *audit.Entry) error) error {
	err := audit.RunChange(ctx, s.options.DB, action, s.options.Now(), func(tx *gorm.DB, entry *audit.Entry) error {
		entry.TargetID = userID.String()
		isOnlyAdmin, err := lockAdmins(tx, userID)
		if err != nil {
			return err
		}
		user, err := lockUser(tx, userID)
		if err != nil {
			return err
		}
		if err := change(tx, user, entry); err != nil {
			return err
		}
		// Any change to an active admin's role or suspension ends that admin's access.
		if isOnlyAdmin {
			return errLastAdmin
		}
		if err := tx.Delete(&Invitation{}, "invited_by = ?", userID).Error; err != nil {
			return err
		}
		return revokeTokens(tx, userID)
	})
	if errors.Is(err, audit.ErrUnchanged) {
		return nil
	}
	if err == nil {
		s.notifyRevocation(ctx, Revocation{UserID: userID})
	}
	return err
}

// lockAdmins locks the active admins, so that two of them cannot remove each other at once, and
// reports whether userID is the only one.
func lockAdmins(tx *gorm.DB, userID uuid.UUID) (isOnlyAdmin bool, err error) {
	var adminIDs []uuid.UUID
	err = tx.Model(&User{}).Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
		Where("role = ? AND suspended_at IS NULL", auth.RoleAdmin).Order("id").Pluck("id", &adminIDs).Error
	return slices.Equal(adminIDs, []uuid.UUID{userID}), err
}

func lockUser(tx *gorm.DB, userID uuid.UUID) (User, error) {
	var user User
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&user, "id = ?", userID).Error
	return user, database.ReplaceNotFound(err, errUserNotFound)
}
