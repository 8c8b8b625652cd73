package account

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/go-playground/validator/v10"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/text/width"

	"ashore/internal/apperror"
)

// DefaultPasswordCost is the bcrypt cost of stored passwords.
const DefaultPasswordCost = 11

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

// parseEmail returns the stored form of an address. A Chinese keyboard types "＠" and "。".
func parseEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(width.Fold.String(input)))
	email = strings.ReplaceAll(email, "。", ".")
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

func hashPassword(password string, cost int) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), cost)
	return string(hash), err
}

// matchesPassword hashes the password even when there is no stored hash, so the response time
// does not reveal whether an account exists.
func matchesPassword(storedHash, password string, cost int) bool {
	if len(password) > maxPasswordBytes {
		return false // bcrypt would compare the first 72 bytes only.
	}
	if storedHash == "" {
		_, _ = hashPassword(password, cost)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(storedHash), []byte(password)) == nil
}

// hashToken returns the stored form of a random token. It is also PKCE's S256 transformation.
func hashToken(token string) string {
	digest := sha256.Sum256([]byte(token))
	return base64.RawURLEncoding.EncodeToString(digest[:])
}

// computeMAC derives a value from input that only the holder of secretKey can compute.
func computeMAC(secretKey, purpose, input string) []byte {
	mac := hmac.New(sha256.New, []byte(secretKey))
	mac.Write([]byte(purpose + "\x00" + input))
	return mac.Sum(nil)
}
