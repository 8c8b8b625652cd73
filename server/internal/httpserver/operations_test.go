package httpserver

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestParseRoles_RefusesOperationWithoutRoles(t *testing.T) {
	_, err := parseRoles(nil)

	assert.ErrorContains(t, err, "x-roles")
}

func TestParseRoles_RefusesUnknownRole(t *testing.T) {
	_, err := parseRoles([]any{"student", "staff"})

	assert.ErrorContains(t, err, `"staff"`)
}
