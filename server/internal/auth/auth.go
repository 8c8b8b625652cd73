// Package auth defines roles and carries the authenticated user in a context.
package auth

import (
	"context"

	"github.com/google/uuid"
)

// Role decides which operations a user may call.
type Role string

// The roles that an operation's x-roles can name.
const (
	RoleStudent Role = "student"
	RoleTeacher Role = "teacher"
	RoleEditor  Role = "editor"
	RoleAdmin   Role = "admin"
)

// Roles lists every role.
var Roles = []Role{RoleStudent, RoleTeacher, RoleEditor, RoleAdmin}

// User is the sender of a request.
type User struct {
	ID          uuid.UUID
	Role        Role
	DisplayName string
	Language    string
	// AuthSessionID identifies the token that the request carried.
	AuthSessionID uuid.UUID
}

type userKey struct{}

// WithUser returns a context that carries user.
func WithUser(ctx context.Context, user User) context.Context {
	return context.WithValue(ctx, userKey{}, user)
}

// CurrentUser returns the authenticated user. It panics in a public operation, which has none.
func CurrentUser(ctx context.Context) User {
	user, ok := ctx.Value(userKey{}).(User)
	if !ok {
		panic("auth: the context has no user; check the operation's x-roles")
	}
	return user
}
