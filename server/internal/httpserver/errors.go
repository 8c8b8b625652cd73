package httpserver

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"ashore/internal/api"
	"ashore/internal/apperror"
)

// statusClientClosedRequest follows nginx. It appears only in the log.
const statusClientClosedRequest = 499

var statusByKind = map[apperror.Kind]int{
	apperror.KindInvalid:         http.StatusBadRequest,
	apperror.KindUnauthenticated: http.StatusUnauthorized,
	apperror.KindForbidden:       http.StatusForbidden,
	apperror.KindNotFound:        http.StatusNotFound,
	apperror.KindConflict:        http.StatusConflict,
	apperror.KindTooLarge:        http.StatusRequestEntityTooLarge,
	apperror.KindTooManyRequests: http.StatusTooManyRequests,
	apperror.KindUnavailable:     http.StatusServiceUnavailable,
}

// WriteError ends the request with err as JSON.
func WriteError(c *gin.Context, err error) {
	status, body := ResolveError(c, err)
	if c.Writer.Written() {
		c.Abort()
		return
	}
	c.AbortWithStatusJSON(status, body)
}

// ResolveError returns the status and body for err. The text of an unexpected error, and the cause
// that a 503 wraps, go to the request log and never to the client.
func ResolveError(c *gin.Context, err error) (int, api.Error) {
	if known := toAppError(c, err); known != nil {
		if hasCause := err.Error() != known.Message; hasCause && known.Kind == apperror.KindUnavailable {
			_ = c.Error(err)
		}
		body := api.Error{Code: known.Code, Message: known.Message}
		if len(known.Fields) > 0 {
			body.Fields = &known.Fields
		}
		return statusByKind[known.Kind], body
	}
	if errors.Is(err, context.Canceled) {
		return statusClientClosedRequest, api.Error{Code: "cancelled", Message: "the request was cancelled"}
	}
	_ = c.Error(err)
	if errors.Is(err, context.DeadlineExceeded) {
		return http.StatusServiceUnavailable, api.Error{Code: "timeout", Message: "the request timed out"}
	}
	return http.StatusInternalServerError, api.Error{Code: "internal", Message: "internal server error"}
}

func toAppError(c *gin.Context, err error) *apperror.Error {
	if known, ok := errors.AsType[*apperror.Error](err); ok {
		return known
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.TooLarge("body_too_large", fmt.Sprintf("the request body exceeds %d bytes", tooLarge.Limit))
	}
	if isUnstorableTextError(err) {
		return describeUnstorableText(c)
	}
	return nil
}
