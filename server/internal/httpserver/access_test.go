package httpserver_test

import (
	"net/http"
	"net/http/httptest"
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

// forEachProtectedOperation calls visit with a request to each operation that is not public.
func forEachProtectedOperation(t *testing.T, visit func(request *http.Request, roles []any)) {
	document, err := api.GetSpec()
	require.NoError(t, err)
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if roles := operation.Extensions["x-roles"].([]any); !slices.Contains(roles, "public") {
				visit(httptest.NewRequest(method, pathParameterPattern.ReplaceAllString(path, "1"), nil), roles)
			}
		}
	}
}

func TestOperations_RefuseMissingToken(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()

	forEachProtectedOperation(t, func(request *http.Request, _ []any) {
		client.Do(request).RequireError(http.StatusUnauthorized, "unauthenticated")
	})
}

func TestOperations_RefuseRevokedToken(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateUser(auth.RoleAdmin)
	admin.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	forEachProtectedOperation(t, func(request *http.Request, _ []any) {
		admin.Do(request).RequireError(http.StatusUnauthorized, "unauthenticated")
	})
}

func TestOperations_RefuseUnlistedRoles(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, role := range auth.Roles {
		client := server.CreateUser(role)
		forEachProtectedOperation(t, func(request *http.Request, roles []any) {
			if !slices.Contains(roles, any(string(role))) {
				client.Do(request).RequireError(http.StatusForbidden, "forbidden")
			}
		})
	}
}
