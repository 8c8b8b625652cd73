package bank

import (
	"regexp"
	"slices"
	"strings"
)

// termKind decides where a term needs brackets in a linear form.
type termKind int

const (
	kindNumber termKind = iota
	kindSymbol          // a letter, π or ∞
	kindGroup           // a bracketed list
	kindRoot
	kindPower
	kindFraction // text is numerator/denominator
	kindFunction // ln, sin and the like
	kindOperator // binds at least as tightly as a fraction's slash
	kindBoundary // a sign, relation or comma, which ends a product
)

type term struct {
	kind termKind
	text string
	// enclosedText is how a root or power is written before another factor, where √xy or e^2x
	// would be ambiguous.
	enclosedText string
}

var (
	texTokenPattern      = regexp.MustCompile(`\\[A-Za-z]+|\\.|\d+(?:\. ?\d+)?|[^\s~]`)
	shortFractionPattern = regexp.MustCompile(`\\[dt]?frac\s*(\d)\s*(\d)`)
	uprightLetterPattern = regexp.MustCompile(`\\(?:mathrm|text)\s*\{[\s~]*([A-Za-z])\s*\}`)
	degreePattern        = regexp.MustCompile(`\^\s*(?:\{\s*\\circ\s*\}|\\circ\b)`)
	numberPattern        = regexp.MustCompile(`^\d`)
	letterPattern        = regexp.MustCompile(`^[A-Za-z]$`)

	spacingTokens   = []string{`\left`, `\right`, `\displaystyle`, `\,`, `\;`, `\!`, `\ `}
	closingBrackets = []string{")", "]", `\}`}

	simpleTerms = map[string]term{
		`\pi`: {kind: kindSymbol, text: "π"}, "π": {kind: kindSymbol, text: "π"},
		`\infty`: {kind: kindSymbol, text: "∞"}, "∞": {kind: kindSymbol, text: "∞"},
		`\ln`: {kind: kindFunction, text: "ln"}, `\lg`: {kind: kindFunction, text: "lg"},
		`\sin`: {kind: kindFunction, text: "sin"}, `\cos`: {kind: kindFunction, text: "cos"},
		`\tan`:   {kind: kindFunction, text: "tan"},
		`\times`: {kind: kindOperator, text: "×"}, `\cdot`: {kind: kindOperator, text: "×"},
		"×": {kind: kindOperator, text: "×"}, "/": {kind: kindOperator, text: "/"},
		`\%`: {kind: kindOperator, text: "%"}, "°": {kind: kindOperator, text: "°"},
		":": {kind: kindOperator, text: ":"},
		"+": {kind: kindBoundary, text: "+"}, "-": {kind: kindBoundary, text: "-"},
		`\pm`: {kind: kindBoundary, text: "±"}, ",": {kind: kindBoundary, text: ","},
		"=": {kind: kindBoundary, text: "="}, `\cup`: {kind: kindBoundary, text: "∪"},
		"<": {kind: kindBoundary, text: "<"}, ">": {kind: kindBoundary, text: ">"},
		`\le`: {kind: kindBoundary, text: "≤"}, `\leq`: {kind: kindBoundary, text: "≤"},
		`\ge`: {kind: kindBoundary, text: "≥"}, `\geq`: {kind: kindBoundary, text: "≥"},
	}
)

// convertTeXToLinear rewrites a formula as one line without spaces, such as 2√3/3. It reports false
// for any notation that it does not know.
func convertTeXToLinear(tex string) (string, bool) {
	tex = shortFractionPattern.ReplaceAllString(tex, `\frac{$1}{$2}`)
	tex = uprightLetterPattern.ReplaceAllString(tex, " $1")
	tex = degreePattern.ReplaceAllString(tex, "°")
	tokens := slices.DeleteFunc(texTokenPattern.FindAllString(tex, -1), func(token string) bool {
		return slices.Contains(spacingTokens, token)
	})
	parser := texParser{tokens: tokens}
	terms := parser.parseTerms()
	return joinTerms(terms), !parser.hasFailed && len(parser.tokens) == 0
}

type texParser struct {
	tokens    []string
	hasFailed bool
}

func (p *texParser) peekToken() string {
	if len(p.tokens) == 0 {
		return ""
	}
	return p.tokens[0]
}

func (p *texParser) takeToken() string {
	token := p.peekToken()
	p.failIf(token == "")
	p.tokens = p.tokens[min(1, len(p.tokens)):]
	return token
}

func (p *texParser) failIf(condition bool) {
	p.hasFailed = p.hasFailed || condition
}

