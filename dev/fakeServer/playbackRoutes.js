import { addHours } from 'date-fns';

import { getAccessibleSession } from './chatRoutes';
import { HttpError } from './HttpError';

const videosByState = {
  live: { kind: 'live', fileName: 'index.m3u8' },
  replay_ready: { kind: 'replay', fileName: 'replay.mp4', byteCount: 310_000_000 },
};

/** Links are numbered from 1, so that a test can tell a renewed link from the first. */
export const playbackRoutes = {
  createState: () => ({ playbackLinkCount: 0 }),
  handlers: {
    'POST /sessions/:id/playback-link': ({ state, params }) => {
      const video = videosByState[getAccessibleSession(state, params.id).state];
      if (!video) throw new HttpError(409, 'no_video');
      state.playbackLinkCount += 1;
      return {
        kind: video.kind,
        byteCount: video.byteCount,
        url: `/media/link-${state.playbackLinkCount}/${video.fileName}`,
        expiresAt: addHours(new Date(), 1).toISOString(),
      };
    },
  },
};
