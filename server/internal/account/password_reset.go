package account

import (
	"context"
	"crypto/rand"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/apperror"
	"ashore/internal/database"
)

const passwordResetLifetime = time.Hour

var errResetLinkExpired = apperror.NotFound("reset_link_expired", "the reset link is unknown, used or expired")

type passwordReset struct {
	TokenHash string `gorm:"primaryKey"`
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// RequestPasswordReset mails a reset link. It succeeds without mail for an unknown email.
func (s *Service) RequestPasswordReset(ctx context.Context, emailInput, clientIP string) error {
	email, err := parseEmail(emailInput)
	if err != nil {
		return err
	}
	if err := s.countAttempt(ctx, requestsByAddress, getNetwork(clientIP)); err != nil {
		return err
	}
	if err := s.countAttempt(ctx, resetMailsByEmail, email); err != nil {
		return err
	}
	defer s.options.Outbox.TriggerSend()
	return s.db(ctx).Transaction(func(tx *gorm.DB) error {
		user, isFound, err := findUserByEmail(tx, email)
		if err != nil || !isFound {
			return err
		}
		token := rand.Text()
		reset := passwordReset{TokenHash: hashToken(token), UserID: user.ID, ExpiresAt: s.options.Now().Add(passwordResetLifetime)}
		if err := tx.Create(&reset).Error; err != nil {
			return err
		}
		return s.options.Outbox.Enqueue(tx, buildPasswordResetMessage(user, s.options.PublicURL, token, reset.ExpiresAt))
	})
}

// GetPasswordResetUser returns the user of a valid reset token and leaves the token valid, since
// mail scanners open links.
func (s *Service) GetPasswordResetUser(ctx context.Context, token string) (User, error) {
	var user User
	err := s.db(ctx).Joins("JOIN password_resets ON user_id = users.id").
		Take(&user, "token_hash = ? AND expires_at > ?", hashToken(token), s.options.Now()).Error
	return user, database.ReplaceNotFound(err, errResetLinkExpired)
}

// ResetPassword consumes a reset token, sets the password and revokes every token of the user.
// Opening the link proves the email, so it is confirmed too.
func (s *Service) ResetPassword(ctx context.Context, token, password, clientIP string) error {
	user, err := s.GetPasswordResetUser(ctx, token)
	if err != nil {
		return err
	}
	passwordHash, err := hashNewPassword(password, s.options.PasswordCost)
	if err != nil {
		return err
	}
	err = s.db(ctx).Transaction(func(tx *gorm.DB) error {
		// This update locks the user, so of two concurrent resets the second finds no token.
		if err := tx.Model(&user).Update("email_confirmed", true).Error; err != nil {
			return err
		}
		result := tx.Delete(&passwordReset{TokenHash: hashToken(token)})
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return errResetLinkExpired
		}
		if err := s.saveSignInNetwork(tx, user.ID, clientIP); err != nil {
			return err
		}
		return replacePassword(tx, user, passwordHash)
	})
	if err != nil {
		return err
	}
	s.notifyRevocation(ctx, Revocation{UserID: user.ID})
	return nil
}

// SetPassword is the operator's reset: it sets the password and revokes every token of the user.
// No Service exists to run the OnRevocation callbacks, so the caller gets the user's id.
func SetPassword(ctx context.Context, db *gorm.DB, emailInput, password string) (userID uuid.UUID, err error) {
	email, err := parseEmail(emailInput)
	if err != nil {
		return uuid.Nil, err
	}
	passwordHash, err := hashNewPassword(password, DefaultPasswordCost)
	if err != nil {
		return uuid.Nil, err
	}
	err = db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, isFound, err := findUserByEmail(tx, email)
		if err != nil {
			return err
		}
		if !isFound {
			return fmt.Errorf("no user has the email %q", email)
		}
		userID = user.ID
		return replacePassword(tx, user, passwordHash)
	})
	return userID, err
}

func hashNewPassword(password string, cost int) (string, error) {
	if err := validatePassword(password); err != nil {
		return "", err
	}
	return hashPassword(password, cost)
}

func replacePassword(tx *gorm.DB, user User, passwordHash string) error {
	if err := tx.Model(&user).Update("password_hash", passwordHash).Error; err != nil {
		return err
	}
	return revokeTokens(tx, user.ID)
}

// revokeTokens ends the sessions, sign-in codes and reset links of a user whose row tx has locked.
func revokeTokens(tx *gorm.DB, userID uuid.UUID) error {
	// Codes go before sessions: deleting a code waits for its exchange, whose session is then seen.
	for _, model := range []any{&passwordReset{}, &authCode{}, &authSession{}} {
		if err := tx.Delete(model, "user_id = ?", userID).Error; err != nil {
			return err
		}
	}
	return nil
}
