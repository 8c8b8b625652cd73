package course

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/auth"
	"ashore/internal/database"
	"ashore/internal/media"
)

// HolderAccess is the relation between a token's user and a course.
type HolderAccess struct {
	Access
	// IsSignedIn is false once the token has expired or been revoked.
	IsSignedIn bool
}

// ListHolderAccess is GetAccess for many tokens with one query, in the order of holders.
func ListHolderAccess(db *gorm.DB, holders []media.Holder, now time.Time) ([]HolderAccess, error) {
	authSessionIDs := database.Column(holders, func(holder media.Holder) uuid.UUID { return holder.AuthSessionID })
	courseIDs := database.Column(holders, func(holder media.Holder) uuid.UUID { return holder.CourseID })
	var accesses []HolderAccess
	err := db.Raw(`
		SELECT users.id IS NOT NULL AS is_signed_in,
			coalesce(entitlements.active, false) AS is_owned,
			coalesce(users.role = ? OR (users.role = ? AND teachers.user_id IS NOT NULL), false) AS is_teaching
		FROM unnest(?::uuid[], ?::uuid[]) WITH ORDINALITY AS holders (auth_session_id, course_id, position)
		LEFT JOIN auth_sessions ON auth_sessions.id = holders.auth_session_id AND auth_sessions.expires_at > ?
		LEFT JOIN users ON users.id = auth_sessions.user_id
		LEFT JOIN entitlements ON entitlements.user_id = users.id AND entitlements.course_id = holders.course_id
		LEFT JOIN course_teachers teachers ON teachers.user_id = users.id AND teachers.course_id = holders.course_id
		ORDER BY holders.position`,
		auth.RoleAdmin, auth.RoleTeacher, authSessionIDs, courseIDs, now).Scan(&accesses).Error
	return accesses, err
}

// NewLinkAccessCheck returns the check behind signed links: the holder's token is still valid,
// and its user still owns or teaches the course.
func NewLinkAccessCheck(db *gorm.DB, now func() time.Time) media.AccessCheck {
	return func(ctx context.Context, holder media.Holder) (bool, error) {
		accesses, err := ListHolderAccess(db.WithContext(ctx), []media.Holder{holder}, now())
		if err != nil {
			return false, err
		}
		return accesses[0].IsOwned || accesses[0].IsTeaching, nil
	}
}
