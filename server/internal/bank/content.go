package bank

import (
	"crypto/sha256"
	"encoding/json"
	"slices"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/text/width"

	"ashore/internal/database"
	"ashore/internal/sliceutil"
)

// QuestionType is the way in which a question is answered. True/false is a TypeSingle.
type QuestionType string

// The question types.
const (
	TypeSingle  QuestionType = "single"
	TypeMulti   QuestionType = "multi"
	TypeFill    QuestionType = "fill"
	TypeWritten QuestionType = "written"
)

// IsChoice reports whether the question is answered with option letters.
func (t QuestionType) IsChoice() bool {
	return t == TypeSingle || t == TypeMulti
}

const (
	defaultObjectivePoints = 1
	defaultWrittenPoints   = 10
)

// Content is the editable part of a question.
type Content struct {
	ChapterID uuid.UUID    `json:"chapterId"`
	Type      QuestionType `json:"type"`
	// Passage is the text that a group of questions shares. Questions of one subject with the same
	// passage form a group, ordered by the 1-based PassageIndex.
	Passage      string   `json:"passage,omitempty"`
	PassageIndex int      `json:"passageIndex,omitempty"`
	Stem         string   `json:"stem"`
	Options      []string `json:"options"`
	// Answer holds letters for a choice, one key per blank for a fill-in, and the model answer for
	// a written question.
	Answer []string `json:"answer"`
	// AcceptedAnswers are the forms that an editor added for each blank, without the derived ones.
	AcceptedAnswers [][]string `json:"acceptedAnswers"`
	Explanation     string     `json:"explanation"`
	Points          float64    `json:"points"`
	ExamYear        int        `json:"examYear,omitempty"`
	SourcePaper     string     `json:"sourcePaper,omitempty"`
}

// Normalize returns the canonical form of the content, so that equal questions have equal
// digests: trimmed text with LF line endings, sorted answer letters, one list of accepted answers
// per blank, default points and no nil slice. Call it before Validate and Summarize.
func (c Content) Normalize() Content {
	c.Passage = normalizeText(c.Passage)
	c.Stem = normalizeText(c.Stem)
	c.Options = normalizeTexts(c.Options)
	c.Answer = normalizeTexts(c.Answer)
	c.Explanation = normalizeText(c.Explanation)
	c.SourcePaper = normalizeText(c.SourcePaper)
	if c.Passage == "" {
		c.PassageIndex = 0
	}
	if c.Type.IsChoice() {
		c.Answer = normalizeLetters(c.Answer)
	}
	c.AcceptedAnswers = c.normalizeAcceptedAnswers()
	if c.Points == 0 {
		c.Points = defaultObjectivePoints
		if c.Type == TypeWritten {
			c.Points = defaultWrittenPoints
		}
	}
	return c
}

func (c Content) normalizeAcceptedAnswers() [][]string {
	if c.Type != TypeFill {
		return [][]string{}
	}
	blanks := make([][]string, max(len(c.Answer), len(c.AcceptedAnswers)))
	copy(blanks, c.AcceptedAnswers)
	for index, forms := range blanks {
		blanks[index] = removeEmptyAndRepeated(normalizeTexts(forms))
	}
	// A surplus list that holds forms is left for Validate to report.
	for len(blanks) > len(c.Answer) && len(blanks[len(blanks)-1]) == 0 {
		blanks = blanks[:len(blanks)-1]
	}
	return blanks
}

// Summarize computes the Summary of normalized content in the given subject.
func (c Content) Summarize(subjectCode string) Summary {
	summary := Summary{
		ChapterID:      c.ChapterID,
		Type:           c.Type,
		PassageID:      c.ComputePassageID(subjectCode),
		HasExplanation: c.Explanation != "",
		SearchText:     foldSearchText(c.Stem),
		MatchKey:       c.ComputeMatchKey(subjectCode),
		ContentHash:    computeDigest(c),
	}
	if c.ExamYear != 0 {
		summary.ExamYear = &c.ExamYear
	}
	return summary
}

// ComputeMatchKey returns Summary.MatchKey. The content need not be normalized.
func (c Content) ComputeMatchKey(subjectCode string) uuid.UUID {
	return computeDigest([]any{subjectCode, normalizeText(c.Passage), normalizeText(c.Stem), normalizeTexts(c.Options)})
}

// ComputePassageID returns the id of the question's group, or nil if it has no passage. The id is
// a digest of the text, so the questions of a group always agree on their passage.
func (c Content) ComputePassageID(subjectCode string) *uuid.UUID {
	if c.Passage == "" {
		return nil
	}
	return new(computeDigest([]string{subjectCode, c.Passage}))
}

func computeDigest(value any) uuid.UUID {
	const customUUIDVersion = 8
	// Marshal fails only for points that are not finite, which Validate refuses.
	encoded, _ := json.Marshal(value)
	return uuid.NewHash(sha256.New(), uuid.Nil, encoded, customUUIDVersion)
}

func foldSearchText(text string) string {
	return strings.ToLower(width.Fold.String(text))
}

// normalizeText also drops NUL, which PostgreSQL cannot store.
func normalizeText(text string) string {
	return database.CleanText(strings.ReplaceAll(text, "\r\n", "\n"))
}

func normalizeTexts(texts []string) []string {
	return sliceutil.Map(texts, normalizeText)
}

func normalizeLetters(letters []string) []string {
	normalized := sliceutil.Map(letters, func(letter string) string { return strings.ToUpper(normalizeBlank(letter)) })
	slices.Sort(normalized)
	return slices.Compact(normalized)
}

func removeEmptyAndRepeated(texts []string) []string {
	distinct := make([]string, 0, len(texts))
	for _, text := range texts {
		if text != "" && !slices.Contains(distinct, text) {
			distinct = append(distinct, text)
		}
	}
	return distinct
}
