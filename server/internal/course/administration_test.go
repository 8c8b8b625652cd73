package course_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/course/coursetest"
)

func buildCourseInput(overrides apitest.JSON) apitest.JSON {
	input := apitest.JSON{"title": " Graphs ", "description": "", "subject": "cs-408", "priceLabel": "", "teacherIds": []uuid.UUID{}}
	maps.Copy(input, overrides)
	return input
}

func TestCreateCourse_StoresUnpublishedCourseInSubjectCategory(t *testing.T) {
	f := createFixture(t)

	actual := apitest.Decode[api.CourseDetail](f.admin.Post("/staff/courses", buildCourseInput(nil)), http.StatusCreated).Course

	expected := api.Course{
		ID: actual.ID, Title: "Graphs", Subject: "cs-408", Category: "specialised", Teachers: []api.CourseTeacher{},
		IsTeaching: true, OwnerCount: new(0),
	}
	assert.Equal(t, expected, actual)
}

func TestCreateCourse_NamesInvalidField(t *testing.T) {
	f := createFixture(t)
	student := f.server.CreateUser(auth.RoleStudent)
	overridesByField := map[string]apitest.JSON{
		"title":      {"title": " \u3000"},
		"subject":    {"subject": "alchemy"},
		"priceLabel": {"productId": "course.new"},
		"productId":  {"productId": f.ProductID, "priceLabel": "¥1"},
		"teacherIds": {"teacherIds": []uuid.UUID{student.User.ID}},
		"coverUrl":   {"coverUrl": "https://example.com/cover.png"},
	}

	for field, overrides := range overridesByField {
		actual := apitest.Decode[api.Error](f.admin.Post("/staff/courses", buildCourseInput(overrides)), http.StatusBadRequest)

		assert.Contains(t, *actual.Fields, field)
	}
	assert.Len(t, listCourses(f.admin, "/staff/courses"), 1)
}

func TestUpdateCourse_MakesPaidCourseFreeAndKeepsItPublished(t *testing.T) {
	f := createFixture(t)

	actual := apitest.Decode[api.CourseDetail](f.admin.Put(f.staffPath, buildCourseInput(nil)), http.StatusOK).Course

	assert.Nil(t, actual.ProductID)
	assert.True(t, actual.Published)
}

func TestUpdateCourse_MovesAccessToNewTeacher(t *testing.T) {
	f := createFixture(t)
	successor := f.server.CreateUser(auth.RoleTeacher)

	f.admin.Put(f.staffPath, buildCourseInput(apitest.JSON{"teacherIds": []uuid.UUID{successor.User.ID}})).RequireStatus(http.StatusOK)

	successor.Get(f.staffPath).RequireStatus(http.StatusOK)
	f.Teacher.Get(f.staffPath).RequireError(http.StatusForbidden, "course_not_taught")
}

func TestListStaffCourses_ShowsTeacherOwnCoursesWithOwnerCount(t *testing.T) {
	f := createFixture(t)
	f.AddOwner()
	coursetest.CreateCourse(t, f.server)

	actual := listCourses(f.Teacher, "/staff/courses")

	require.Len(t, actual, 1)
	assert.Equal(t, new(1), actual[0].OwnerCount)
}

func TestStaffOperations_RefuseTeacherOfAnotherCourse(t *testing.T) {
	f := createFixture(t)
	sessionPath, material := getStaffSessionPath(f.AddSession(tomorrow)), f.addMaterial()
	other := coursetest.CreateCourse(t, f.server).Teacher

	for _, response := range []*apitest.Response{
		other.Get(f.staffPath),
		other.Get(f.staffPath + "/roster"),
		other.Post(f.staffPath+"/sessions", buildSeries(nil)),
		other.Put(sessionPath, api.SessionInput{Title: "Moved", StartAt: tomorrow, DurationMin: 60}),
		other.Put(sessionPath+"/cancellation", nil),
		other.Delete("/staff/materials/" + material.ID.String()),
		f.uploadMaterial(other, "", "notes.pdf", pdfContent),
	} {
		response.RequireError(http.StatusForbidden, "course_not_taught")
	}
}
