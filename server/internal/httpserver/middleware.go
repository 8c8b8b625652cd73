package httpserver

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"strings"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
)

const serverTimeHeader = "X-Server-Time"

// logRequests logs the route pattern and never the URL, which can hold codes and tokens.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()

		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("durationMs", time.Since(startedAt).Milliseconds()),
		}
		level := slog.LevelInfo
		if len(c.Errors) > 0 {
			level = slog.LevelError
			attributes = append(attributes, slog.Any("errors", c.Errors.Errors()))
		} else if c.FullPath() == "/healthz" || isServedMedia(c) {
			level = slog.LevelDebug
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

// isServedMedia matches the requests that every viewer of a live class makes each second.
func isServedMedia(c *gin.Context) bool {
	return strings.HasPrefix(c.FullPath(), "/media/") && c.Writer.Status() < http.StatusBadRequest
}

// recoverPanics discards Gin's own report, which holds the URL.
func recoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		WriteError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	})
}

func setCommonHeaders(now func() time.Time) gin.HandlerFunc {
	return func(c *gin.Context) {
		c.Header(serverTimeHeader, strconv.FormatInt(now().UnixMilli(), 10))
		c.Header("X-Content-Type-Options", "nosniff")
		c.Header("Cache-Control", "no-store")
	}
}

// allowCrossOrigin allows every origin. The API has no cookies, so a page gains nothing
// without a bearer token.
func allowCrossOrigin() gin.HandlerFunc {
	return cors.New(cors.Config{
		AllowAllOrigins: true,
		AllowMethods:    []string{http.MethodGet, http.MethodHead, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders:    []string{"Authorization", "Content-Type", "Cache-Control", "Range"},
		ExposeHeaders:   []string{serverTimeHeader, "Content-Disposition"},
		MaxAge:          2 * time.Hour,
	})
}
