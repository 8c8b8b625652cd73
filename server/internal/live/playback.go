package live

import (
	"context"
	"errors"
	"io/fs"
	"time"

	"github.com/google/uuid"

	"ashore/internal/api"
	"ashore/internal/apperror"
	"ashore/internal/auth"
	"ashore/internal/course"
	"ashore/internal/media"
)

const (
	// LinkMargin is added to a session's length, for a class that overruns and a paused replay.
	LinkMargin = 2 * time.Hour

	playlistTimeout      = 6 * time.Second
	playlistPollInterval = 200 * time.Millisecond
)

var (
	errNoVideo        = apperror.Conflict("no_video", "the session is not live and has no replay")
	errStreamNotReady = apperror.Unavailable("stream_not_ready", "the session is live, but its first segments are not encoded yet")
)

// CreatePlaybackLink signs a link to the stream of a live session or the replay of a finished one.
func (s *Service) CreatePlaybackLink(ctx context.Context, sessionID uuid.UUID) (api.PlaybackLink, error) {
	user := auth.CurrentUser(ctx)
	session, _, err := course.GetAccessibleSession(s.DB.WithContext(ctx), user, sessionID)
	if err != nil {
		return api.PlaybackLink{}, err
	}
	var link api.PlaybackLink
	target := media.Target{CourseID: session.CourseID, Lifetime: time.Duration(session.DurationMin)*time.Minute + LinkMargin}
	switch session.State {
	case course.StateLive:
		link.Kind, target.Name = api.PlaybackLinkKindLive, getStoredName(sessionID, playlistFile)
		err = s.waitForPlaylist(ctx, target.Name)
	case course.StateReplayReady:
		link.Kind, target.Name = api.PlaybackLinkKindReplay, getStoredName(sessionID, replayFile)
		link.DurationSeconds, link.ByteCount = session.ReplaySeconds, new(int64)
		*link.ByteCount, err = s.Store.GetFileSize(target.Name)
	default:
		err = errNoVideo
	}
	if err != nil {
		return link, err
	}
	signed, err := s.Links.Sign(user, target)
	link.URL, link.ExpiresAt = signed.URL, signed.ExpiresAt
	return link, err
}

// waitForPlaylist spares players a 404, which they treat as fatal, in a class's first seconds.
func (s *Service) waitForPlaylist(ctx context.Context, name string) error {
	ctx, cancel := context.WithTimeout(ctx, playlistTimeout)
	defer cancel()
	for {
		if _, err := s.Store.GetFileSize(name); !errors.Is(err, fs.ErrNotExist) {
			return err
		}
		select {
		case <-ctx.Done():
			return errStreamNotReady
		case <-time.After(playlistPollInterval):
		}
	}
}
