package plan

import (
	"slices"

	"github.com/google/uuid"
)

// Chapter is a node of the two-level syllabus. The zero value means "no chapter".
type Chapter struct {
	ID uuid.UUID
	// Weight is positive and comparable between chapters of the same subject.
	Weight       int
	HasQuestions bool
	Children     []Chapter
}

// assignChapters returns one chapter per day of phase, in syllabus order. Each chapter gets one
// day, and the other days are divided by weight. A phase too short for that uses the top-level
// chapters, and then the heaviest of those. Sprint days have no chapter.
func assignChapters(syllabus []Chapter, phase Phase, studiedIDs map[uuid.UUID]bool) []Chapter {
	if phase.Name == Sprint || len(syllabus) == 0 {
		return make([]Chapter, phase.DayCount)
	}
	if phase.Name != Foundation {
		studiedIDs = nil
	}
	chapters := omitStudied(listLeaves(syllabus), studiedIDs)
	if len(chapters) > phase.DayCount {
		chapters = omitStudied(syllabus, studiedIDs)
	}

	reservedDaysEach := min(phase.DayCount/len(chapters), 1)
	weights := make([]int, len(chapters))
	for index, chapter := range chapters {
		weights[index] = chapter.Weight
	}

	dailyChapters := make([]Chapter, 0, phase.DayCount)
	for index, dayCount := range apportion(phase.DayCount-reservedDaysEach*len(chapters), weights) {
		dailyChapters = append(dailyChapters, slices.Repeat(chapters[index:index+1], reservedDaysEach+dayCount)...)
	}
	return dailyChapters
}

func listLeaves(syllabus []Chapter) []Chapter {
	var leaves []Chapter
	for _, chapter := range syllabus {
		if len(chapter.Children) == 0 {
			leaves = append(leaves, chapter)
		}
		leaves = append(leaves, chapter.Children...)
	}
	return leaves
}

// omitStudied returns the chapters that are not in studiedIDs, or all of them if none remains.
func omitStudied(chapters []Chapter, studiedIDs map[uuid.UUID]bool) []Chapter {
	remaining := slices.DeleteFunc(slices.Clone(chapters), func(chapter Chapter) bool {
		return studiedIDs[chapter.ID]
	})
	if len(remaining) == 0 {
		return chapters
	}
	return remaining
}
