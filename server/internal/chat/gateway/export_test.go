package gateway

import (
	"maps"
	"slices"
)

// ListEventNames returns the events that clients may emit, sorted.
func ListEventNames() []string {
	return slices.Sorted(maps.Keys(handlersByEventName))
}
