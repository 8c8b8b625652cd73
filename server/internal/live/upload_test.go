package live_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ashore/internal/api"
)

func TestUploadReplay_StoresEachContainerAsFastStartMP4(t *testing.T) {
	audioArgumentsByName := map[string]string{"class.mp4": "", "class.mkv": " -c:a libopus", "class.flv": "", "silent.mov": " -an"}
	for name, audioArguments := range audioArgumentsByName {
		t.Run(name, func(t *testing.T) {
			c := newClass(t)

			c.uploadReplay(makeVideo(t, name, 2, h264Arguments+audioArguments)).RequireStatus(http.StatusNoContent)

			link := c.createLink()
			assert.Equal(t, new(2), link.DurationSeconds)
			assertFastStart(t, c.download(link.URL))
		})
	}
}

func TestUploadReplay_ReplacesTheReplay(t *testing.T) {
	c := newClass(t)
	c.uploadReplay(makeVideo(t, "first.mp4", 1, h264Arguments)).RequireStatus(http.StatusNoContent)

	c.uploadReplay(makeVideo(t, "second.mp4", 3, h264Arguments)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, new(3), c.createLink().DurationSeconds)
}

func TestUploadReplay_RefusesWhatIsNotACompleteVideo(t *testing.T) {
	complete := makeVideo(t, "class.mp4", 10, h264Arguments+" -movflags +faststart")
	contentByName := map[string][]byte{
		"empty":       {},
		"text":        []byte("lecture notes"),
		"audio only":  makeVideo(t, "class.m4a", 1, "-vn"),
		"truncated":   complete[:len(complete)/2],
		"concat list": []byte("ffconcat version 1.0\nfile upload\n"),
	}
	for name, content := range contentByName {
		t.Run(name, func(t *testing.T) {
			c := newClass(t)

			c.uploadReplay(content).RequireError(http.StatusBadRequest, "video_not_playable")

			assert.Equal(t, api.SessionStateScheduled, c.getStatus().State)
			assert.Empty(t, c.server.ListMediaFiles())
		})
	}
}

func TestUploadReplay_NamesAnUnsupportedCodec(t *testing.T) {
	actual := newClass(t).uploadReplay(makeRecording(t, 1)).RequireError(http.StatusBadRequest, "video_codec_unsupported")

	assert.Contains(t, actual.Message, "got vp8")
}

func TestUploadReplay_RefusesALiveSession(t *testing.T) {
	startClass(t).uploadReplay(makeVideo(t, "class.mp4", 1, h264Arguments)).RequireError(http.StatusConflict, "replay_not_allowed")
}
