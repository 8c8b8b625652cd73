package gateway

import (
	"context"
	"maps"
	"time"

	"github.com/google/uuid"

	"ashore/internal/chat"
)

// viewerReportLifetime is when the viewers of a replica that has gone silent stop counting.
const viewerReportLifetime = 3 * pollInterval

type viewerReport struct {
	count      int
	receivedAt time.Time
}

// updateViewerCount reports this replica's students to the others, and the total to the members.
func (r *room) updateViewerCount(ctx context.Context) {
	totalCount := r.countStudents()
	r.gateway.options.Relay.Publish(ctx, chat.Notice{
		Kind: chat.NoticeViewers, SessionID: r.sessionID, ReplicaID: r.gateway.replicaID, ViewerCount: totalCount,
	})
	maps.DeleteFunc(r.viewerReports, func(_ uuid.UUID, report viewerReport) bool {
		return time.Since(report.receivedAt) > viewerReportLifetime
	})
	for _, report := range r.viewerReports {
		totalCount += report.count
	}

	r.mutex.Lock()
	defer r.mutex.Unlock()
	if totalCount != r.sentViewerCount {
		r.sentViewerCount = totalCount
		r.broadcastFrame(encodeViewerCount(totalCount))
	}
}

func (r *room) countStudents() int {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	studentCount := 0
	for _, membership := range r.members.all() {
		if !membership.isHost {
			studentCount++
		}
	}
	return studentCount
}
