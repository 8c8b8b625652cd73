package course_test

import (
	"net/http"
	"net/http/httptest"
	"path"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/course/coursetest"
)

func requestLink(client *apitest.Client, material api.Material) *apitest.Response {
	return client.Post("/materials/"+material.ID.String()+"/link", nil)
}

func getLinkURL(client *apitest.Client, material api.Material) string {
	return apitest.Decode[api.MediaLink](requestLink(client, material), http.StatusOK).URL
}

func (f fixture) download(url string) *apitest.Response {
	return f.server.NewClient().Get(url)
}

func TestUploadMaterial_TakesTypeFromContent(t *testing.T) {
	f := createFixture(t)
	cases := []struct{ fileName, content, expectedTitle, expectedExtension string }{
		{"第 1 讲.PDF", pdfContent, "第 1 讲", "pdf"},
		{"page.html", pdfContent, "page", "pdf"},
		{"slides.PPTX", "PK\x03\x04", "slides", "pptx"},
		{"Lecture 1.2 limits", pdfContent, "Lecture 1.2 limits", "pdf"},
		{"../../photo.jpeg", "\xFF\xD8\xFF", "photo", "jpg"},
		{"tagged.mp3", "ID3\x04\x00\x00\x00\x00\x00\x00", "tagged", "mp3"},
		{"untagged.mp3", "\xFF\xFB\x90\x64", "untagged", "mp3"},
	}

	for _, testCase := range cases {
		actual := apitest.Decode[api.Material](f.uploadMaterial(f.Teacher, "", testCase.fileName, testCase.content), http.StatusCreated)

		assert.Equal(t, testCase.expectedTitle, actual.Title)
		assert.Equal(t, testCase.expectedExtension, actual.Extension)
		assert.EqualValues(t, len(testCase.content), actual.ByteCount)
	}
}

func TestUploadMaterial_RefusesOtherContentWhateverItsName(t *testing.T) {
	f := createFixture(t)

	for _, content := range []string{"<html><script></script>", `<svg xmlns="http://www.w3.org/2000/svg"/>`, ""} {
		f.uploadMaterial(f.Teacher, "", "notes.pdf", content).RequireError(http.StatusBadRequest, "material_unsupported")
	}
}

func TestUploadMaterial_RefusesRARArchiveThatHoldsAPDF(t *testing.T) {
	f := createFixture(t)
	const rarSignature = "Rar!\x1a\x07\x01\x00"

	f.uploadMaterial(f.Teacher, "", "notes.rar", rarSignature+pdfContent).RequireError(http.StatusBadRequest, "material_unsupported")
}

func TestUploadMaterial_AttachesToSession(t *testing.T) {
	f := createFixture(t)
	session := f.AddSession(tomorrow)

	f.uploadMaterial(f.Teacher, "?sessionId="+session.ID.String(), "notes.pdf", pdfContent).RequireStatus(http.StatusCreated)

	assert.Equal(t, &session.ID, f.getDetail(f.Teacher).Materials[0].SessionID)
}

func TestUploadMaterial_RefusesSessionOfAnotherCourse(t *testing.T) {
	f := createFixture(t)
	session := coursetest.CreateCourse(t, f.server).AddSession(tomorrow)

	f.uploadMaterial(f.Teacher, "?sessionId="+session.ID.String(), "notes.pdf", pdfContent).RequireError(http.StatusNotFound, "session_not_found")
}

func TestCreateMaterialLink_RefusesEveryNonOwner(t *testing.T) {
	f := createFixture(t, coursetest.MakeFree)
	material, otherCourse, formerOwner := f.addMaterial(), coursetest.CreateCourse(t, f.server), f.AddOwner()
	f.revoke(formerOwner)

	for _, client := range []*apitest.Client{
		f.server.CreateUser(auth.RoleStudent), f.server.CreateUser(auth.RoleEditor), otherCourse.AddOwner(), otherCourse.Teacher, formerOwner,
	} {
		requestLink(client, material).RequireError(http.StatusForbidden, "course_not_owned")
		assert.NotContains(t, client.Get(f.path).Body.String(), "/media/")
	}
}

