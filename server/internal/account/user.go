// Package account holds users, their tokens and the hosted sign-in pages.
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

var errEmailTaken = apperror.Conflict("email_taken", "an account with this email already exists")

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
	err = db.WithContext(ctx).Create(&user).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return User{}, errEmailTaken
	}
	return user, err
}

// buildUser validates input and reports every invalid field.
func buildUser(input NewUser, passwordCost int, now time.Time) (User, error) {
	email, emailErr := parseEmail(input.Email)
	displayName, displayNameErr := parseDisplayName(input.DisplayName)
	errs := []error{emailErr, displayNameErr, validatePassword(input.Password)}
	if !slices.Contains(auth.Roles, input.Role) {
		errs = append(errs, fmt.Errorf("role must be one of %v, got %q", auth.Roles, input.Role))
	}
	if !isLanguage(input.Language) {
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

func isLanguage(value string) bool {
	return value == LanguageEnglish || value == LanguageChinese
}
