package application_test

import (
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/course/coursetest"
)

var (
	refusalStatuses = []int{http.StatusForbidden, http.StatusNotFound}

	courseParameterPattern = regexp.MustCompile(`\{(course|session|material|message|homework)Id\}`)
	// openOperationIDs read the catalogue, or write only a row of the caller.
	openOperationIDs = []string{"getCourse", "getCourseSession", "joinCourse", "setCourseReminder"}
)

// assertAdmitsOnly checks that input names real resources, and that outsider is refused them.
func (f *fixture) assertAdmitsOnly(owner, outsider *apitest.Client, input request) {
	f.t.Helper()
	refused := f.sendAndRollBack(outsider, input)
	admitted := f.sendAndRollBack(owner, input)

	assert.Contains(f.t, refusalStatuses, refused.Code, "%s as an outsider: %s", input.id, refused.Body)
	assert.NotEqual(f.t, refused.Body.String(), admitted.Body.String(), "%s refuses the owner too", input.id)
}

func TestCourseOperations_RefuseStudentWhoDoesNotOwnTheCourse(t *testing.T) {
	f := newTransactionFixture(t)
	outsider := coursetest.CreateCourse(t, f.Server).AddOwner()

	for _, sample := range f.listSamples() {
		if sample.admitsRole(auth.RoleStudent) && courseParameterPattern.MatchString(sample.path) && !slices.Contains(openOperationIDs, sample.id) {
			f.assertAdmitsOnly(f.student, outsider, sample)
		}
	}
}

func TestCourseOperations_RefuseTeacherOfAnotherCourse(t *testing.T) {
	f := newTransactionFixture(t)
	outsider := coursetest.CreateCourse(t, f.Server).Teacher

	for _, sample := range f.listSamples() {
		takesCourse := courseParameterPattern.MatchString(sample.path) || slices.Contains([]string{"createHomework", "previewImport", "confirmImport"}, sample.id)
		if sample.admitsRole(auth.RoleTeacher) && takesCourse && !slices.Contains(openOperationIDs, sample.id) {
			f.assertAdmitsOnly(f.getCaller(sample.operation), outsider, sample)
		}
	}
}

func TestQuestionOperations_RefuseQuestionOfAnotherTeachersCourse(t *testing.T) {
	f := newTransactionFixture(t)
	outsider := coursetest.CreateCourse(t, f.Server).Teacher

	for _, sample := range f.listSamples() {
		if strings.HasPrefix(sample.path, "/staff/questions/{id}") {
			actual := f.sendAndRollBack(outsider, sample.withParameter("id", f.courseQuestionID.String()))

			assert.Contains(t, refusalStatuses, actual.Code, sample.id)
		}
	}
}

func TestMockResultOperations_RefuseAnotherStudent(t *testing.T) {
	f := newTransactionFixture(t)
	classmate := f.course.AddOwner()

	for _, sample := range f.listSamples() {
		if strings.Contains(sample.path, "{resultId}") {
			f.assertAdmitsOnly(f.student, classmate, sample)
		}
	}
}

func TestOperations_KeepTheRowsOfAnotherStudent(t *testing.T) {
	f := newTransactionFixture(t)
	classmate := f.course.AddOwner()
	expected := f.findRows(f.student.User.ID.String())
	// A later time lets the classmate's writes win over the student's, if they reach them.
	f.Clock.Set(apitest.StartTime.Add(time.Minute))

	for _, sample := range f.listSamples() {
		if sample.admitsRole(auth.RoleStudent) && strings.Contains(sample.path, "{") {
			classmate.Do(sample.encode(t))
		}
	}

	assert.Equal(t, expected, f.findRows(f.student.User.ID.String()))
}
