package plan

import (
	"fmt"
	"time"

	"github.com/google/uuid"
)

// Kind is the type of work that a task names.
type Kind string

// The task kinds.
const (
	KindSession Kind = "session" // An owned class; RefID is the session.
	KindStudy   Kind = "study"   // Timed self-study; RefID is a chapter, or nil for the whole subject.
	KindDrill   Kind = "drill"   // Questions from one chapter; RefID is the chapter.
	KindMixed   Kind = "mixed"   // Questions from the whole subject.
	KindPaper   Kind = "paper"   // A timed mock paper of the subject.
	KindReview  Kind = "review"  // The subject's wrong-answer notebook.
)

// Changing this value changes every task id and detaches the stored ticks.
var taskIDNamespace = uuid.MustParse("6f0c1d52-8a3e-4b7f-9c41-2d5e7a90b6c3")

// Task is one item of work, independent of the date on which it is scheduled.
type Task struct {
	Subject string    `json:"subject"`
	Kind    Kind      `json:"kind"`
	RefID   uuid.UUID `json:"refId,omitzero"`
	// Part numbers the pieces of work longer than maxTaskMinutes from 1, and is 0 otherwise.
	Part    int `json:"part,omitzero"`
	Minutes int `json:"minutes"`
}

// DeriveID returns the id of the task on date. The id ignores Minutes, and the first part has
// the id of the undivided task, so a tick survives a change of hours or levels.
func (task Task) DeriveID(date time.Time) uuid.UUID {
	name := fmt.Appendf(nil, "%s/%s/%s/%s/%d",
		date.Format(time.DateOnly), task.Subject, task.Kind, task.RefID, max(task.Part, 1))
	return uuid.NewSHA1(taskIDNamespace, name)
}

// Day holds the tasks of one date, in display order.
type Day struct {
	Date  time.Time
	Phase PhaseName
	Tasks []Task
}
