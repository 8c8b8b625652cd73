package httpserver

import (
	"errors"
	"maps"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgconn"

	"ashore/internal/apperror"
)

const (
	// PostgreSQL reports a NUL character or invalid UTF-8 with these, in text and in jsonb.
	sqlStateCharacterNotInRepertoire = "22021"
	sqlStateUntranslatableCharacter  = "22P05"

	unstorableTextReason = "must be valid UTF-8 without NUL characters"
)

func isUnstorableTextError(err error) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && (pgError.Code == sqlStateCharacterNotInRepertoire || pgError.Code == sqlStateUntranslatableCharacter)
}

// describeUnstorableText names the parameter or body field whose text PostgreSQL refused.
func describeUnstorableText(c *gin.Context) *apperror.Error {
	parameters := map[string]any{}
	for name, values := range c.Request.URL.Query() {
		parameters[name] = strings.Join(values, ",")
	}
	for _, parameter := range c.Params {
		parameters[parameter.Key] = parameter.Value
	}
	path, isFound := findUnstorableText(parameters)
	// validateRequest leaves the decoded JSON on the request's body.
	if body, ok := c.Request.Body.(interface{ ValidatedValue() any }); ok && !isFound {
		path, isFound = findUnstorableText(body.ValidatedValue())
	}
	if !isFound {
		return apperror.Invalid(codeInvalidRequest, "text "+unstorableTextReason)
	}
	return apperror.InvalidField(codeInvalidRequest, strings.Join(path, "."), unstorableTextReason)
}

// findUnstorableText returns the path of the first such string in a decoded JSON value.
func findUnstorableText(value any) (path []string, isFound bool) {
	switch value := value.(type) {
	case string:
		return nil, strings.ContainsRune(value, 0) || !utf8.ValidString(value)
	case []any:
		for index, element := range value {
			if path, isFound := findUnstorableText(element); isFound {
				return slices.Insert(path, 0, strconv.Itoa(index)), true
			}
		}
	case map[string]any:
		for _, key := range slices.Sorted(maps.Keys(value)) {
			if path, isFound := findUnstorableText(value[key]); isFound {
				return slices.Insert(path, 0, key), true
			}
		}
	}
	return nil, false
}
