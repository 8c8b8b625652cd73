package account

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/audit"
	"ashore/internal/database"
	"ashore/internal/mail"
)

// CleanupJob names the job that calls DeleteExpiredRows.
const CleanupJob = "delete-expired-auth-rows"

// Options holds the dependencies and settings of a Service.
type Options struct {
	DB     *gorm.DB
	Now    func() time.Time
	Outbox *mail.Outbox
	// ConsoleURL is empty when this server does not serve the console.
	ConsoleURL   string
	PublicURL    string
	SecretKey    string
	PasswordCost int
}

// Service implements the use cases of accounts.
type Service struct {
	options             Options
	revocationCallbacks []func(context.Context, Revocation)
}

// NewService returns a Service.
func NewService(options Options) *Service {
	return &Service{options: options}
}

func (s *Service) db(ctx context.Context) *gorm.DB {
	return s.options.DB.WithContext(ctx)
}

// GetUser returns the user with userID.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (User, error) {
	var user User
	err := s.db(ctx).Take(&user, "id = ?", userID).Error
	return user, database.ReplaceNotFound(err, errAccountDeleted)
}

// UpdateUser changes the fields that are not nil.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, displayName, language *string) (User, error) {
	changes := map[string]any{}
	if displayName != nil {
		name, err := parseDisplayName(*displayName)
		if err != nil {
			return User{}, err
		}
		changes["display_name"] = name
	}
	if language != nil {
		changes["language"] = *language
	}
	if err := s.db(ctx).Model(&User{}).Where("id = ?", userID).Updates(changes).Error; err != nil {
		return User{}, err
	}
	return s.GetUser(ctx, userID)
}

// DeleteUser erases the user and every row that the user owns. It refuses the only active admin.
func (s *Service) DeleteUser(ctx context.Context, userID uuid.UUID) error {
	err := s.db(ctx).Transaction(func(tx *gorm.DB) error {
		isOnlyAdmin, err := lockAdmins(tx, userID)
		if err != nil {
			return err
		}
		if isOnlyAdmin {
			return errLastAdmin
		}
		user, err := lockUser(tx, userID)
		if err != nil {
			return err
		}
		// These rows name the user without a foreign key, so the deletion does not cascade to them.
		if err := audit.AnonymizeUser(tx, user.ID, user.Email); err != nil {
			return err
		}
		for _, model := range []any{&registration{}, &Invitation{}} {
			if err := tx.Delete(model, "email = ?", user.Email).Error; err != nil {
				return err
			}
		}
		return tx.Delete(&user).Error
	})
	if err != nil {
		return err
	}
	s.notifyRevocation(ctx, Revocation{UserID: userID})
	return nil
}

// DeleteExpiredRows deletes the sessions, codes, links and counters that can no longer be used.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	for _, model := range []any{&authSession{}, &authCode{}, &passwordReset{}, &registration{}, &Invitation{}, &authThrottle{}, &signInNetwork{}} {
		if err := s.db(ctx).Delete(model, "expires_at <= ?", s.options.Now()).Error; err != nil {
			return err
		}
	}
	return nil
}
