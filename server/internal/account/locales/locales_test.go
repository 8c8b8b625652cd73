package locales_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"ashore/internal/account/locales"
)

func TestCatalogues_HaveTheSameKeys(t *testing.T) {
	assert.Equal(t, slices.Sorted(maps.Keys(locales.Get("en"))), slices.Sorted(maps.Keys(locales.Get("zh"))))
}
