package gateway

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/graph-gophers/dataloader/v7"

	"ashore/internal/chat"
)

// admissionWindow is how long a join waits for others to share its queries.
const admissionWindow = 20 * time.Millisecond

type admissionLoader = dataloader.Loader[chat.AdmissionRequest, chat.Admission]

// newAdmissionLoader batches the reads of concurrent joins, so that a whole class can reconnect at
// once. It caches nothing, and a batch is read after its last join arrived, so no read is stale.
func newAdmissionLoader(gatewayCtx context.Context, service *chat.Service) *admissionLoader {
	// The loader passes the context of the batch's first join, which must not cancel the others.
	loadBatch := func(_ context.Context, requests []chat.AdmissionRequest) []*dataloader.Result[chat.Admission] {
		ctx, cancel := context.WithTimeout(gatewayCtx, operationTimeout)
		defer cancel()
		admissions, err := service.ListAdmissions(ctx, requests)
		results := make([]*dataloader.Result[chat.Admission], len(requests))
		for index := range results {
			if err != nil {
				results[index] = &dataloader.Result[chat.Admission]{Error: err}
			} else {
				results[index] = &dataloader.Result[chat.Admission]{Data: admissions[index], Error: admissions[index].Refusal}
			}
		}
		return results
	}
	return dataloader.NewBatchedLoader(loadBatch,
		dataloader.WithWait[chat.AdmissionRequest, chat.Admission](admissionWindow),
		dataloader.WithCache(&dataloader.NoCache[chat.AdmissionRequest, chat.Admission]{}))
}

type joinRequest struct {
	SessionID      uuid.UUID `json:"sessionId"`
	AcceptsBatches bool      `json:"acceptsBatches"`
}

type joinResponse struct {
	// Sequence is where live events begin. History that is fetched afterwards covers the rest.
	Sequence int64       `json:"sequence"`
	IsHost   bool        `json:"isHost"`
	Mutes    []chat.Mute `json:"mutes"`
}

func joinRoom(ctx context.Context, c *connection, request joinRequest) (any, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	waitForAdmission := c.gateway.admissionLoader.Load(ctx, chat.AdmissionRequest{User: c.user, SessionID: request.SessionID})
	admission, err := waitForAdmission()
	if err != nil {
		return nil, err
	}
	if c.isClosed {
		return nil, errNotJoined
	}
	c.leaveRoom()
	c.room = c.gateway.acquireRoom(admission.Head)
	sequence := c.room.addMember(c, membership{isHost: admission.IsHost, acceptsBatches: request.AcceptsBatches})
	return joinResponse{Sequence: sequence, IsHost: admission.IsHost, Mutes: admission.Mutes}, nil
}
