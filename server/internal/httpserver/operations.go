package httpserver

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"ashore/internal/auth"
)

const (
	defaultMaxBodyBytes = 1 << 20
	defaultTimeout      = 30 * time.Second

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
