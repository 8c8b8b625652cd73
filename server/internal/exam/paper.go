// Package exam holds mock papers and the timed results of the students who sit them.
package exam

import (
	"math"
	"time"

	"github.com/google/uuid"

	"ashore/internal/bank"
	"ashore/internal/sliceutil"
)

// Points is a number of marks in hundredths, so that sums are exact.
type Points int

const pointsPerMark = 100

func toPoints(marks float64) Points {
	return Points(math.Round(marks * pointsPerMark))
}

func (p Points) toMarks() float64 {
	return float64(p) / pointsPerMark
}

// Paper is a mock paper. An unpublished one may be incomplete.
type Paper struct {
	ID          uuid.UUID
	SubjectCode string
	// Variant is empty for a paper that serves every variant of its subject.
	Variant     string
	Title       string
	DurationMin int
	FullMarks   Points
	Sections    []Section `gorm:"serializer:json"`
	Published   bool
	// Revision increases with every edit and detects a stale one.
	Revision  int
	CreatedAt time.Time
}

// TableName implements gorm's schema.Tabler.
func (Paper) TableName() string {
	return "mock_papers"
}

// Section is a run of questions of one type.
type Section struct {
	Name string            `json:"name"`
	Type bank.QuestionType `json:"type"`
	// Points is the value of each question that has none of its own.
	Points Points `json:"points"`
	// ExpectedCount and ExpectedPoints are the totals that a blueprint requires, or zero.
	ExpectedCount  int               `json:"expectedCount,omitempty"`
	ExpectedPoints Points            `json:"expectedPoints,omitempty"`
	Questions      []SectionQuestion `json:"questions"`
}

// SectionQuestion is one question of a section.
type SectionQuestion struct {
	ID uuid.UUID `json:"id"`
	// Points overrides the section's points unless it is zero.
	Points Points `json:"points,omitempty"`
	// Version is set only in a result's copy of the section.
	Version int `json:"version,omitempty"`
}

func (s Section) getQuestionPoints(question SectionQuestion) Points {
	if question.Points != 0 {
		return question.Points
	}
	return s.Points
}

func (s Section) sumPoints() Points {
	var total Points
	for _, question := range s.Questions {
		total += s.getQuestionPoints(question)
	}
	return total
}

// item is a question with what it inherits from its section.
type item struct {
	bank.VersionID
	sectionIndex int
	questionType bank.QuestionType
	points       Points
}

func (i item) isWritten() bool {
	return i.questionType == bank.TypeWritten
}

func listItems(sections []Section) []item {
	var items []item
	for sectionIndex, section := range sections {
		for _, question := range section.Questions {
			items = append(items, item{
				VersionID:    bank.VersionID{QuestionID: question.ID, Version: question.Version},
				sectionIndex: sectionIndex,
				questionType: section.Type,
				points:       section.getQuestionPoints(question),
			})
		}
	}
	return items
}

func listVersionIDs(sections []Section) []bank.VersionID {
	return sliceutil.Map(listItems(sections), func(item item) bank.VersionID { return item.VersionID })
}
