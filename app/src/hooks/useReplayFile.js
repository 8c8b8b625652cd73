import { createPlaybackLink } from '../api/playbackApi';
import { getReplayFileName } from '../domain/playback';
import { useOfflineFile } from './useOfflineFile';

/** The offline copy of a session's replay; see useOfflineFile. */
export function useReplayFile({ id, courseId, title, replaySeconds }) {
  return useOfflineFile(
    { name: getReplayFileName(id), courseId, session: { id, courseId, title, replaySeconds } },
    (client) => createPlaybackLink(client, id),
  );
}
