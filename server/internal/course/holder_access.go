package course

import (
	"context"
	"encoding/json"
	"time"

	"gorm.io/gorm"

	"ashore/internal/auth"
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
	pairs := make([][2]string, len(holders))
	for index, holder := range holders {
		pairs[index] = [2]string{holder.AuthSessionID.String(), holder.CourseID.String()}
	}
	encodedPairs, err := json.Marshal(pairs)
	if err != nil {
		return nil, err
	}
	var accesses []HolderAccess
	err = db.Raw(`
		SELECT users.id IS NOT NULL AS is_signed_in,
			coalesce(entitlements.active, false) AS is_owned,
			coalesce(users.role = ? OR (users.role = ? AND teachers.user_id IS NOT NULL), false) AS is_teaching
		FROM jsonb_array_elements(?::jsonb) WITH ORDINALITY AS holders (pair, position)
		LEFT JOIN auth_sessions ON auth_sessions.id = (pair->>0)::uuid AND auth_sessions.expires_at > ?
		LEFT JOIN users ON users.id = auth_sessions.user_id
		LEFT JOIN entitlements ON entitlements.user_id = users.id AND entitlements.course_id = (pair->>1)::uuid
		LEFT JOIN course_teachers teachers ON teachers.user_id = users.id AND teachers.course_id = (pair->>1)::uuid
		ORDER BY holders.position`,
		auth.RoleAdmin, auth.RoleTeacher, string(encodedPairs), now).Scan(&accesses).Error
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
