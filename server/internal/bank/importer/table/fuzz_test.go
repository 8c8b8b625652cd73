package table

import (
	"math"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"
)

// A number cell is either a date, or text that denotes the stored value.
func FuzzNewFormattedCell(f *testing.F) {
	f.Add(0.125, "0.13")
	f.Add(46024.0, "1/2")
	f.Add(-5.0, "(5)")
	f.Add(1234.0, "1,234")
	f.Fuzz(func(t *testing.T, value float64, displayed string) {
		if isOrdinary := math.Abs(value) < 1e12; !isOrdinary || !displayedNumberPattern.MatchString(displayed) {
			return
		}
		cell := newFormattedCell(strconv.FormatFloat(value, 'f', -1, 64), displayed)

		actual, err := strconv.ParseFloat(cell.Text, 64)
		if isDate := cell.Details != nil && cell.Details.IsDate; err == nil && !isDate {
			require.InDelta(t, value, actual, 1e-9*math.Max(1, math.Abs(value)))
		}
	})
}
