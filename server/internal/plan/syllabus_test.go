package plan

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ashore/internal/bank"
)

func TestBuildSyllabus_ParentHasTheQuestionsOfItsChildren(t *testing.T) {
	parent := bank.Chapter{ID: uuid.New(), Weight: 60}
	child := bank.Chapter{ID: uuid.New(), ParentID: &parent.ID, Weight: 2.5}

	actual, _ := buildSyllabus([]bank.Chapter{parent, child}, "", map[uuid.UUID]bool{child.ID: true})

	expectedChild := Chapter{ID: child.ID, Weight: 250, HasQuestions: true}
	assert.Equal(t, []Chapter{{ID: parent.ID, Weight: 6000, HasQuestions: true, Children: []Chapter{expectedChild}}}, actual)
}

func TestBuildSyllabus_CountsUnsortedQuestionsWithoutSchedulingTheChapter(t *testing.T) {
	unsorted := bank.Chapter{ID: uuid.New(), IsUnsorted: true}

	syllabus, hasQuestions := buildSyllabus([]bank.Chapter{unsorted}, "", map[uuid.UUID]bool{unsorted.ID: true})

	assert.Empty(t, syllabus)
	assert.True(t, hasQuestions)
}

func TestBuildSyllabus_IgnoresQuestionsOfOtherVariants(t *testing.T) {
	chapter := bank.Chapter{ID: uuid.New(), Variants: []string{"maths-1"}}

	_, hasQuestions := buildSyllabus([]bank.Chapter{chapter}, "maths-2", map[uuid.UUID]bool{chapter.ID: true})

	assert.False(t, hasQuestions)
}
