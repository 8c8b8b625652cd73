package gateway

import (
	"cmp"
	"iter"
	"slices"
	"time"
)

const (
	// BatchThreshold is the member count, on one replica, above which a member receives one write
	// in each batchWindow. A write to a socket costs about the same whatever it holds.
	BatchThreshold = 500
	batchWindow    = 250 * time.Millisecond

	// The groups take turns within a batchWindow. Writing to all members at once would keep the last
	// of them waiting, and would starve the goroutines that store the next messages.
	groupCount    = 10
	groupInterval = batchWindow / groupCount
)

type membership struct {
	isHost         bool
	acceptsBatches bool
}

// memberGroup is the members that receive a batch at the same time.
type memberGroup struct {
	members map[*connection]membership
	// unsentEvents follow the sequence number sentSequence.
	unsentEvents []event
	sentSequence int64
}

// memberSet is a room's members and the events that wait for them. The room's mutex guards it.
type memberSet struct {
	groups         []*memberGroup
	nextGroupIndex int
}

func newMemberSet(sequence int64) *memberSet {
	set := &memberSet{}
	for range groupCount {
		set.groups = append(set.groups, &memberGroup{members: map[*connection]membership{}, sentSequence: sequence})
	}
	return set
}

// add returns the sequence number after which the member receives every event.
func (s *memberSet) add(c *connection, membership membership) int64 {
	smallest := slices.MinFunc(s.groups, func(first, second *memberGroup) int {
		return cmp.Compare(len(first.members), len(second.members))
	})
	smallest.members[c] = membership
	return smallest.sentSequence
}

func (s *memberSet) remove(c *connection) {
	for _, group := range s.groups {
		delete(group.members, c)
	}
}

func (s *memberSet) all() iter.Seq2[*connection, membership] {
	return func(yield func(*connection, membership) bool) {
		for _, group := range s.groups {
			for c, membership := range group.members {
				if !yield(c, membership) {
					return
				}
			}
		}
	}
}

func (s *memberSet) countMembers() int {
	memberCount := 0
	for _, group := range s.groups {
		memberCount += len(group.members)
	}
	return memberCount
}

func (s *memberSet) enqueueEvents(events []event) {
	for _, group := range s.groups {
		group.unsentEvents = append(group.unsentEvents, events...)
	}
}

func (s *memberSet) hasUnsentEvents() bool {
	return slices.ContainsFunc(s.groups, func(group *memberGroup) bool { return len(group.unsentEvents) > 0 })
}

// sendEvents sends to all groups, unless the room is above BatchThreshold. It then sends to the next
// group, or to one for each groupInterval in readDuration, so that a slow database read does not
// delay an event once for every group.
func (s *memberSet) sendEvents(readDuration time.Duration) {
	if s.countMembers() <= BatchThreshold {
		for _, group := range s.groups {
			group.sendEvents(false)
		}
		return
	}
	dueGroupCount := min(max(int(readDuration/groupInterval), 1), groupCount)
	for range dueGroupCount {
		s.groups[s.nextGroupIndex].sendEvents(true)
		s.nextGroupIndex = (s.nextGroupIndex + 1) % groupCount
	}
}

func (g *memberGroup) sendEvents(isBatched bool) {
	events := g.unsentEvents
	if len(events) == 0 {
		return
	}
	g.unsentEvents, g.sentSequence = nil, events[len(events)-1].sequence

	framesByBatching := map[bool][]*frame{}
	for c, membership := range g.members {
		usesBatches := isBatched && membership.acceptsBatches
		if framesByBatching[usesBatches] == nil {
			framesByBatching[usesBatches] = encodeEvents(events, usesBatches)
		}
		for _, encoded := range framesByBatching[usesBatches] {
			c.transport.sendFrame(encoded)
		}
	}
}
