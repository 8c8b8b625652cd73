package account

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"

	"golang.org/x/crypto/bcrypt"
)

// DefaultPasswordCost is the bcrypt cost of stored passwords.
const DefaultPasswordCost = 11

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
