package account

import (
	"context"
	"crypto/rand"
	"crypto/subtle"
	"encoding/binary"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"golang.org/x/text/width"
	"gorm.io/gorm"

	"ashore/internal/apperror"
	"ashore/internal/auth"
	"ashore/internal/database"
)

const registrationLifetime = 30 * time.Minute

var (
	errRegistrationExpired = apperror.NotFound("registration_expired", "the registration is unknown or expired")
	errConfirmationCode    = apperror.InvalidField("confirmation_code_invalid", "code", "does not match the code in the mail")
)

// registration is an account that waits for its email to be confirmed. Confirming takes both the
// token, which the registering browser holds, and the mailed code. So nobody can prepare an
// account, with a password of their own, for the owner of the address to activate.
type registration struct {
	TokenHash    string `gorm:"primaryKey"`
	Email        string
	PasswordHash string
	DisplayName  string
	Language     string
	ExpiresAt    time.Time
}

// IsMailEnabled reports whether the server can confirm emails and send reset links.
func (s *Service) IsMailEnabled() bool {
	return s.options.Outbox.IsEnabled()
}

// RegisterWithoutMail creates an unconfirmed student, for a server that has no mail. It cannot
// hide that an email is taken, so it limits how often it says so.
func (s *Service) RegisterWithoutMail(ctx context.Context, input NewUser, clientIP string) (User, error) {
	user, err := s.buildStudent(ctx, input, clientIP)
	if err != nil {
		return User{}, err
	}
	network := getNetwork(clientIP)
	if err := s.countAttempt(ctx, takenEmailsByAddress, network); err != nil {
		return User{}, err
	}
	if err := insertUser(s.db(ctx), user); err != nil {
		return User{}, err
	}
	return user, s.uncountAttempt(ctx, takenEmailsByAddress, network)
}

// StartRegistration mails a confirmation code and returns the registration's token. The result is
// the same for an email that has an account; only the mail differs.
func (s *Service) StartRegistration(ctx context.Context, input NewUser, clientIP string) (string, error) {
	user, err := s.buildStudent(ctx, input, clientIP)
	if err != nil {
		return "", err
	}
	token := rand.Text()
	return token, s.sendConfirmation(ctx, token, registration{
		TokenHash:    hashToken(token),
		Email:        user.Email,
		PasswordHash: user.PasswordHash,
		DisplayName:  user.DisplayName,
		Language:     user.Language,
	})
}

// GetRegistrationEmail returns the address that a registration's code was sent to.
func (s *Service) GetRegistrationEmail(ctx context.Context, token string) (string, error) {
	pending, err := s.getRegistration(ctx, token)
	return pending.Email, err
}

// ResendConfirmation mails the same code again and extends the registration.
func (s *Service) ResendConfirmation(ctx context.Context, token, clientIP string) error {
	pending, err := s.getRegistration(ctx, token)
	if err != nil {
		return err
	}
	if err := s.countAttempt(ctx, requestsByAddress, getNetwork(clientIP)); err != nil {
		return err
	}
	return s.sendConfirmation(ctx, token, pending)
}

// ConfirmRegistration creates the student when codeInput is the mailed code.
func (s *Service) ConfirmRegistration(ctx context.Context, token, codeInput string) (User, error) {
	pending, err := s.getRegistration(ctx, token)
	if err != nil {
		return User{}, err
	}
	if err := s.countAttempt(ctx, confirmationsByEmail, pending.Email); err != nil {
		return User{}, err
	}
	code := strings.Join(strings.Fields(width.Fold.String(codeInput)), "")
	if subtle.ConstantTimeCompare([]byte(code), []byte(s.getConfirmationCode(token))) != 1 {
		return User{}, errConfirmationCode
	}

	user := User{
		ID:             uuid.New(),
		AuthSubject:    uuid.NewString(),
		Email:          pending.Email,
		EmailConfirmed: true,
		PasswordHash:   pending.PasswordHash,
		DisplayName:    pending.DisplayName,
		Role:           auth.RoleStudent,
		Language:       pending.Language,
		CreatedAt:      s.options.Now(),
	}
	return user, s.db(ctx).Transaction(func(tx *gorm.DB) error {
		if err := insertVerifiedUser(tx, user); err != nil {
			return err
		}
		return tx.Delete(&registration{}, "email = ?", user.Email).Error
	})
}

func (s *Service) buildStudent(ctx context.Context, input NewUser, clientIP string) (User, error) {
	if err := s.countAttempt(ctx, requestsByAddress, getNetwork(clientIP)); err != nil {
		return User{}, err
	}
	input.Role = auth.RoleStudent
	return buildUser(input, s.options.PasswordCost, s.options.Now())
}

func (s *Service) getRegistration(ctx context.Context, token string) (registration, error) {
	var pending registration
	err := s.db(ctx).Take(&pending, "token_hash = ? AND expires_at > ?", hashToken(token), s.options.Now()).Error
	return pending, database.ReplaceNotFound(err, errRegistrationExpired)
}

// getConfirmationCode derives six digits from the token, so a resent mail has the same code.
func (s *Service) getConfirmationCode(token string) string {
	number := binary.BigEndian.Uint64(computeMAC(s.options.SecretKey, "confirmation-code", token))
	return fmt.Sprintf("%06d", number%1_000_000)
}

func (s *Service) sendConfirmation(ctx context.Context, token string, pending registration) error {
	if err := s.countAttempt(ctx, registrationMailsByEmail, pending.Email); err != nil {
		return err
	}
	pending.ExpiresAt = s.options.Now().Add(registrationLifetime)
	defer s.options.Outbox.TriggerSend()
	return s.db(ctx).Transaction(func(tx *gorm.DB) error {
		owner, hasAccount, err := findUserByEmail(tx, pending.Email)
		if err != nil {
			return err
		}
		if err := tx.Save(&pending).Error; err != nil {
			return err
		}
		if hasAccount {
			return s.options.Outbox.Enqueue(tx, buildAccountExistsMessage(owner, s.options.PublicURL, pending.ExpiresAt))
		}
		return s.options.Outbox.Enqueue(tx, buildConfirmationMessage(pending, s.getConfirmationCode(token)))
	})
}
