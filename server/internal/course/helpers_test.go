package course_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/course"
	"ashore/internal/course/coursetest"
)

const pdfContent = "%PDF-1.7 handout"

var tomorrow = apitest.StartTime.Add(24 * time.Hour)

// fixture is a server with one course, its teacher and an admin.
type fixture struct {
	coursetest.Fixture
	t         *testing.T
	server    *apitest.Server
	admin     *apitest.Client
	path      string
	staffPath string
}

func createFixture(t *testing.T, edits ...func(*course.Course)) fixture {
	t.Helper()
	t.Parallel()
	server := apitest.NewServer(t)
	stored := coursetest.CreateCourse(t, server, edits...)
	path := "/courses/" + stored.ID.String()
	return fixture{stored, t, server, server.CreateUser(auth.RoleAdmin), path, "/staff" + path}
}

func (f fixture) getDetail(client *apitest.Client) api.CourseDetail {
	return apitest.Decode[api.CourseDetail](client.Get(f.path), http.StatusOK)
}

func (f fixture) revoke(owner *apitest.Client) {
	f.admin.Delete(f.staffPath + "/roster/" + owner.User.ID.String()).RequireStatus(http.StatusNoContent)
}

func (f fixture) uploadMaterial(client *apitest.Client, query, fileName, content string) *apitest.Response {
	return client.UploadFile(http.MethodPost, f.staffPath+"/materials"+query, fileName, []byte(content))
}

func (f fixture) addMaterial() api.Material {
	return apitest.Decode[api.Material](f.uploadMaterial(f.Teacher, "", "讲义.pdf", pdfContent), http.StatusCreated)
}

func (f fixture) listAuditActions() (actions []string) {
	require.NoError(f.t, f.server.DB.Table("audit_entries").Order("id").Pluck("action", &actions).Error)
	return actions
}

func listCourses(client *apitest.Client, path string) []api.Course {
	return apitest.Decode[api.CourseList](client.Get(path), http.StatusOK).Items
}

func getStaffSessionPath(session course.Session) string {
	return "/staff/sessions/" + session.ID.String()
}
