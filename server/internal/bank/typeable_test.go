package bank_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ashore/internal/bank"
)

func TestIsTypeable(t *testing.T) {
	cases := map[string]struct {
		keys       []string
		addedForms [][]string
		expected   bool
	}{
		"plain text":                     {keys: []string{"stack"}, expected: true},
		"a formula with a derived form":  {keys: []string{`$\frac{1}{2}$`}, expected: true},
		"a formula with no derived form": {keys: []string{`$\sqrt[3]{x}$`}},
		"a formula with an added form":   {keys: []string{`$\sqrt[3]{x}$`}, addedForms: [][]string{{"x^(1/3)"}}, expected: true},
		"one of two blanks has no form":  {keys: []string{"2", `$\sqrt[3]{x}$`}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			content := bank.Content{Type: bank.TypeFill, Answer: testCase.keys, AcceptedAnswers: testCase.addedForms}.Normalize()
			version := bank.QuestionVersion{Content: content, DerivedAnswers: content.DeriveAnswers()}

			assert.Equal(t, testCase.expected, version.BuildAnswerKey().IsTypeable())
		})
	}
}
