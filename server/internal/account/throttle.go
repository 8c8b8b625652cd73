package account

import (
	"context"
	"encoding/hex"
	"time"

	"gorm.io/gorm"

	"ashore/internal/apperror"
)

// rateLimit allows maxAttempts for one subject in a window that starts at the first attempt.
type rateLimit struct {
	name        string
	maxAttempts int
	window      time.Duration
}

const throttleWindow = 15 * time.Minute

// A whole campus can share one IP address, so the limits by address only stop floods.
var (
	// An attempt over signInsByEmailAndAddress is not counted in signInsByEmail, so one address
	// cannot lock an account for the others.
	signInsByEmailAndAddress = rateLimit{name: "sign-in-email-address", maxAttempts: 10, window: throttleWindow}
	signInsByEmail           = rateLimit{name: "sign-in-email", maxAttempts: 50, window: throttleWindow}
	signInsByAddress         = rateLimit{name: "sign-in-address", maxAttempts: 500, window: throttleWindow}
	confirmationsByEmail     = rateLimit{name: "confirmation-email", maxAttempts: 10, window: throttleWindow}
	// The two kinds of mail are counted apart, so that whoever exhausts resetMailsByEmail has sent
	// the owner a valid link.
	registrationMailsByEmail = rateLimit{name: "registration-mail-email", maxAttempts: 3, window: throttleWindow}
	resetMailsByEmail        = rateLimit{name: "reset-mail-email", maxAttempts: 3, window: throttleWindow}
	// requestsByAddress counts registrations and requests for mail. It admits a large class at once.
	requestsByAddress = rateLimit{name: "request-address", maxAttempts: 2000, window: throttleWindow}
	// takenEmailsByAddress bounds what registration without mail reveals.
	takenEmailsByAddress = rateLimit{name: "taken-email-address", maxAttempts: 50, window: throttleWindow}

	errTooManyAttempts = apperror.TooManyRequests("too_many_attempts", "too many attempts; try again in 15 minutes")
)

type authThrottle struct {
	Key          string `gorm:"primaryKey"`
	AttemptCount int
	ExpiresAt    time.Time
}

// countAttempt returns errTooManyAttempts over the limit. It counts before the caller checks a
// credential, so parallel guesses cannot exceed the limit.
func (s *Service) countAttempt(ctx context.Context, limit rateLimit, subject string) error {
	now := s.options.Now()
	var attemptCount int
	err := s.db(ctx).Raw(`
		INSERT INTO auth_throttles AS existing (key, attempt_count, expires_at) VALUES (@key, 1, @expiresAt)
		ON CONFLICT (key) DO UPDATE SET
			attempt_count = CASE WHEN existing.expires_at > @now THEN existing.attempt_count + 1 ELSE 1 END,
			expires_at = CASE WHEN existing.expires_at > @now THEN existing.expires_at ELSE excluded.expires_at END
		RETURNING attempt_count`,
		map[string]any{"key": s.getThrottleKey(limit, subject), "now": now, "expiresAt": now.Add(limit.window)},
	).Scan(&attemptCount).Error
	if err != nil {
		return err
	}
	if attemptCount > limit.maxAttempts {
		return errTooManyAttempts
	}
	return nil
}

// uncountAttempt takes back one attempt that succeeded.
func (s *Service) uncountAttempt(ctx context.Context, limit rateLimit, subject string) error {
	return s.db(ctx).Model(&authThrottle{Key: s.getThrottleKey(limit, subject)}).
		Update("attempt_count", gorm.Expr("attempt_count - 1")).Error
}

func (s *Service) clearAttempts(ctx context.Context, limit rateLimit, subject string) error {
	return s.db(ctx).Delete(&authThrottle{Key: s.getThrottleKey(limit, subject)}).Error
}

func (s *Service) getThrottleKey(limit rateLimit, subject string) string {
	return hex.EncodeToString(computeMAC(s.options.SecretKey, limit.name, subject))
}
