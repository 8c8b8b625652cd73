package table

import (
	"math"
	"regexp"
	"strconv"
	"strings"
)

var (
	// A sign, currency symbol or unit may surround the number: -$1,234.50, 12%, 1.2E+05, 3 cm.
	displayedNumberPattern   = regexp.MustCompile(`^(\D*)(\d[\d,]*(?:\.(\d+))?)(?:E([+-]\d+))?(\D*)$`)
	zeroWholePartPattern     = regexp.MustCompile(`^(-?)0 +`)
	displayedFractionPattern = regexp.MustCompile(`^-?(?:(\d+) +)?(\d+)/(\d+)$`)
)

// newFormattedCell reconciles a cell's stored value with the text that its number format displays.
// The display is kept only when it denotes the stored value exactly.
func newFormattedCell(stored, displayed string) Cell {
	value, err := strconv.ParseFloat(stored, 64)
	if stored == displayed || err != nil || displayed == "TRUE" || displayed == "FALSE" {
		return Cell{Text: displayed}
	}
	displayed = strings.TrimSpace(displayed)
	if parts := displayedFractionPattern.FindStringSubmatch(displayed); parts != nil {
		// excelize displays a third as "0 1/3".
		displayed = zeroWholePartPattern.ReplaceAllString(displayed, "$1")
		return newFractionCell(value, displayed, parseDigits(parts[1])+parseDigits(parts[2])/parseDigits(parts[3]))
	}
	if parts := displayedNumberPattern.FindStringSubmatch(displayed); parts != nil {
		return newDecimalCell(value, displayed, parts)
	}
	if !strings.ContainsAny(displayed, "0123456789") && value == 0 {
		// Accounting formats display zero as a dash.
		return Cell{Text: "0"}
	}
	return newDateCell(displayed)
}

func newFractionCell(value float64, displayed string, displayedValue float64) Cell {
	difference := math.Abs(displayedValue - math.Abs(value))
	switch {
	case difference < 1e-12:
		return Cell{Text: displayed}
	case difference < 1:
		return newRoundedCell(formatNumber(value), displayed)
	default:
		return newDateCell(displayed)
	}
}

func newDecimalCell(value float64, displayed string, parts []string) Cell {
	prefix, digits, decimals, exponent, suffix := parts[1], parts[2], parts[3], parts[4], parts[5]
	percentSign := ""
	if strings.Contains(suffix, "%") {
		value, percentSign = value*100, "%"
	}
	scale := math.Pow(10, parseDigits(exponent))
	displayedValue := parseDigits(digits) * scale
	lastDigitUnit := math.Pow10(-len(decimals)) * scale
	isSignHidden := value < 0 && !strings.Contains(prefix, "-")

	switch {
	case math.Abs(displayedValue-math.Abs(value)) > lastDigitUnit:
		return newDateCell(displayed)
	case formatNumber(displayedValue) != formatNumber(math.Abs(value)):
		return newRoundedCell(formatNumber(value)+percentSign, displayed)
	case isSignHidden || exponent != "" || strings.Contains(digits, ","):
		return Cell{Text: formatNumber(value) + percentSign}
	default:
		return Cell{Text: displayed}
	}
}

func newRoundedCell(text, displayed string) Cell {
	return Cell{Text: text, Details: &CellDetails{RoundedText: displayed}}
}

func newDateCell(displayed string) Cell {
	return Cell{Text: displayed, Details: &CellDetails{IsDate: true}}
}

// parseDigits returns the number that a pattern matched, or 0 for an absent group.
func parseDigits(digits string) float64 {
	value, _ := strconv.ParseFloat(strings.ReplaceAll(digits, ",", ""), 64)
	return value
}

// formatNumber prints value with Excel's 15 significant digits, which hides binary rounding.
func formatNumber(value float64) string {
	return strconv.FormatFloat(parseDigits(strconv.FormatFloat(value, 'e', 14, 64)), 'f', -1, 64)
}
