package bank

import (
	"slices"
	"strings"
)

// IsTypeable reports whether every blank of a fill-in has an accepted form that a phone keyboard
// can produce. Papers and homework have no self-marking of blanks, so they refuse other fill-ins.
// It is true for every other type of question.
func (key AnswerKey) IsTypeable() bool {
	for _, forms := range key.AcceptedAnswers {
		if !slices.ContainsFunc(forms, isTypeableForm) {
			return false
		}
	}
	return true
}

func isTypeableForm(form string) bool {
	return !isFormula(form) && !strings.Contains(form, `\frac`) && !strings.Contains(form, `\sqrt`)
}
