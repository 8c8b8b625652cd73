// Package httpserver holds what every request passes through: logging, limits, access control,
// validation against the OpenAPI document and the mapping from errors to statuses.
package httpserver

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/gin-gonic/gin"

	"ashore/internal/api"
	"ashore/internal/apperror"
	"ashore/internal/auth"
)

const healthCheckTimeout = 2 * time.Second

// Options holds the dependencies of the router.
type Options struct {
	Logger         *slog.Logger
	Now            func() time.Time
	TrustedProxies []string
	Handlers       api.StrictServerInterface
	// Authenticate resolves a bearer token, which is empty when the request has none.
	Authenticate func(ctx context.Context, token string) (auth.User, error)
	CheckHealth  func(ctx context.Context) error
	// ObserveRequests is middleware that wraps every request.
	ObserveRequests gin.HandlerFunc
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// loadOperations parses the OpenAPI document once. Routers share the result and only read it.
var loadOperations = sync.OnceValues(func() (operationIndex, error) {
	document, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load the OpenAPI document: %w", err)
	}
	return indexOperations(document)
})

// NewRouter serves /healthz and the operations of the OpenAPI document. A route that the caller
// adds afterwards is logged and recovered, but needs its own access check and body limit.
func NewRouter(options Options) (*gin.Engine, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}

	router := gin.New()
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(options.ObserveRequests, logRequests(options.Logger), recoverPanics(), setCommonHeaders(options.Now), allowCrossOrigin())
	router.NoRoute(func(c *gin.Context) {
		WriteError(c, apperror.NotFound("not_found", "no operation has this method and path"))
	})
	router.Match([]string{http.MethodGet, http.MethodHead}, "/healthz", reportHealth(options.CheckHealth))

	registerOperations(router.Group("",
		operations.applyLimits,
		operations.checkAccess(options.Authenticate),
		operations.validateRequest,
		operations.compressJSON(),
		// The gzip middleware sends an empty 200 when a panic unwinds through it.
		recoverPanics(),
	), options.Handlers)
	return router, nil
}

func registerOperations(group gin.IRouter, handlers api.StrictServerInterface) {
	strictHandler := api.NewStrictHandlerWithOptions(handlers, []api.StrictMiddlewareFunc{copyContext},
		api.StrictGinServerOptions{
			RequestErrorHandlerFunc:  writeRequestError,
			HandlerErrorFunc:         WriteError,
			ResponseErrorHandlerFunc: WriteError,
		})
	api.RegisterHandlersWithOptions(group, strictHandler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeRequestError(c, err) },
	})
}

// copyContext passes handlers a copy of the gin.Context. Gin reuses the original for the next
// request, while goroutines of database/sql may still read it.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}

func reportHealth(checkHealth func(context.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		ctx, cancel := context.WithTimeout(c.Request.Context(), healthCheckTimeout)
		defer cancel()
		if err := checkHealth(ctx); err != nil {
			_ = c.Error(err)
			WriteError(c, apperror.Unavailable("unavailable", "the database is unreachable"))
			return
		}
		c.JSON(http.StatusOK, gin.H{"status": "ok"})
	}
}
