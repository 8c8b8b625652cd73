package httpserver

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"

	"ashore/internal/apperror"
	"ashore/internal/auth"
)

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
