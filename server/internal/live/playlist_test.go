package live

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestFormatPlaylist_CountsWhatHasLeftTheWindow(t *testing.T) {
	segments := []segment{{Number: 40, RunNumber: 2, DurationSeconds: 0.52}, {Number: 41, RunNumber: 3, DurationSeconds: 1}}

	actual := formatPlaylist(segments, false)

	assert.Contains(t, actual, `#EXT-X-MEDIA-SEQUENCE:40
#EXT-X-DISCONTINUITY-SEQUENCE:2
#EXTINF:0.520,
40.ts
#EXT-X-DISCONTINUITY
#EXTINF:1.000,
41.ts
`)
}
