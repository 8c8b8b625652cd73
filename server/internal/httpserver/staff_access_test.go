package httpserver_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
)

func TestOperations_AdmitListedRoles(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	forEachProtectedOperation(t, func(request *http.Request, roles []any) {
		for _, role := range roles {
			// Each request has its own user, since some operations sign out or delete the caller.
			actual := server.CreateUser(auth.Role(role.(string))).Do(request.Clone(t.Context()))

			assert.NotContains(t, []int{http.StatusUnauthorized, http.StatusForbidden, http.StatusInternalServerError},
				actual.Code, "%s %s as %s", request.Method, request.URL, role)
		}
	})
}

func TestOperations_DeclareAnAccessRule(t *testing.T) {
	t.Parallel()
	document, err := api.GetSpec()
	require.NoError(t, err)

	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			assert.NotEmpty(t, operation.Extensions["x-roles"], "%s %s has no x-roles", method, path)
		}
	}
}

func TestStaffOperations_AdmitStaffOnly(t *testing.T) {
	t.Parallel()
	document, err := api.GetSpec()
	require.NoError(t, err)

	for path, pathItem := range document.Paths.Map() {
		if !strings.HasPrefix(path, "/staff/") {
			continue
		}
		for method, operation := range pathItem.Operations() {
			assert.Subset(t, []any{"teacher", "editor", "admin"}, operation.Extensions["x-roles"], "%s %s", method, path)
		}
	}
}
