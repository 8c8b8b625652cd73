package account

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/go-playground/validator/v10"
	"golang.org/x/text/width"

	"ashore/internal/apperror"
)

const (
	maxDisplayNameLength = 50
	minPasswordLength    = 8
	// maxPasswordBytes is bcrypt's limit: 24 Chinese characters.
	maxPasswordBytes = 72
)

var (
	errEmailInvalid       = apperror.InvalidField("email_invalid", "email", "must be an email address")
	errDisplayNameInvalid = apperror.InvalidField("display_name_invalid", "displayName", "must have 1 to 50 characters and no control characters")
	errPasswordTooShort   = apperror.InvalidField("password_too_short", "password", "must have at least 8 characters")
	errPasswordTooLong    = apperror.InvalidField("password_too_long", "password", "must have at most 72 bytes")

	emailValidator = validator.New()
)

// NormalizeEmail returns the stored form of an address. A Chinese keyboard types "＠" and "。".
func NormalizeEmail(input string) string {
	email := strings.ToLower(strings.TrimSpace(width.Fold.String(input)))
	return strings.ReplaceAll(email, "。", ".")
}

func parseEmail(input string) (string, error) {
	email := NormalizeEmail(input)
	if emailValidator.Var(email, "max=254,printascii,email") != nil {
		return "", errEmailInvalid
	}
	return email, nil
}

func parseDisplayName(input string) (string, error) {
	name := strings.TrimSpace(input)
	length := utf8.RuneCountInString(name)
	if length == 0 || length > maxDisplayNameLength || !utf8.ValidString(name) || strings.ContainsFunc(name, unicode.IsControl) {
		return "", errDisplayNameInvalid
	}
	return name, nil
}

func validatePassword(password string) error {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return errPasswordTooShort
	}
	if len(password) > maxPasswordBytes {
		return errPasswordTooLong
	}
	return nil
}
