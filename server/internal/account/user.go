// Package account holds users, their credentials and their tokens.
package account

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/apperror"
	"ashore/internal/auth"
)

// The languages of pages and mail.
const (
	LanguageEnglish = "en"
	LanguageChinese = "zh"
)

var errEmailTaken = apperror.InvalidField("email_taken", "email", "belongs to an existing account")

// User is a row of users. Deleting it cascades to everything that the user owns.
type User struct {
	ID             uuid.UUID
	AuthSubject    string
	Email          string
	EmailConfirmed bool
	PasswordHash   string
	DisplayName    string
	Role           auth.Role
	Language       string
	CreatedAt      time.Time
	// SuspendedAt is nil for a user who may sign in.
	SuspendedAt *time.Time
}

// NewUser holds the input for a new account.
type NewUser struct {
	Email       string
	DisplayName string
	Password    string
	Role        auth.Role
	Language    string
}

// CreateUser stores a user whose email counts as confirmed.
func CreateUser(ctx context.Context, db *gorm.DB, input NewUser, now time.Time) (User, error) {
	user, err := buildUser(input, DefaultPasswordCost, now)
	if err != nil {
		return User{}, err
	}
	user.EmailConfirmed = true
	return user, insertUser(db.WithContext(ctx), user)
}

func insertUser(tx *gorm.DB, user User) error {
	err := tx.Create(&user).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return errEmailTaken
	}
	return err
}

// insertVerifiedUser is insertUser for a form without an email field to show a field error beside.
func insertVerifiedUser(tx *gorm.DB, user User) error {
	err := insertUser(tx, user)
	if errors.Is(err, errEmailTaken) {
		return apperror.Conflict(errEmailTaken.Code, errEmailTaken.Message)
	}
	return err
}

// findUserByEmail takes an address from parseEmail.
func findUserByEmail(tx *gorm.DB, email string) (user User, isFound bool, err error) {
	result := tx.Limit(1).Find(&user, "email = ?", email)
	return user, result.RowsAffected > 0, result.Error
}

// buildUser validates input and reports every invalid field.
func buildUser(input NewUser, passwordCost int, now time.Time) (User, error) {
	email, emailErr := parseEmail(input.Email)
	displayName, displayNameErr := parseDisplayName(input.DisplayName)
	errs := []error{emailErr, displayNameErr, validatePassword(input.Password)}
	if !slices.Contains(auth.Roles, input.Role) {
		errs = append(errs, fmt.Errorf("role must be one of %v, got %q", auth.Roles, input.Role))
	}
	if !IsLanguage(input.Language) {
		errs = append(errs, fmt.Errorf("language must be en or zh, got %q", input.Language))
	}
	if err := errors.Join(errs...); err != nil {
		return User{}, err
	}
	passwordHash, err := hashPassword(input.Password, passwordCost)
	if err != nil {
		return User{}, err
	}
	return User{
		ID:           uuid.New(),
		AuthSubject:  uuid.NewString(),
		Email:        email,
		PasswordHash: passwordHash,
		DisplayName:  displayName,
		Role:         input.Role,
		Language:     input.Language,
		CreatedAt:    now,
	}, nil
}

// IsLanguage reports whether pages and mail exist in the language value.
func IsLanguage(value string) bool {
	return value == LanguageEnglish || value == LanguageChinese
}
