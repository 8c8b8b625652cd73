package account

import (
	"context"
	"database/sql"
	"errors"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/apperror"
	"ashore/internal/auth"
)

const (
	// A student prepares for over a year on one phone. Staff can do more harm with a lost token.
	studentTokenLifetime = 550 * 24 * time.Hour
	staffTokenLifetime   = 30 * 24 * time.Hour

	// tokenAudience keeps other tokens that SECRET_KEY signs from passing as session tokens.
	tokenAudience = "ashore-session"
)

var (
	errUnauthenticated = apperror.Unauthenticated("unauthenticated", "the bearer token is missing, expired or revoked")
	errAccountDeleted  = apperror.Unauthenticated("account_deleted", "the account has been deleted")
)

type authSession struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// Revocation describes tokens that have stopped working.
type Revocation struct {
	UserID uuid.UUID
	// AuthSessionID is uuid.Nil when every token of the user was revoked.
	AuthSessionID uuid.UUID
}

// OnRevocation registers a callback that runs on this replica after a sign-out, a password reset,
// a role change, a suspension or an account deletion has committed.
// Call it during wiring only.
func (s *Service) OnRevocation(callback func(context.Context, Revocation)) {
	s.revocationCallbacks = append(s.revocationCallbacks, callback)
}

func (s *Service) notifyRevocation(ctx context.Context, revocation Revocation) {
	for _, callback := range s.revocationCallbacks {
		callback(context.WithoutCancel(ctx), revocation)
	}
}

// IssueToken starts a session for user without checking any credential.
func (s *Service) IssueToken(ctx context.Context, user User) (string, error) {
	return s.createSession(s.db(ctx), user)
}

func (s *Service) createSession(tx *gorm.DB, user User) (string, error) {
	lifetime := staffTokenLifetime
	if user.Role == auth.RoleStudent {
		lifetime = studentTokenLifetime
	}
	now := s.options.Now()
	session := authSession{ID: uuid.New(), UserID: user.ID, ExpiresAt: now.Add(lifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return "", err
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        session.ID.String(),
		Subject:   user.AuthSubject,
		Audience:  jwt.ClaimStrings{tokenAudience},
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
	}).SignedString([]byte(s.options.SecretKey))
}

const selectTokenUserSQL = `
SELECT users.id, role, display_name, language, auth_sessions.id
FROM users LEFT JOIN auth_sessions ON auth_sessions.id = ? AND user_id = users.id
WHERE auth_subject = ?`

// Authenticate returns the user of a token, with one query.
func (s *Service) Authenticate(ctx context.Context, token string) (auth.User, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return []byte(s.options.SecretKey), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithAudience(tokenAudience),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.options.Now))
	if err != nil {
		return auth.User{}, errUnauthenticated
	}

	var user auth.User
	err = s.db(ctx).Raw(selectTokenUserSQL, claims.ID, claims.Subject).Row().
		Scan(&user.ID, &user.Role, &user.DisplayName, &user.Language, &user.AuthSessionID)
	switch {
	case errors.Is(err, sql.ErrNoRows):
		return auth.User{}, errAccountDeleted
	case err != nil:
		return auth.User{}, err
	case user.AuthSessionID == uuid.Nil:
		return auth.User{}, errUnauthenticated
	}
	return user, nil
}

// SignOut revokes the token that authenticated user.
func (s *Service) SignOut(ctx context.Context, user auth.User) error {
	if err := s.db(ctx).Delete(&authSession{}, "id = ?", user.AuthSessionID).Error; err != nil {
		return err
	}
	s.notifyRevocation(ctx, Revocation{UserID: user.ID, AuthSessionID: user.AuthSessionID})
	return nil
}
