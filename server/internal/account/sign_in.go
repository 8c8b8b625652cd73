package account

import (
	"context"
	"crypto/rand"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ashore/internal/apperror"
)

const authCodeLifetime = 5 * time.Minute

var (
	errInvalidCredentials = apperror.Unauthenticated("invalid_credentials", "the email or password is incorrect")
	errAccountSuspended   = apperror.Forbidden("account_suspended", "an admin has suspended the account")
	errSignInBlocked      = apperror.TooManyRequests("sign_in_blocked", "too many wrong passwords for this email; try again in 15 minutes")
	errPasswordMissing    = apperror.InvalidField("password_missing", "password", "is required")
	errInvalidCode        = apperror.InvalidField("invalid_code", "code", "is unknown, used or expired, or codeVerifier does not match")
)

type authCode struct {
	TokenHash     string `gorm:"primaryKey"`
	UserID        uuid.UUID
	CodeChallenge string
	ExpiresAt     time.Time
}

// CheckCredentials returns the user with this email and password. An unknown email gets the same
// answers and limits as a wrong password.
func (s *Service) CheckCredentials(ctx context.Context, emailInput, password, clientIP string) (User, error) {
	email, err := parseEmail(emailInput)
	if password == "" {
		err = errors.Join(err, errPasswordMissing)
	}
	if err != nil {
		return User{}, err
	}
	network := getNetwork(clientIP)
	if err := s.countAttempt(ctx, signInsByAddress, network); err != nil {
		return User{}, err
	}
	user, _, err := findUserByEmail(s.db(ctx), email)
	if err != nil {
		return User{}, err
	}
	// The keys include the password hash, so a new password starts every counter again.
	accountKey := email + " " + user.PasswordHash
	accountAndNetworkKey := accountKey + " " + network
	if err := s.countAttempt(ctx, signInsByEmailAndAddress, accountAndNetworkKey); err != nil {
		return User{}, err
	}
	if err := s.checkPassword(ctx, user, password, accountKey, clientIP); err != nil {
		return User{}, err
	}
	if user.SuspendedAt != nil {
		return User{}, errAccountSuspended
	}
	return user, errors.Join(
		s.uncountAttempt(ctx, signInsByAddress, network),
		s.uncountAttempt(ctx, signInsByEmail, accountKey),
		s.clearAttempts(ctx, signInsByEmailAndAddress, accountAndNetworkKey),
	)
}

// checkPassword applies signInsByEmail. Over that limit it accepts only the right password from one
// of the user's sign-in networks, and every other attempt gets the same answer after the same work.
func (s *Service) checkPassword(ctx context.Context, user User, password, accountKey, clientIP string) error {
	err := s.countAttempt(ctx, signInsByEmail, accountKey)
	isOverLimit := errors.Is(err, errTooManyAttempts)
	if err != nil && !isOverLimit {
		return err
	}
	isMatch := matchesPassword(user.PasswordHash, password, s.options.PasswordCost)
	if !isOverLimit {
		if !isMatch {
			return errInvalidCredentials
		}
		return nil
	}
	isKnownNetwork, err := s.isSignInNetwork(ctx, user.ID, clientIP)
	if err != nil {
		return err
	}
	if !isMatch || !isKnownNetwork {
		return errSignInBlocked
	}
	return nil
}

// IssueCode returns a one-time code that the holder of codeChallenge's verifier can exchange for
// a token. It refuses when user has been suspended or given a new password since it was read.
func (s *Service) IssueCode(ctx context.Context, user User, codeChallenge, clientIP string) (string, error) {
	code := rand.Text()
	return code, s.db(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Exec(`
			INSERT INTO auth_codes (token_hash, user_id, code_challenge, expires_at)
			SELECT ?, id, ?, ? FROM users WHERE id = ? AND password_hash = ? AND suspended_at IS NULL FOR SHARE`,
			hashToken(code), codeChallenge, s.options.Now().Add(authCodeLifetime), user.ID, user.PasswordHash)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return errInvalidCredentials
		}
		return s.saveSignInNetwork(tx, user.ID, clientIP)
	})
}

// ExchangeCode consumes a one-time code and returns a token and its user.
func (s *Service) ExchangeCode(ctx context.Context, code, codeVerifier string) (token string, user User, err error) {
	err = s.db(ctx).Transaction(func(tx *gorm.DB) error {
		var consumed authCode
		result := tx.Clauses(clause.Returning{}).Delete(&consumed,
			"token_hash = ? AND code_challenge = ? AND expires_at > ?", hashToken(code), hashToken(codeVerifier), s.options.Now())
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return errInvalidCode
		}
		if err := tx.Take(&user, "id = ?", consumed.UserID).Error; err != nil {
			return err
		}
		token, err = s.createSession(tx, user)
		return err
	})
	return token, user, err
}
