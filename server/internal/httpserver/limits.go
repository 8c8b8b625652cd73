package httpserver

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
)

// deadlineMargin keeps the connection open long enough to report that a request timed out.
const deadlineMargin = 5 * time.Second

func (index operationIndex) applyLimits(c *gin.Context) {
	current := index.getOperation(c)
	LimitRequest(current.maxBodyBytes, current.timeout)(c)
}

// LimitRequest bounds the size of a request's body and the time to read, handle and answer it.
func LimitRequest(maxBodyBytes int64, timeout time.Duration) gin.HandlerFunc {
	return func(c *gin.Context) {
		if c.Request.ContentLength > maxBodyBytes {
			WriteError(c, &http.MaxBytesError{Limit: maxBodyBytes})
			return
		}
		deadline := time.Now().Add(timeout)
		// These fail only without a connection, which then needs no deadline.
		controller := http.NewResponseController(c.Writer)
		_ = controller.SetReadDeadline(deadline.Add(deadlineMargin))
		_ = controller.SetWriteDeadline(deadline.Add(2 * deadlineMargin))

		ctx, cancel := context.WithDeadline(c.Request.Context(), deadline)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
		c.Next()
	}
}
