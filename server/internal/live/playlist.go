package live

import (
	"fmt"
	"strings"

	"ashore/internal/live/ffmpeg"
)

const (
	playlistSegmentCount = 12
	// minPlaylistSegmentCount gives the first viewers a buffer.
	minPlaylistSegmentCount = 2
	// targetDurationSeconds exceeds a segment's length, because iOS gives up on a playlist that
	// has not changed for 1.5 target durations.
	targetDurationSeconds = 2
	// startOffsetSeconds replaces the players' default of three target durations from the end.
	startOffsetSeconds = -4
)

// formatPlaylist returns the HLS media playlist of one or more consecutive segments.
func formatPlaylist(segments []segment, isEnded bool) string {
	lines := []string{
		"#EXTM3U",
		"#EXT-X-VERSION:3",
		"#EXT-X-INDEPENDENT-SEGMENTS",
		fmt.Sprintf("#EXT-X-TARGETDURATION:%d", targetDurationSeconds),
		fmt.Sprintf("#EXT-X-START:TIME-OFFSET=%d", startOffsetSeconds),
		fmt.Sprintf("#EXT-X-MEDIA-SEQUENCE:%d", segments[0].Number),
		fmt.Sprintf("#EXT-X-DISCONTINUITY-SEQUENCE:%d", segments[0].RunNumber),
	}
	for index, current := range segments {
		if index > 0 && current.RunNumber != segments[index-1].RunNumber {
			lines = append(lines, "#EXT-X-DISCONTINUITY")
		}
		lines = append(lines, fmt.Sprintf("#EXTINF:%.3f,", current.DurationSeconds), fmt.Sprintf(ffmpeg.SegmentNameFormat, current.Number))
	}
	if isEnded {
		lines = append(lines, "#EXT-X-ENDLIST")
	}
	return strings.Join(lines, "\n") + "\n"
}
