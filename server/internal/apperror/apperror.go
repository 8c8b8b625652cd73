// Package apperror defines the errors that clients may see. Any other error is logged and
// reported as an internal error.
package apperror

// Kind is the category of an Error. Package httpserver maps it to a status.
type Kind int

// The kinds of Error.
const (
	KindInvalid Kind = iota + 1
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindTooManyRequests
	KindUnavailable
)

// Error is a refusal with a stable Code, which clients translate.
type Error struct {
	Kind    Kind
	Code    string
	Message string
	// Fields holds the reason for each invalid field, keyed by its dotted path.
	Fields map[string]string
}

func (e *Error) Error() string {
	return e.Message
}

// Invalid reports input that breaks a rule (400).
func Invalid(code, message string) *Error {
	return &Error{Kind: KindInvalid, Code: code, Message: message}
}

// InvalidField reports that one field breaks a rule (400). The message is "field: reason".
func InvalidField(code, field, reason string) *Error {
	err := Invalid(code, field+": "+reason)
	err.Fields = map[string]string{field: reason}
	return err
}

// Unauthenticated reports a missing, expired or revoked token (401).
func Unauthenticated(code, message string) *Error {
	return &Error{Kind: KindUnauthenticated, Code: code, Message: message}
}

// Forbidden reports an action that the user may not perform (403).
func Forbidden(code, message string) *Error {
	return &Error{Kind: KindForbidden, Code: code, Message: message}
}

// NotFound reports a resource that does not exist for the user (404).
func NotFound(code, message string) *Error {
	return &Error{Kind: KindNotFound, Code: code, Message: message}
}

// Conflict reports an action that the resource's current state does not allow (409).
func Conflict(code, message string) *Error {
	return &Error{Kind: KindConflict, Code: code, Message: message}
}

// TooLarge reports input over a size limit (413).
func TooLarge(code, message string) *Error {
	return &Error{Kind: KindTooLarge, Code: code, Message: message}
}

// TooManyRequests reports an exceeded rate limit (429).
func TooManyRequests(code, message string) *Error {
	return &Error{Kind: KindTooManyRequests, Code: code, Message: message}
}

// Unavailable reports a dependency that is down, slow or not configured (503).
func Unavailable(code, message string) *Error {
	return &Error{Kind: KindUnavailable, Code: code, Message: message}
}
