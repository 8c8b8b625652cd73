package bank

import (
	"math/big"
	"regexp"
	"slices"
	"strings"

	"golang.org/x/text/unicode/norm"
)

// A decimal is also accepted as a fraction only when that fraction is a simple one.
const (
	maxSimpleDenominator = 50
	maxSimpleNumerator   = 1000
)

var (
	finalStopPattern         = regexp.MustCompile(`([^.\s])\s*[.。]$`)
	wholeFormulaPattern      = regexp.MustCompile(`(?s)^(?:\$\$([^$]+)\$\$|\$([^$]+)\$|\\\((.+)\\\)|\\\[(.+)\\\])$`)
	mathsSignPattern         = regexp.MustCompile(`[\d√π∞⁰¹²³⁴⁵⁶⁷⁸⁹]`)
	wordPattern              = regexp.MustCompile(`(^|[^\\A-Za-z])[A-Za-z]{2}`)
	superscriptPattern       = regexp.MustCompile(`[⁻⁰¹²³⁴⁵⁶⁷⁸⁹]+`)
	spacedHanPattern         = regexp.MustCompile(`\s*(\p{Han})\s*`)
	bareRadicandPattern      = regexp.MustCompile(`√(\d+(?:\.\d+)?|[A-Za-zπ])`)
	rationalPattern          = regexp.MustCompile(`^-?(0|[1-9]\d{0,8})(/[1-9]\d{0,8}|\.\d{1,12})$`)
	coefficientPattern       = regexp.MustCompile(`^(-?)\((?:1|(\d+))/(\d+)\)(π|√\d+)$`)
	negativeNumeratorPattern = regexp.MustCompile(`^\((-\d+)\)/(\d+)$`)
	asciiReplacer            = strings.NewReplacer("π", "pi", "×", "*", "≤", "<=", "≥", ">=", "∪", "U")
)

// DeriveAnswers returns DeriveForms of each blank's key. It is empty unless the type is TypeFill.
func (c Content) DeriveAnswers() [][]string {
	blanks := [][]string{}
	if c.Type == TypeFill {
		for _, key := range c.Answer {
			blanks = append(blanks, DeriveForms(key))
		}
	}
	return blanks
}

// DeriveForms returns the forms of a blank's key that a phone can type, other than the key itself.
// It returns no form rather than a doubtful one.
func DeriveForms(key string) []string {
	text := removeFinalStop(normalizeBlank(key))
	var forms []string
	if parts := wholeFormulaPattern.FindStringSubmatch(text); parts != nil {
		forms = deriveMathsForms(removeFinalStop(strings.Join(parts[1:], "")))
	} else if !isFormula(text) {
		forms = derivePlainForms(text)
	}
	return slices.DeleteFunc(removeEmptyAndRepeated(forms), func(form string) bool { return form == key })
}

func removeFinalStop(text string) string {
	return finalStopPattern.ReplaceAllString(strings.TrimSpace(text), "$1")
}

func derivePlainForms(text string) []string {
	var forms []string
	if !strings.Contains(text, `\`) {
		forms = []string{text, spacedHanPattern.ReplaceAllString(text, "$1")}
	}
	if !mathsSignPattern.MatchString(text) || wordPattern.MatchString(text) {
		return forms
	}
	tex := superscriptPattern.ReplaceAllStringFunc(text, func(exponent string) string {
		return "^{" + normalizeBlank(norm.NFKC.String(exponent)) + "}"
	})
	tex = bareRadicandPattern.ReplaceAllString(tex, `\sqrt{$1}`)
	return append(forms, deriveMathsForms(tex)...)
}

func deriveMathsForms(tex string) []string {
	linear, ok := convertTeXToLinear(tex)
	if !ok {
		return nil
	}
	linear = negativeNumeratorPattern.ReplaceAllString(linear, "$1/$2")
	forms := append([]string{linear}, deriveRationalForms(linear)...)
	for _, rewrite := range formRewriters {
		for _, form := range slices.Clone(forms) {
			forms = append(forms, rewrite(form))
		}
		forms = removeEmptyAndRepeated(forms)
	}
	return forms
}

// formRewriters each rewrite a linear form into another of the same value.
var formRewriters = []func(form string) string{
	func(form string) string { return coefficientPattern.ReplaceAllString(form, "$1$2$4/$3") },
	strings.NewReplacer(",+∞", ",∞", ",∞", ",+∞").Replace,
	bracketRadicands,
	func(form string) string { return strings.ReplaceAll(bracketRadicands(form), "√", "sqrt") },
	asciiReplacer.Replace,
}

func bracketRadicands(form string) string {
	return bareRadicandPattern.ReplaceAllString(form, "√($1)")
}

// deriveRationalForms gives a fraction's exact decimal and a decimal's simple fraction.
func deriveRationalForms(linear string) []string {
	if !rationalPattern.MatchString(linear) {
		return nil
	}
	value, _ := new(big.Rat).SetString(linear)
	var forms []string
	if digitCount, isExact := value.FloatPrec(); isExact {
		forms = append(forms, value.FloatString(digitCount))
	}
	if value.Denom().Int64() <= maxSimpleDenominator && value.Num().CmpAbs(big.NewInt(maxSimpleNumerator)) <= 0 {
		forms = append(forms, value.RatString())
	}
	return forms
}
