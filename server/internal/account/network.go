package account

import (
	"context"
	"encoding/hex"
	"net/netip"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const signInNetworkLifetime = 90 * 24 * time.Hour

// signInNetwork is a network from which a user has signed in or reset their password. Wrong
// guesses from other networks do not block sign-in from it.
type signInNetwork struct {
	UserID      uuid.UUID `gorm:"primaryKey"`
	NetworkHash string    `gorm:"primaryKey"`
	ExpiresAt   time.Time
}

func (s *Service) saveSignInNetwork(tx *gorm.DB, userID uuid.UUID, clientIP string) error {
	network := signInNetwork{UserID: userID, NetworkHash: s.hashNetwork(userID, clientIP), ExpiresAt: s.options.Now().Add(signInNetworkLifetime)}
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&network).Error
}

func (s *Service) isSignInNetwork(ctx context.Context, userID uuid.UUID, clientIP string) (bool, error) {
	var matchCount int64
	err := s.db(ctx).Model(&signInNetwork{}).
		Where("user_id = ? AND network_hash = ? AND expires_at > ?", userID, s.hashNetwork(userID, clientIP), s.options.Now()).
		Count(&matchCount).Error
	return matchCount > 0, err
}

// hashNetwork includes userID, so that the table does not show which users share a network.
func (s *Service) hashNetwork(userID uuid.UUID, clientIP string) string {
	return hex.EncodeToString(computeMAC(s.options.SecretKey, "sign-in-network", userID.String()+" "+getNetwork(clientIP)))
}

// getNetwork reduces an IPv6 address to its /64, all of which one subscriber controls.
func getNetwork(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, 64).Masked().String()
}
