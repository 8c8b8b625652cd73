package practice

import (
	"bytes"
	"cmp"
	"slices"
)

const redoCountToMaster = 2

// ReplayEvents applies one user's events for one question in (At, ID) order, so the result does not
// depend on the order of delivery. It returns nil if the question is not in the notebook. The app
// has the same rules; common/testdata/notebookCases.json runs against both.
func ReplayEvents(events []NotebookEvent) *WrongItem {
	var item *WrongItem
	for _, event := range slices.SortedFunc(slices.Values(events), compareEvents) {
		item = applyEvent(item, event)
	}
	return item
}

func compareEvents(first, second NotebookEvent) int {
	return cmp.Or(first.At.Compare(second.At), bytes.Compare(first.ID[:], second.ID[:]))
}

func applyEvent(item *WrongItem, event NotebookEvent) *WrongItem {
	if event.Kind == EventAttempt && !event.Correct {
		next := WrongItem{UserID: event.UserID, QuestionID: event.QuestionID, TimesWrong: 1, LastWrongAt: event.At}
		if item != nil {
			next.TimesWrong += item.TimesWrong
		}
		return &next
	}
	if item == nil || event.Kind == EventDelete {
		return nil
	}

	next := *item
	if event.Kind == EventMark {
		next.Mastered = event.Mastered
		if !event.Mastered {
			next.CorrectRedoCount = 0
		}
	} else if event.IsRedo {
		next.LastRedoAt = &event.At
		next.CorrectRedoCount = min(item.CorrectRedoCount+1, redoCountToMaster)
		next.Mastered = item.Mastered || next.CorrectRedoCount == redoCountToMaster
	}
	return &next
}