// parseTerms reads up to a closing bracket or brace, or the end.
func (p *texParser) parseTerms() []term {
	var terms []term
	for !p.hasFailed && p.peekToken() != "" && p.peekToken() != "}" && !slices.Contains(closingBrackets, p.peekToken()) {
		current := p.parseTerm()
		if p.peekToken() == "^" {
			current = p.parsePower(current)
		}
		if len(terms) > 0 {
			previous := terms[len(terms)-1]
			// Without spaces, a number would merge with the factor before it. A fraction after a
			// number may be a mixed number or a product.
			p.failIf(current.startsWithDigit() && previous.isFactor() && current.kind != kindFraction)
			p.failIf(current.kind == kindFraction && previous.kind == kindNumber)
		}
		terms = append(terms, current)
	}
	p.failIf(len(terms) == 0)
	return terms
}

func (p *texParser) parseTerm() term {
	token := p.takeToken()
	switch {
	case numberPattern.MatchString(token):
		return term{kind: kindNumber, text: removeSpaces(token)}
	case letterPattern.MatchString(token):
		return term{kind: kindSymbol, text: token}
	case token == "(" || token == "[" || token == `\{`:
		inner := joinTerms(p.parseTerms())
		closing := p.takeToken()
		p.failIf(!slices.Contains(closingBrackets, closing))
		return term{kind: kindGroup, text: strings.TrimPrefix(token, `\`) + inner + strings.TrimPrefix(closing, `\`)}
	case token == `\frac` || token == `\dfrac` || token == `\tfrac`:
		numerator, denominator := p.parseArgument(), p.parseArgument()
		return term{kind: kindFraction, text: formatNumerator(numerator) + "/" + formatDenominator(denominator)}
	case token == `\sqrt`:
		return buildPrefixedTerm(kindRoot, "√", p.parseArgument())
	default:
		simple, isKnown := simpleTerms[token]
		p.failIf(!isKnown)
		return simple
	}
}

func (p *texParser) parsePower(base term) term {
	p.takeToken()
	p.failIf(!base.isAtom())
	return buildPrefixedTerm(kindPower, base.text+"^", p.parseArgument())
}

// parseArgument reads a braced list or a one-character argument. That excludes the index of
// \sqrt[3]{x}, and x^23, which TeX reads as x²·3.
func (p *texParser) parseArgument() []term {
	if p.peekToken() != "{" {
		argument := p.parseTerm()
		p.failIf(!argument.isAtom() || len([]rune(argument.text)) != 1)
		return []term{argument}
	}
	p.takeToken()
	terms := p.parseTerms()
	p.failIf(p.takeToken() != "}")
	return terms
}

func (t term) isAtom() bool {
	return t.kind == kindNumber || t.kind == kindSymbol || t.kind == kindGroup
}

func (t term) isFactor() bool {
	return t.isAtom() || t.kind == kindRoot || t.kind == kindPower || t.kind == kindFraction
}

func (t term) startsWithDigit() bool {
	return numberPattern.MatchString(t.text)
}

func buildPrefixedTerm(kind termKind, prefix string, argument []term) term {
	enclosedText := prefix + encloseTerms(argument)
	if len(argument) == 1 && argument[0].isAtom() {
		return term{kind: kind, text: prefix + argument[0].text, enclosedText: enclosedText}
	}
	return term{kind: kind, text: enclosedText, enclosedText: enclosedText}
}

func formatNumerator(terms []term) string {
	if slices.ContainsFunc(terms, func(t term) bool { return !t.isFactor() || t.kind == kindFraction }) {
		return encloseTerms(terms)
	}
	return joinTerms(terms)
}

func formatDenominator(terms []term) string {
	if len(terms) > 1 {
		return encloseTerms(terms)
	}
	return formatNumerator(terms)
}

func encloseTerms(terms []term) string {
	return "(" + joinTerms(terms) + ")"
}

func joinTerms(terms []term) string {
	boundary := []term{{kind: kindBoundary}}
	padded := slices.Concat(boundary, terms, boundary)
	var text strings.Builder
	for index, current := range terms {
		text.WriteString(formatTerm(padded[index], current, padded[index+2]))
	}
	return text.String()
}

func formatTerm(previous, current, next term) string {
	switch {
	case current.kind == kindFraction && (previous.kind != kindBoundary || next.kind != kindBoundary):
		return "(" + current.text + ")"
	case current.kind == kindRoot && next.text == "π":
		// 40√2π is the usual way to write this product.
		return current.text
	case current.enclosedText != "" && (next.isFactor() || next.kind == kindFunction):
		return current.enclosedText
	default:
		return current.text
	}
}
