// Package bank holds the syllabus and the question bank: question content, its published
// versions, grading, and the sync that copies the bank to devices.
package bank

import "github.com/google/uuid"

// Name is a name in English and Chinese.
type Name struct {
	En string `json:"en"`
	Zh string `json:"zh"`
}

// TargetScores are the scores that a student aims for at each school tier.
type TargetScores struct {
	Top     int
	Key     int
	Regular int
}

// Subject is one paper of the exam.
type Subject struct {
	Code         string `gorm:"primaryKey"`
	Position     int
	Name         Name `gorm:"embedded;embeddedPrefix:name_"`
	ShortName    Name `gorm:"embedded;embeddedPrefix:short_name_"`
	Category     string
	FullMarks    int
	SyllabusYear int
	TargetScores TargetScores     `gorm:"embedded;embeddedPrefix:target_"`
	Variants     []SubjectVariant `gorm:"foreignKey:SubjectCode"`
	Chapters     []Chapter        `gorm:"foreignKey:SubjectCode"`
}

// SubjectVariant is an edition of a subject's paper, such as Maths II.
type SubjectVariant struct {
	SubjectCode string `gorm:"primaryKey"`
	Code        string `gorm:"primaryKey"`
	Position    int
	Name        Name `gorm:"embedded;embeddedPrefix:name_"`
}

// Chapter is a node of a subject's two-level syllabus. A top-level chapter may have no children.
type Chapter struct {
	ID          uuid.UUID
	SubjectCode string
	ParentID    *uuid.UUID
	Position    int
	Name        Name `gorm:"embedded;embeddedPrefix:name_"`
	// Weight is the chapter's share of the subject's marks in percent. A parent's weight includes
	// those of its children.
	Weight float64
	// Variants are the codes of the variants that examine the chapter; empty means all of them.
	Variants   []string `gorm:"serializer:json"`
	IsUnsorted bool
}

// PaperPreset lists the papers that candidates for one specialised subject and track usually sit.
type PaperPreset struct {
	SpecialSubject string        `gorm:"primaryKey"`
	Track          string        `gorm:"primaryKey"`
	Name           Name          `gorm:"embedded;embeddedPrefix:name_"`
	Papers         []PresetPaper `gorm:"serializer:json"`
}

// PresetPaper is a subject code and, where the subject has variants, a variant code.
type PresetPaper struct {
	Subject string  `json:"subject"`
	Variant *string `json:"variant,omitempty"`
}
