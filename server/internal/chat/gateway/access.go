package gateway

import (
	"context"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"ashore/internal/media"
)

const (
	// AccessJob names the job that runs CheckAllAccess.
	AccessJob = "check-chat-access"
	// AccessJobInterval bounds how long access outlives a change that sends no notice, such as an
	// expired token or a teacher's removal from a course.
	AccessJobInterval = 30 * time.Second
)

// requireToken refuses an event whose token ended since the socket connected, even if no notice
// has arrived yet.
func requireToken(handle eventHandler) eventHandler {
	return func(ctx context.Context, c *connection, payload any) (any, error) {
		refusals, err := c.gateway.options.Service.ListRefusals(ctx, []media.Holder{{AuthSessionID: c.user.AuthSessionID}})
		if err != nil {
			return nil, err
		}
		if refusals[0] != nil {
			return nil, refusals[0]
		}
		return handle(ctx, c, payload)
	}
}

// CheckAllAccess disconnects this replica's sockets that have lost their token or their course.
// The library authenticates a socket only once.
func (g *Gateway) CheckAllAccess(ctx context.Context) error {
	return g.checkAccess(ctx, g.listConnections())
}

// runAccessChecks checks the sockets of the users that notices name.
func (g *Gateway) runAccessChecks(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-g.accessSignal:
		}
		if err := g.checkAccess(ctx, g.takeUncheckedConnections()); err != nil && ctx.Err() == nil {
			g.options.Logger.Error("check the access of chat connections", "error", err)
		}
	}
}

func (g *Gateway) listConnections() []*connection {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return slices.Collect(maps.Keys(g.connections))
}

func (g *Gateway) takeUncheckedConnections() []*connection {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	includesAll := g.uncheckedUserIDs[uuid.Nil]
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
	refusals, err := g.options.Service.ListRefusals(ctx, holders)
	if err != nil {
		return err
	}
	for index, c := range connections {
		if refusals[index] != nil {
			c.revoke(refusals[index])
		}
	}
	return nil
}
