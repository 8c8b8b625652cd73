package gateway

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

const largeRoomMemberCount = 2 * BatchThreshold

func addMember(set *memberSet) (c *connection, sequence int64) {
	c = &connection{transport: &transport{frames: make(chan *frame, groupCount)}}
	return c, set.add(c, membership{})
}

// newLargeSet returns a set above BatchThreshold in which the event with sequence 1 is unsent.
func newLargeSet() *memberSet {
	set := newMemberSet(0)
	for range largeRoomMemberCount {
		addMember(set)
	}
	set.enqueueEvents([]event{{name: "message", sequence: 1}})
	return set
}

func countQueuedFrames(set *memberSet) int {
	frameCount := 0
	for c := range set.all() {
		frameCount += len(c.transport.frames)
	}
	return frameCount
}

func TestMemberSet_SendsToEachGroupThatBecameDueDuringTheRead(t *testing.T) {
	for readDuration, expectedGroupCount := range map[time.Duration]int{0: 1, 3 * groupInterval: 3, time.Minute: groupCount} {
		set := newLargeSet()

		set.sendEvents(readDuration)

		expected := expectedGroupCount * largeRoomMemberCount / groupCount
		assert.Equal(t, expected, countQueuedFrames(set), "readDuration %v", readDuration)
	}
}

func TestMemberSet_SendsANewMemberExactlyTheEventsAfterItsSequence(t *testing.T) {
	set := newLargeSet()
	set.sendEvents(batchWindow / 2)
	sequenceByConnection := map[*connection]int64{}
	for range groupCount {
		c, sequence := addMember(set)
		sequenceByConnection[c] = sequence
	}

	set.sendEvents(batchWindow)

	for c, sequence := range sequenceByConnection {
		assert.Len(t, c.transport.frames, int(1-sequence))
	}
}
