// Package coursetest stores courses, sessions and owners for tests.
package coursetest

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/course"
)

// Fixture is a stored course with a signed-in teacher.
type Fixture struct {
	course.Course
	Teacher *apitest.Client

	t      testing.TB
	server *apitest.Server
}

// CreateCourse stores a published, paid maths course. edits change it before it is stored.
func CreateCourse(t testing.TB, server *apitest.Server, edits ...func(*course.Course)) Fixture {
	t.Helper()
	id := uuid.New()
	stored := course.Course{
		ID: id, Title: "Calculus", SubjectCode: "maths", ProductID: new("course." + id.String()), PriceLabel: "¥199",
		Published: true, CreatedAt: server.Clock.Now(),
	}
	for _, edit := range edits {
		edit(&stored)
	}
	require.NoError(t, server.DB.Create(&stored).Error)
	teacher := server.CreateUser(auth.RoleTeacher)
	require.NoError(t, server.DB.Exec("INSERT INTO course_teachers VALUES (?, ?, 0)", id, teacher.User.ID).Error)
	return Fixture{Course: stored, Teacher: teacher, t: t, server: server}
}

// MakeFree is an edit for CreateCourse.
func MakeFree(stored *course.Course) {
	stored.ProductID, stored.PriceLabel = nil, ""
}

// AddSession stores a scheduled 90-minute session.
func (f Fixture) AddSession(startAt time.Time) course.Session {
	f.t.Helper()
	session := course.Session{ID: uuid.New(), CourseID: f.ID, Title: "Limits", StartAt: startAt, DurationMin: 90, State: course.StateScheduled}
	require.NoError(f.t, f.server.DB.Create(&session).Error)
	return session
}

// AddOwner returns a new signed-in student who owns the course.
func (f Fixture) AddOwner() *apitest.Client {
	f.t.Helper()
	student := f.server.CreateUser(auth.RoleStudent)
	f.Grant(student)
	return student
}

// Grant gives the course to client's user.
func (f Fixture) Grant(client *apitest.Client) {
	f.t.Helper()
	_, err := course.GrantEntitlement(f.server.DB, client.User.ID, f.ID, course.SourceStaff, f.server.Clock.Now())
	require.NoError(f.t, err)
}
