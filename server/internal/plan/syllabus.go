package plan

import (
	"maps"
	"math"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/bank"
	"ashore/internal/exam"
)

// chapterWeightScale converts the bank's percentages to integers with two decimal places.
const chapterWeightScale = 100

// loadSubjects returns the profile's subjects in the bank's order, narrowed to its variants.
func loadSubjects(db *gorm.DB, profile Profile) ([]Subject, error) {
	bankSubjects, err := bank.ListSubjects(db)
	if err != nil {
		return nil, err
	}
	if err := validatePapers(profile, bankSubjects); err != nil {
		return nil, err
	}
	practisableIDs, err := loadPractisableChapterIDs(db, slices.Collect(maps.Keys(profile.Levels)))
	if err != nil {
		return nil, err
	}

	var papers []exam.Paper
	if err := db.Distinct("subject_code", "variant").Find(&papers, "published").Error; err != nil {
		return nil, err
	}

	var subjects []Subject
	for _, subject := range bankSubjects {
		if level, isChosen := profile.Levels[subject.Code]; isChosen {
			variantCode := profile.Variants[subject.Code]
			chapters, hasQuestions := buildSyllabus(subject.Chapters, variantCode, practisableIDs)
			hasPapers := slices.ContainsFunc(papers, func(paper exam.Paper) bool {
				return paper.SubjectCode == subject.Code && (paper.Variant == "" || variantCode == "" || paper.Variant == variantCode)
			})
			subjects = append(subjects, Subject{subject.Code, level, subject.FullMarks, hasQuestions, hasPapers, chapters})
		}
	}
	return subjects, nil
}

// loadPractisableChapterIDs returns the chapters that have a question in the practice bank.
func loadPractisableChapterIDs(db *gorm.DB, subjectCodes []string) (map[uuid.UUID]bool, error) {
	questions := db.Model(&bank.Question{}).Select("1").
		Where("chapter_id = chapters.id AND state = ? AND in_practice_bank", bank.StatePublished)
	return loadIDSet(db.Model(&bank.Chapter{}).Where("subject_code IN ? AND EXISTS (?)", subjectCodes, questions), "id")
}

// buildSyllabus returns the chapter tree of a variant, or of all variants if variantCode is empty.
// The Unsorted chapter is not in the tree, but counts towards hasQuestions.
func buildSyllabus(bankChapters []bank.Chapter, variantCode string, practisableIDs map[uuid.UUID]bool) (syllabus []Chapter, hasQuestions bool) {
	for _, bankChapter := range bankChapters {
		if bankChapter.ParentID != nil || !isInVariant(bankChapter, variantCode) {
			continue
		}
		chapter := toChapter(bankChapter, practisableIDs)
		for _, child := range bankChapters {
			if child.ParentID != nil && *child.ParentID == chapter.ID && isInVariant(child, variantCode) {
				chapter.Children = append(chapter.Children, toChapter(child, practisableIDs))
				chapter.HasQuestions = chapter.HasQuestions || practisableIDs[child.ID]
			}
		}
		hasQuestions = hasQuestions || chapter.HasQuestions
		if !bankChapter.IsUnsorted {
			syllabus = append(syllabus, chapter)
		}
	}
	return syllabus, hasQuestions
}

func isInVariant(chapter bank.Chapter, variantCode string) bool {
	return variantCode == "" || len(chapter.Variants) == 0 || slices.Contains(chapter.Variants, variantCode)
}

func toChapter(chapter bank.Chapter, practisableIDs map[uuid.UUID]bool) Chapter {
	weight := max(int(math.Round(chapter.Weight*chapterWeightScale)), 1)
	return Chapter{ID: chapter.ID, Weight: weight, HasQuestions: practisableIDs[chapter.ID]}
}
