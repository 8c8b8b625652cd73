package gateway

import (
	"context"
	"time"

	"github.com/google/uuid"

	"ashore/internal/apperror"
	"ashore/internal/course"
	"ashore/internal/media"
)

const (
	// AccessJob names the job that runs CheckAllAccess.
	AccessJob = "check-chat-access"
	// AccessJobInterval bounds how long access outlives a change that sends no notice, such as an
	// expired token or a teacher's removal from a course.
	AccessJobInterval = 30 * time.Second
)

var errTokenRevoked = apperror.Unauthenticated("unauthenticated", "the token has expired or been revoked")

// getRefusal returns nil if holder may stay connected. Its CourseID is uuid.Nil before a join.
func getRefusal(holder media.Holder, access course.HolderAccess) error {
	if !access.IsSignedIn {
		return errTokenRevoked
	}
	if holder.CourseID != uuid.Nil && !access.IsOwned && !access.IsTeaching {
		return course.ErrNotOwned
	}
	return nil
}

func (c *connection) requireAccess(ctx context.Context, courseID uuid.UUID) (isHost bool, err error) {
	holder := media.Holder{AuthSessionID: c.user.AuthSessionID, CourseID: courseID}
	accesses, err := c.gateway.options.Service.ListAccess(ctx, []media.Holder{holder})
	if err != nil {
		return false, err
	}
	return accesses[0].IsTeaching, getRefusal(holder, accesses[0])
}

// CheckAllAccess disconnects this replica's sockets that have lost their token or their course.
// The library authenticates a socket only once.
func (g *Gateway) CheckAllAccess(ctx context.Context) error {
	return g.checkAccess(ctx, g.takeUncheckedConnections(true))
}

// runAccessChecks checks the sockets of the users that notices name.
func (g *Gateway) runAccessChecks(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-g.accessSignal:
		}
		if err := g.checkAccess(ctx, g.takeUncheckedConnections(false)); err != nil && ctx.Err() == nil {
			g.options.Logger.Error("check the access of chat connections", "error", err)
		}
	}
}

func (g *Gateway) takeUncheckedConnections(includesAll bool) []*connection {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	includesAll = includesAll || g.uncheckedUserIDs[uuid.Nil]
	var connections []*connection
	for c := range g.connections {
		if includesAll || g.uncheckedUserIDs[c.user.ID] {
			connections = append(connections, c)
		}
	}
	clear(g.uncheckedUserIDs)
	return connections
}

// checkAccess disconnects those of connections that have lost their token or their course.
func (g *Gateway) checkAccess(ctx context.Context, connections []*connection) error {
	if len(connections) == 0 {
		return nil
	}
	holders := make([]media.Holder, len(connections))
	for index, c := range connections {
		holders[index].AuthSessionID = c.user.AuthSessionID
		if room := c.getRoom(); room != nil {
			holders[index].CourseID = room.courseID
		}
	}
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	accesses, err := g.options.Service.ListAccess(ctx, holders)
	if err != nil {
		return err
	}
	for index, c := range connections {
		if refusal := getRefusal(holders[index], accesses[index]); refusal != nil {
			c.close()
			c.sendFrame(encodeFrame("revoked", g.toAPIError(refusal)))
			c.socket.Disconnect(false)
		}
	}
	return nil
}
