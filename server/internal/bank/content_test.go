package bank_test

import (
	"math"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/bank"
	"ashore/internal/bank/banktest"
)

func TestValidate_NamesTheFieldAndTheCause(t *testing.T) {
	for expected, change := range map[string]func(*bank.Content){
		"stem required":              func(c *bank.Content) { c.Stem = " \n" },
		"stem too_long":              func(c *bank.Content) { c.Stem = strings.Repeat("题", bank.MaxTextLength+1) },
		"type unknown_type":          func(c *bank.Content) { c.Type = "essay" },
		"options option_count":       func(c *bank.Content) { c.Options = []string{"one"} },
		"options empty_option":       func(c *bank.Content) { c.Options[2] = "" },
		"options unexpected_options": func(c *bank.Content) { c.Type = bank.TypeFill },
		"answer required":            func(c *bank.Content) { c.Answer = nil },
		"answer unknown_option":      func(c *bank.Content) { c.Answer = []string{"E"} },
		"answer answer_count":        func(c *bank.Content) { c.Answer = []string{"A", "B"} },
		"points out_of_range":        func(c *bank.Content) { c.Points = math.NaN() },
		"examYear out_of_range":      func(c *bank.Content) { c.ExamYear = 24 },
		"passageIndex out_of_range":  func(c *bank.Content) { c.Passage = "A passage." },
	} {
		t.Run(expected, func(t *testing.T) {
			content := banktest.NewSingle("A stem", "A")
			change(&content)

			problems := content.Normalize().Validate()

			require.NotEmpty(t, problems)
			assert.Equal(t, expected, problems[0].Field+" "+problems[0].Code)
		})
	}
}

func TestSummarize_IgnoresDifferencesThatNormalizeRemoves(t *testing.T) {
	expected := banktest.NewSingle("First\nsecond", "B").Normalize().Summarize("maths")

	actual := banktest.NewSingle(" First\r\nsecond\n", "ｂ").Normalize().Summarize("maths")

	assert.Equal(t, expected, actual)
}

func TestSummarize_KeepsTheMatchKeyWhenTheAnswerChanges(t *testing.T) {
	before := banktest.NewSingle("A stem", "A").Normalize().Summarize("maths")

	after := banktest.NewSingle("A stem", "B").Normalize().Summarize("maths")

	assert.Equal(t, before.MatchKey, after.MatchKey)
	assert.NotEqual(t, before.ContentHash, after.ContentHash)
}
