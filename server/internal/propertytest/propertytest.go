// Package propertytest runs property tests on the same inputs every time. RAPID_SEED and
// RAPID_CHECKS select other and more inputs.
package propertytest

import (
	"flag"
	"os"
	"testing"

	"pgregory.net/rapid"
)

func init() {
	if os.Getenv("RAPID_SEED") != "" {
		return
	}
	// rapid takes its seed from a flag only, and draws a random one by default.
	if err := flag.Set("rapid.seed", "1"); err != nil {
		panic(err)
	}
}

// Check is rapid.Check with a fixed seed.
func Check(t *testing.T, property func(*rapid.T)) {
	t.Helper()
	rapid.Check(t, property)
}
