package course

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/account"
	"ashore/internal/auth"
	"ashore/internal/database"
)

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
	if search == nil {
		totalCount, err = countOwners(db, courseID)
	} else {
		err = matches.Count(&totalCount).Error
	}
	if err != nil {
		return nil, 0, err
	}
	err = matches.Select(`entitlements.*, display_name, email, (
			SELECT count(*) FROM session_progress progress
			WHERE progress.user_id = users.id AND progress.course_id = entitlements.course_id AND is_completed
		) AS completed_count`).
		Scopes(page.Apply).Order("granted_at DESC, user_id").Find(&owners).Error
	return owners, totalCount, err
}

func countOwners(db *gorm.DB, courseID uuid.UUID) (ownerCount int64, err error) {
	err = db.Raw("SELECT coalesce(sum(owner_count), 0) FROM owner_counts WHERE course_id = ?", courseID).Scan(&ownerCount).Error
	return ownerCount, err
}
