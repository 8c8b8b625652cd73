// Package sliceutil holds the slice functions that package slices lacks.
package sliceutil

// Map converts each value. The result is never nil, so it encodes as a JSON array.
func Map[From, To any](values []From, convert func(From) To) []To {
	converted := make([]To, len(values))
	for index, value := range values {
		converted[index] = convert(value)
	}
	return converted
}
