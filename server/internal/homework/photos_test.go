package homework_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"io/fs"
	"net/http"
	"slices"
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
	assert.Equal(t, apitest.EncodePNG(t), f.server.NewClient().Get(actual.Answers[2].Photos[0].URL).Body.Bytes())
}

const exifLocation = "GPS 39.9N 116.4E"

// encodeCameraJPEG returns a 4×2 JPEG whose EXIF block holds exifLocation and a 90° rotation.
func (f fixture) encodeCameraJPEG() []byte {
	var plain bytes.Buffer
	require.NoError(f.t, jpeg.Encode(&plain, image.NewGray(image.Rect(0, 0, 4, 2)), nil))
	const (
		header         = "Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08"
		orientationIFD = "\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"
		exif           = header + orientationIFD + exifLocation
	)
	segment := append([]byte{0xff, 0xe1, 0, byte(len(exif) + 2)}, exif...)
	return slices.Insert(plain.Bytes(), 2, segment...)
}

func (f fixture) uploadAndDownloadPhoto(content []byte) []byte {
	detail := apitest.Decode[api.HomeworkDetail](f.uploadPhoto(content), http.StatusCreated)
	return f.server.NewClient().Get(detail.Answers[2].Photos[0].URL).RequireStatus(http.StatusOK).Body.Bytes()
}

func TestUploadHomeworkPhoto_RemovesTheLocation(t *testing.T) {
	f := newFixture(t)

	actual := f.uploadAndDownloadPhoto(f.encodeCameraJPEG())

	assert.NotContains(t, string(actual), exifLocation)
}

func TestUploadHomeworkPhoto_AppliesTheOrientation(t *testing.T) {
	f := newFixture(t)

	actual, err := jpeg.Decode(bytes.NewReader(f.uploadAndDownloadPhoto(f.encodeCameraJPEG())))

	require.NoError(t, err)
	assert.Equal(t, image.Pt(2, 4), actual.Bounds().Size())
}

func TestUploadHomeworkPhoto_RefusesTooManyPixels(t *testing.T) {
	f := newFixture(t)
	const frameHeader = "\xff\xc0\x00\x0b\x08"
	content := bytes.Replace(f.encodeCameraJPEG(), []byte(frameHeader+"\x00\x02\x00\x04"), []byte(frameHeader+"\x40\x00\x40\x00"), 1)

	f.uploadPhoto(content).RequireError(http.StatusRequestEntityTooLarge, "photo_too_large")
}

func TestUploadHomeworkPhoto_RefusesATruncatedImage(t *testing.T) {
	f := newFixture(t)
	content := apitest.EncodePNG(t)

	f.uploadPhoto(content[:len(content)-20]).RequireError(http.StatusBadRequest, "photo_unsupported")
}

func TestUploadHomeworkPhoto_RefusesOtherContent(t *testing.T) {
	newFixture(t).uploadPhoto([]byte("<svg/>")).RequireError(http.StatusBadRequest, "photo_unsupported")
}

func TestUploadHomeworkPhoto_RefusesAFifth(t *testing.T) {
	f := newFixture(t)
	for range 4 {
		f.addPhoto()
	}

	f.uploadPhoto(apitest.EncodePNG(t)).RequireError(http.StatusConflict, "too_many_photos")
}

func TestSubmitHomework_LocksThePhotos(t *testing.T) {
	f := newFixture(t)
	photo := f.addPhoto()

	f.submit(nil)

	f.uploadPhoto(apitest.EncodePNG(t)).RequireError(http.StatusConflict, "homework_submitted")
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
