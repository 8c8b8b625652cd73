package bank_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"ashore/internal/bank"
)

func TestDeriveForms_ReturnsTypeableForms(t *testing.T) {
	for key, expected := range map[string][]string{
		`$\frac{1}{2}$.`:                  {"1/2", "0.5"},
		`\(\dfrac12\)`:                    {"1/2", "0.5"},
		`\frac{3}{4}`:                     {"3/4", "0.75"},
		`$$-\frac{10}{3}$$`:               {"-10/3"},
		`$\frac{-1}{4}$`:                  {"-1/4", "-0.25"},
		`$7 .$`:                           {"7"},
		`-8 .`:                            {"-8"},
		`0.50`:                            {"0.5", "1/2"},
		`2³`:                              {"2^3"},
		`10⁻³`:                            {"10^(-3)"},
		`√15`:                             {"√(15)", "sqrt(15)"},
		`$\frac{2 \sqrt{3}}{3}$`:          {"2√3/3", "2√(3)/3", "2sqrt(3)/3"},
		`$\sqrt{x+1}$`:                    {"√(x+1)", "sqrt(x+1)"},
		`$\sqrt{x} y$`:                    {"√(x)y", "sqrt(x)y"},
		`$\frac{2 \pi}{3}$`:               {"2π/3", "2pi/3"},
		`$\frac{1}{2\pi}$`:                {"1/(2π)", "1/(2pi)"},
		`$\frac{1}{2}\pi$`:                {"(1/2)π", "π/2", "(1/2)pi", "pi/2"},
		`$\frac{n-1}{n+1}$`:               {"(n-1)/(n+1)"},
		`$\frac{\frac{1}{2}}{x}$`:         {"(1/2)/x"},
		`$e^{2x}$`:                        {"e^(2x)"},
		`$e^{2}x$`:                        {"e^(2)x"},
		`$1-\ln 2$`:                       {"1-ln2"},
		`$\ln\frac{1}{2}$`:                {"ln(1/2)"},
		`$45^{\circ}$`:                    {"45°"},
		`$\left[0,+\infty\right)$`:        {"[0,+∞)", "[0,∞)"},
		`$\frac{\mathrm{x}^{2}}{4}+y=1$。`: {"x^2/4+y=1"},
		`x = 2`:                           {"x=2"},
		`2 和 5`:                           {"2和5"},
		`实践。`:                             {"实践"},
	} {
		t.Run(key, func(t *testing.T) {
			assert.ElementsMatch(t, expected, bank.DeriveForms(key))
		})
	}
}

func TestDeriveForms_ReturnsNothingWhenInDoubt(t *testing.T) {
	for _, key := range []string{
		`$1\frac{1}{2}$`, `$\sqrt[3]{8}$`, `$2^{3} 5$`, `$\sqrt{2} 3$`, `$x^23$`, `$\sqrt 23$`, `$x_{1}$`, `$\frac{1}{2}^{2}$`,
		`$\begin{pmatrix}1&0\end{pmatrix}$`, `$\frac{1}{2$`, `$\frac{}{2}$`, `$(1$`, `$1$ or $2$`, `$x^$`, `$\vec{a}$`,
		`1 2`, `0010`, `1/3`, `1/0`, `0.333...`, `802.11`, `192.168.0.1`, `New York`, `2 apples`, `$20`, `2³5`,
	} {
		t.Run(key, func(t *testing.T) {
			assert.Empty(t, bank.DeriveForms(key))
		})
	}
}

func FuzzDeriveForms(f *testing.F) {
	for _, key := range []string{
		`$\frac{2\sqrt{3}}{\pi^2}$.`, `(0.5, √2]`, `10⁻³`, `$\left[0,+\infty\right)$`, `\(\dfrac12\)`, `-0.125`, `$x^$`, `2 和 5`,
		"$" + strings.Repeat(`\sqrt{(`, 140) + "$",
	} {
		f.Add(key)
	}

	f.Fuzz(func(t *testing.T, key string) {
		answerKey := buildAnswerKey(bank.Content{Type: bank.TypeFill, Answer: []string{key}})

		for _, form := range answerKey.AcceptedAnswers[0][min(1, len(answerKey.AcceptedAnswers[0])):] {
			assert.True(t, bank.GradeResponse(answerKey, bank.Response{Values: []string{form}}), "%q", form)
		}
	})
}
