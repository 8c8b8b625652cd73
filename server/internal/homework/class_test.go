package homework_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/course"
)

func (f fixture) getClassResults() api.StaffHomeworkDetail {
	return apitest.Decode[api.StaffHomeworkDetail](f.Teacher.Get(f.staffPath), http.StatusOK)
}

func (f fixture) addNamedOwner(displayName string) *apitest.Client {
	owner := f.AddOwner()
	owner.Patch("/me", apitest.JSON{"displayName": displayName}).RequireStatus(http.StatusOK)
	return owner
}

func TestGetStaffHomework_LeavesOutAFormerOwner(t *testing.T) {
	f := newFixture(t)
	f.submit(responses{f.singleID: {"B"}})
	expected := f.getClassResults()
	refunded := f.AddOwner()
	f.sendSubmission(refunded, responses{f.singleID: {"A"}, f.writtenID: {"A proof"}}).RequireStatus(http.StatusOK)

	_, err := course.RevokeEntitlement(f.server.DB, refunded.User.ID, f.ID)

	require.NoError(t, err)
	assert.Equal(t, expected, f.getClassResults())
}

func TestGetStaffHomework_AveragesTheLatestMarks(t *testing.T) {
	f := newFixture(t)
	f.sendSubmission(f.AddOwner(), nil).RequireStatus(http.StatusOK)
	f.submit(responses{f.writtenID: {"A proof"}})
	f.markWritten(3, "").RequireStatus(http.StatusNoContent)

	f.markWritten(7, "").RequireStatus(http.StatusNoContent)

	assert.Equal(t, new(3.5), f.getClassResults().Homework.AverageScore)
}

func TestListHomeworkSubmissions_PagesFromUnmarkedToMarkedToUnsubmitted(t *testing.T) {
	f := newFixture(t)
	marked, unmarked := f.AddOwner(), f.AddOwner()
	f.sendSubmission(marked, nil).RequireStatus(http.StatusOK)
	f.sendSubmission(unmarked, responses{f.writtenID: {"A proof"}}).RequireStatus(http.StatusOK)
	bai, an := f.addNamedOwner("Bai"), f.addNamedOwner("An")
	f.saveAnswer(f.singleID, f.server.Clock.Now(), "B")

	var actual []uuid.UUID
	for page := 1; page <= 2; page++ {
		path := fmt.Sprintf("%s/submissions?pageSize=3&page=%d", f.staffPath, page)
		for _, student := range apitest.Decode[api.HomeworkStudentPage](f.Teacher.Get(path), http.StatusOK).Items {
			actual = append(actual, student.UserID)
		}
	}

	assert.Equal(t, []uuid.UUID{unmarked.User.ID, marked.User.ID, an.User.ID, bai.User.ID, f.student.User.ID}, actual)
}
