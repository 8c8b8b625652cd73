package homework_test

import (
	"io/fs"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/homework"
)

func (f fixture) requirePhotoFileRemoved(photo api.HomeworkPhoto) {
	_, err := f.server.Media.GetFileSize("homework/" + photo.ID.String() + "/photo.png")
	require.ErrorIs(f.t, err, fs.ErrNotExist)
}

func TestUploadHomeworkPhoto_ReachesTheTeacherThroughASignedLink(t *testing.T) {
	f := newFixture(t)
	f.addPhoto()
	f.submit(nil)

	actual := apitest.Decode[api.HomeworkSubmission](f.Teacher.Get(f.getSubmissionPath()), http.StatusOK)

	assert.Equal(t, 1, actual.Student.UnmarkedCount)
	assert.Equal(t, f.encodePNG(), f.server.NewClient().Get(actual.Answers[2].Photos[0].URL).Body.Bytes())
}

func TestUploadHomeworkPhoto_RefusesOtherContent(t *testing.T) {
	newFixture(t).uploadPhoto([]byte("<svg/>")).RequireError(http.StatusBadRequest, "photo_unsupported")
}

func TestUploadHomeworkPhoto_RefusesAFifth(t *testing.T) {
	f := newFixture(t)
	for range 4 {
		f.addPhoto()
	}

	f.uploadPhoto(f.encodePNG()).RequireError(http.StatusConflict, "too_many_photos")
}

func TestSubmitHomework_LocksThePhotos(t *testing.T) {
	f := newFixture(t)
	photo := f.addPhoto()

	f.submit(nil)

	f.uploadPhoto(f.encodePNG()).RequireError(http.StatusConflict, "homework_submitted")
	f.student.Delete(f.path+"/photos/"+photo.ID.String()).RequireError(http.StatusConflict, "homework_submitted")
}

func TestDeleteHomeworkPhoto_RemovesTheFile(t *testing.T) {
	f := newFixture(t)
	photo := f.addPhoto()

	f.student.Delete(f.path + "/photos/" + photo.ID.String()).RequireStatus(http.StatusOK)

	f.requirePhotoFileRemoved(photo)
}

func TestDeleteHomeworkPhoto_LeavesAClassmatesPhoto(t *testing.T) {
	f := newFixture(t)
	photo := f.addPhoto()

	f.AddOwner().Delete(f.path + "/photos/" + photo.ID.String()).RequireStatus(http.StatusOK)

	assert.Len(t, f.getDetail().Answers[2].Photos, 1)
}

func TestDeleteAccount_RemovesThePhotoFiles(t *testing.T) {
	f := newFixture(t)
	photo := f.addPhoto()

	require.NoError(t, f.server.Accounts.DeleteUser(t.Context(), f.student.User.ID))
	f.server.RunJob(homework.PhotoCleanupJob)

	f.requirePhotoFileRemoved(photo)
}
