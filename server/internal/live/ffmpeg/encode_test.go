package ffmpeg

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseSegmentLine_ReturnsTheNumberAndDuration(t *testing.T) {
	number, durationSeconds, err := parseSegmentLine("12.ts,3.040000,4.560000")

	require.NoError(t, err)
	assert.Equal(t, 12, number)
	assert.InDelta(t, 1.52, durationSeconds, 1e-9)
}

func FuzzParseSegmentLine(f *testing.F) {
	for _, line := range []string{"0.ts,0.000000,1.520000", "7.ts,1.5,0", "1.ts,0,nan", "1.ts,-inf,0", "1.ts,-1e308,1e308", "1.ts", ""} {
		f.Add(line)
	}
	f.Fuzz(func(t *testing.T, line string) {
		if _, durationSeconds, err := parseSegmentLine(line); err == nil {
			assert.True(t, durationSeconds >= 0 && durationSeconds <= math.MaxFloat64, "durationSeconds is %v", durationSeconds)
		}
	})
}
