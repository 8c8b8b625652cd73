package course_test

import (
	"bytes"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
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

func (f fixture) upload(client *apitest.Client, query, fileName, content string) *apitest.Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", fileName)
	require.NoError(f.t, err)
	_, err = part.Write([]byte(content))
	require.NoError(f.t, err)
	require.NoError(f.t, form.Close())
	request := httptest.NewRequest(http.MethodPost, f.staffPath+"/materials"+query, &body)
	request.Header.Set("Content-Type", form.FormDataContentType())
	return client.Do(request)
}

func (f fixture) addMaterial() api.Material {
	return apitest.Decode[api.Material](f.upload(f.Teacher, "", "讲义.pdf", pdfContent), http.StatusCreated)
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