func TestMaterialLink_ServesAttachmentWithoutBearerToken(t *testing.T) {
	f := createFixture(t)

	actual := f.download(getLinkURL(f.AddOwner(), f.addMaterial())).RequireStatus(http.StatusOK)

	assert.Equal(t, pdfContent, actual.Body.String())
	assert.Equal(t, "application/pdf", actual.Header().Get("Content-Type"))
	assert.Equal(t, "attachment; filename*=utf-8''%E8%AE%B2%E4%B9%89.pdf", actual.Header().Get("Content-Disposition"))
}

func TestMaterialLink_NeverServesHTML(t *testing.T) {
	f := createFixture(t)
	response := f.uploadMaterial(f.Teacher, "", "page.html", "\xFF\xD8\xFF<html><script></script></html>")

	actual := f.download(getLinkURL(f.Teacher, apitest.Decode[api.Material](response, http.StatusCreated))).Header()

	assert.Equal(t, "image/jpeg", actual.Get("Content-Type"))
	assert.Equal(t, "nosniff", actual.Get("X-Content-Type-Options"))
}

func TestMaterialLink_ServesRange(t *testing.T) {
	f := createFixture(t)
	request := httptest.NewRequest(http.MethodGet, getLinkURL(f.AddOwner(), f.addMaterial()), nil)
	request.Header.Set("Range", "bytes=1-3")

	actual := f.server.NewClient().Do(request).RequireStatus(http.StatusPartialContent)

	assert.Equal(t, "PDF", actual.Body.String())
}

func TestMaterialLink_Expires(t *testing.T) {
	f := createFixture(t)
	url := getLinkURL(f.AddOwner(), f.addMaterial())

	f.server.Clock.Advance(15 * time.Minute)

	f.download(url).RequireError(http.StatusForbidden, "link_expired")
}

func TestMaterialLink_RefusesSignatureOfAnotherLink(t *testing.T) {
	f := createFixture(t)
	owner := f.AddOwner()
	payload, _, _ := strings.Cut(getLinkURL(owner, f.addMaterial()), ".")
	_, signatureAndName, _ := strings.Cut(getLinkURL(owner, f.addMaterial()), ".")

	f.download(payload+"."+signatureAndName).RequireError(http.StatusForbidden, "link_invalid")
}

func TestMaterialLink_StaysInItsDirectory(t *testing.T) {
	f := createFixture(t)
	directoryURL, other := path.Dir(getLinkURL(f.AddOwner(), f.addMaterial())), f.addMaterial()

	for _, name := range []string{"..", ".", "..%2F" + other.ID.String() + "%2Fmaterial.pdf"} {
		f.download(directoryURL + "/" + name).RequireStatus(http.StatusNotFound)
	}
}

func TestMaterialLink_EndsTenSecondsAfterRevocation(t *testing.T) {
	f := createFixture(t)
	owner := f.AddOwner()
	url := getLinkURL(owner, f.addMaterial())
	f.download(url).RequireStatus(http.StatusOK)
	f.revoke(owner)

	f.server.Clock.Advance(9 * time.Second)
	f.download(url).RequireStatus(http.StatusOK)
	f.server.Clock.Advance(time.Second)
	f.download(url).RequireError(http.StatusForbidden, "link_revoked")
}

func TestMaterialLink_EndsWithItsToken(t *testing.T) {
	f := createFixture(t)
	owner := f.AddOwner()
	url := getLinkURL(owner, f.addMaterial())

	f.admin.Put("/staff/users/"+owner.User.ID.String()+"/suspension", nil).RequireStatus(http.StatusNoContent)

	f.download(url).RequireError(http.StatusForbidden, "link_revoked")
}

func TestMaterialLink_EndsWhenItsTokenExpires(t *testing.T) {
	f := createFixture(t)
	url := getLinkURL(f.AddOwner(), f.addMaterial())

	require.NoError(t, f.server.DB.Exec("UPDATE auth_sessions SET expires_at = ?", f.server.Clock.Now()).Error)

	f.download(url).RequireError(http.StatusForbidden, "link_revoked")
}

func TestDeleteMaterial_EndsItsLinks(t *testing.T) {
	f := createFixture(t)
	material := f.addMaterial()
	url := getLinkURL(f.Teacher, material)

	f.Teacher.Delete("/staff/materials/" + material.ID.String()).RequireStatus(http.StatusNoContent)

	f.download(url).RequireError(http.StatusNotFound, "file_not_found")
}
