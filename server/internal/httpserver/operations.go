package httpserver

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"

	"ashore/internal/apperror"
	"ashore/internal/auth"
)

const (
	defaultMaxBodyBytes = 1 << 20
	defaultTimeout      = 30 * time.Second
	// deadlineMargin keeps the connection open long enough to report that a request timed out.
	deadlineMargin = 5 * time.Second
	minGzipBytes   = 1024

	rolePublic auth.Role = "public"
)

// operation holds the rules that the OpenAPI document declares for one method and path.
type operation struct {
	route        *routers.Route
	roles        []auth.Role
	maxBodyBytes int64
	timeout      time.Duration
	acceptsJSON  bool
	returnsJSON  bool
}

// operationIndex is keyed by method and Gin route pattern, as in "PUT /plan-tasks/:id".
type operationIndex map[string]operation

func indexOperations(document *openapi3.T) (operationIndex, error) {
	// checkAccess authenticates. The validator's own security check would buffer uploads.
	document.Security = nil
	toGinPattern := strings.NewReplacer("{", ":", "}", "")
	index := operationIndex{}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			definition.Security = nil
			route := &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: definition}
			parsed, err := parseOperation(route)
			if err != nil {
				return nil, fmt.Errorf("operation %s %s: %w", method, path, err)
			}
			index[method+" "+toGinPattern.Replace(path)] = parsed
		}
	}
	return index, nil
}

func parseOperation(route *routers.Route) (operation, error) {
	definition := route.Operation
	roles, err := parseRoles(definition.Extensions["x-roles"])
	if err != nil {
		return operation{}, err
	}
	parsed := operation{route: route, roles: roles, maxBodyBytes: defaultMaxBodyBytes, timeout: defaultTimeout}
	if byteCount, ok := definition.Extensions["x-max-body-bytes"].(float64); ok {
		parsed.maxBodyBytes = int64(byteCount)
	}
	if seconds, ok := definition.Extensions["x-timeout-seconds"].(float64); ok {
		parsed.timeout = time.Duration(seconds) * time.Second
	}
	if body := definition.RequestBody; body != nil {
		parsed.acceptsJSON = body.Value.Content[gin.MIMEJSON] != nil
	}
	for status, response := range definition.Responses.Map() {
		if strings.HasPrefix(status, "2") && response.Value.Content[gin.MIMEJSON] != nil {
			parsed.returnsJSON = true
		}
	}
	return parsed, nil
}

func parseRoles(extension any) ([]auth.Role, error) {
	names, _ := extension.([]any)
	if len(names) == 0 {
		return nil, fmt.Errorf("x-roles must list at least one of %v, or %s", auth.Roles, rolePublic)
	}
	var roles []auth.Role
	for _, name := range names {
		role := auth.Role(fmt.Sprint(name))
		if role != rolePublic && !slices.Contains(auth.Roles, role) {
			return nil, fmt.Errorf("x-roles has the unknown role %q", role)
		}
		roles = append(roles, role)
	}
	return roles, nil
}

func (index operationIndex) getOperation(c *gin.Context) operation {
	return index[c.Request.Method+" "+c.FullPath()]
}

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

func (index operationIndex) checkAccess(authenticate func(context.Context, string) (auth.User, error)) gin.HandlerFunc {
	return func(c *gin.Context) {
		roles := index.getOperation(c).roles
		if slices.Contains(roles, rolePublic) {
			return
		}
		user, err := authenticate(c.Request.Context(), getBearerToken(c.Request))
		if err != nil {
			WriteError(c, err)
			return
		}
		if !slices.Contains(roles, user.Role) {
			WriteError(c, apperror.Forbidden("forbidden", fmt.Sprintf("the role %s may not call this operation", user.Role)))
			return
		}
		c.Request = c.Request.WithContext(auth.WithUser(c.Request.Context(), user))
	}
}

func getBearerToken(request *http.Request) string {
	scheme, token, _ := strings.Cut(request.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// compressJSON leaves media alone: it is compressed already and needs range requests.
func (index operationIndex) compressJSON() gin.HandlerFunc {
	compress := gzip.Gzip(gzip.BestSpeed, gzip.WithMinLength(minGzipBytes))
	return func(c *gin.Context) {
		if index.getOperation(c).returnsJSON {
			compress(c)
		}
	}
}
