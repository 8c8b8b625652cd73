package exam

import (
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"ashore/internal/apperror"
	"ashore/internal/bank"
	"ashore/internal/sliceutil"
	"ashore/internal/timeutil"
)

// gracePeriod is how long after the deadline the server waits for a submission.
const gracePeriod = 2 * time.Minute

var errQuestionNotInPaper = apperror.InvalidField("invalid_request", "questionId", "must be a question of the result")

// State is the stage of a Result.
type State string

// An open result is submitted by its student or closed by the server. A closed one becomes
// submitted when an offline submission arrives. The answers of a submitted one never change.
const (
	StateOpen      State = "open"
	StateClosed    State = "closed"
	StateSubmitted State = "submitted"
)

// Answer is the latest response to one question. Correct is set once the result is scored.
type Answer struct {
	QuestionID uuid.UUID `json:"-"`
	Response   []string  `json:"response"`
	AnsweredAt time.Time `json:"answeredAt"`
	Correct    bool      `json:"correct,omitempty"`
}

// Submission holds every answer that one device has, and the time at which that device submitted.
type Submission struct {
	Answers     []Answer
	SubmittedAt time.Time
}

// SelfMark is a student's own mark for a written question.
type SelfMark struct {
	Points   Points    `json:"points"`
	MarkedAt time.Time `json:"markedAt"`
}

// Result is one sitting of a paper. It holds its own copy of the sections, with question versions.
type Result struct {
	ID          uuid.UUID
	UserID      uuid.UUID
	PaperID     uuid.UUID
	SubjectCode string
	Title       string
	Sections    []Section `gorm:"serializer:json"`
	FullMarks   Points
	// ObjectiveMarks is the most that Score can be.
	ObjectiveMarks Points
	State          State
	Answers        map[uuid.UUID]Answer   `gorm:"serializer:json"`
	SelfMarks      map[uuid.UUID]SelfMark `gorm:"serializer:json"`
	// Score covers choices and fill-ins, and SelfMarkedScore the written questions.
	Score           Points
	SelfMarkedScore Points
	// IsFirst is true for a student's first result on the paper, and never for staff.
	IsFirst     bool
	IsRanked    bool
	StartedAt   time.Time
	DeadlineAt  time.Time
	ClosesAt    time.Time
	SubmittedAt *time.Time
}

// TableName implements gorm's schema.Tabler.
func (Result) TableName() string {
	return "mock_results"
}

func newResult(userID uuid.UUID, paper Paper, questions questionsByID, now time.Time) Result {
	deadline := now.Add(time.Duration(paper.DurationMin) * time.Minute)
	result := Result{
		ID: uuid.New(), UserID: userID, PaperID: paper.ID, SubjectCode: paper.SubjectCode, Title: paper.Title,
		FullMarks: paper.FullMarks, State: StateOpen,
		Answers: map[uuid.UUID]Answer{}, SelfMarks: map[uuid.UUID]SelfMark{},
		StartedAt: now, DeadlineAt: deadline, ClosesAt: deadline.Add(gracePeriod),
	}
	for _, section := range paper.Sections {
		section.Questions = sliceutil.Map(section.Questions, func(question SectionQuestion) SectionQuestion {
			question.Version = questions[question.ID].Version
			return question
		})
		result.Sections = append(result.Sections, section)
		if section.Type != bank.TypeWritten {
			result.ObjectiveMarks += section.sumPoints()
		}
	}
	return result
}

func findItem(items []item, questionID uuid.UUID) (item, error) {
	index := slices.IndexFunc(items, func(item item) bool { return item.QuestionID == questionID })
	if index < 0 {
		return item{}, errQuestionNotInPaper
	}
	return items[index], nil
}

// mergeAnswers keeps the latest answer to each question that was given by the deadline.
func (r *Result) mergeAnswers(answers []Answer, now time.Time) error {
	items := listItems(r.Sections)
	for _, answer := range answers {
		if _, err := findItem(items, answer.QuestionID); err != nil {
			return err
		}
		answer.AnsweredAt = timeutil.ClampToNow(answer.AnsweredAt, now)
		isSuperseded := answer.AnsweredAt.Before(r.Answers[answer.QuestionID].AnsweredAt)
		if !isSuperseded && !answer.AnsweredAt.After(r.DeadlineAt) {
			r.Answers[answer.QuestionID] = answer
		}
	}
	return nil
}

// submit ends an open or closed result. A timeout on a device that holds no answer only closes it,
// so that the device on which the student worked can still submit.
func (r *Result) submit(submission Submission, now time.Time) error {
	submittedAt := timeutil.ClampToNow(submission.SubmittedAt, now)
	if !submittedAt.Before(r.DeadlineAt) {
		if len(submission.Answers) == 0 {
			r.close()
			return nil
		}
		submittedAt = r.DeadlineAt
	}
	if submittedAt.Before(r.StartedAt) {
		submittedAt = r.StartedAt
	}
	r.State, r.SubmittedAt = StateSubmitted, &submittedAt
	r.IsRanked = r.IsFirst && now.Before(r.ClosesAt)
	return r.mergeAnswers(submission.Answers, now)
}

// copyAsRetake returns an open copy of the result that never ranks and has no self-marks.
func (r *Result) copyAsRetake(id uuid.UUID) Result {
	retake := *r
	retake.ID, retake.State, retake.IsFirst, retake.IsRanked = id, StateOpen, false, false
	retake.Answers, retake.SelfMarks = maps.Clone(r.Answers), map[uuid.UUID]SelfMark{}
	return retake
}

func (r *Result) hasSameResponses(other Result) bool {
	return !slices.ContainsFunc(listItems(r.Sections), func(item item) bool {
		return !slices.Equal(r.Answers[item.QuestionID].Response, other.Answers[item.QuestionID].Response)
	})
}

func (r *Result) close() {
	if r.State == StateOpen {
		r.State = StateClosed
		r.SubmittedAt = new(r.DeadlineAt)
	}
}

func (r *Result) mergeSelfMark(questionID uuid.UUID, mark SelfMark) error {
	item, err := findItem(listItems(r.Sections), questionID)
	switch {
	case err != nil:
		return err
	case r.State == StateOpen:
		return apperror.Conflict("exam_not_finished", "the result must be submitted before it is self-marked")
	case !item.isWritten():
		return apperror.InvalidField("invalid_request", "questionId", "must be a written question")
	case mark.Points > item.points:
		return apperror.InvalidField("invalid_request", "points", "must not exceed the points of the question")
	}
	if !mark.MarkedAt.Before(r.SelfMarks[questionID].MarkedAt) {
		r.SelfMarks[questionID] = mark
	}
	return nil
}

func (r *Result) setCorrect(questionID uuid.UUID, isCorrect bool) {
	if answer, exists := r.Answers[questionID]; exists {
		answer.Correct = isCorrect
		r.Answers[questionID] = answer
	}
}

// computeSectionScores returns the score of each section, self-marked ones included.
func (r *Result) computeSectionScores() []Points {
	scores := make([]Points, len(r.Sections))
	for _, item := range listItems(r.Sections) {
		if item.isWritten() {
			scores[item.sectionIndex] += r.SelfMarks[item.QuestionID].Points
		} else if r.Answers[item.QuestionID].Correct {
			scores[item.sectionIndex] += item.points
		}
	}
	return scores
}

func (r *Result) updateScores() {
	r.Score, r.SelfMarkedScore = 0, 0
	for index, score := range r.computeSectionScores() {
		if r.Sections[index].Type == bank.TypeWritten {
			r.SelfMarkedScore += score
		} else {
			r.Score += score
		}
	}
}
