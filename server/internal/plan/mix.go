package plan

import (
	"slices"

	"github.com/google/uuid"
)

const (
	// A subject's daily minutes are never divided into tasks shorter than minTaskMinutes.
	minTaskMinutes = 15
	maxTaskMinutes = 120
	minuteStep     = 5
)

// Tier is the rank of the student's target school.
type Tier string

// The tiers, from the most selective.
const (
	TierTop     Tier = "top"
	TierKey     Tier = "key"
	TierRegular Tier = "regular"
)

// kindMix divides a subject's daily minutes between two kinds of task.
type kindMix struct {
	primary          Kind
	secondary        Kind
	secondaryPercent map[Tier]int
}

// A more selective tier spends more time on new questions, and less on reading and review.
var kindMixes = map[PhaseName]kindMix{
	Foundation:    {KindStudy, KindDrill, map[Tier]int{TierTop: 50, TierKey: 40, TierRegular: 30}},
	Strengthening: {KindDrill, KindReview, map[Tier]int{TierTop: 20, TierKey: 30, TierRegular: 40}},
	Sprint:        {KindMixed, KindReview, map[Tier]int{TierTop: 30, TierKey: 40, TierRegular: 50}},
}

// buildTasks returns a subject's tasks for one day. Their minutes sum to minutes.
func (mix kindMix) buildTasks(tier Tier, subject Subject, chapter Chapter, minutes int) []Task {
	primary := resolveTask(mix.primary, subject, chapter)
	secondary := resolveTask(mix.secondary, subject, chapter)
	if primary == secondary || minutes < 2*minTaskMinutes {
		return splitTask(primary, minutes)
	}
	secondaryMinutes := max(roundPercent(minutes, mix.secondaryPercent[tier])/minuteStep*minuteStep, minTaskMinutes)
	return append(splitTask(primary, minutes-secondaryMinutes), splitTask(secondary, secondaryMinutes)...)
}

// resolveTask returns a task of kind, or self-study where the bank has no questions for it.
func resolveTask(kind Kind, subject Subject, chapter Chapter) Task {
	switch {
	case kind == KindPaper:
		return Task{Subject: subject.Code, Kind: KindPaper}
	case !subject.HasQuestions || kind == KindStudy:
		return Task{Subject: subject.Code, Kind: KindStudy, RefID: chapter.ID}
	case kind != KindDrill:
		return Task{Subject: subject.Code, Kind: kind}
	case chapter.ID == uuid.Nil:
		return Task{Subject: subject.Code, Kind: KindMixed}
	case chapter.HasQuestions:
		return Task{Subject: subject.Code, Kind: KindDrill, RefID: chapter.ID}
	default:
		return Task{Subject: subject.Code, Kind: KindStudy, RefID: chapter.ID}
	}
}

// splitTask returns task in as few equal parts as maxTaskMinutes allows; none if minutes is 0.
// A paper is one sitting, so it is never divided.
func splitTask(task Task, minutes int) []Task {
	partCount := (minutes + maxTaskMinutes - 1) / maxTaskMinutes
	if task.Kind == KindPaper {
		partCount = min(partCount, 1)
	}
	parts := slices.Repeat([]Task{task}, partCount)
	for index, partMinutes := range apportion(minutes, slices.Repeat([]int{1}, partCount)) {
		parts[index].Minutes = partMinutes
		if partCount > 1 {
			parts[index].Part = index + 1
		}
	}
	return parts
}
