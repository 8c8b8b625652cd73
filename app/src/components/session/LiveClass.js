import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFullScreen } from '../../hooks/useFullScreen';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { ChatPanel } from '../chat/ChatPanel';
import { MaterialList } from '../courses/MaterialList';
import { SessionHomework } from '../homework/SessionHomework';
import { LivePlayer } from '../player/LivePlayer';
import { PlayerMessage } from '../player/PlayerMessage';
import { PlayerScreen } from '../player/PlayerScreen';
import { PlayerTitleBar } from '../player/PlayerTitleBar';
import { ClassCountdown } from './ClassCountdown';

/** A class above its chat, from the wait before it until its replay is ready. */
export function LiveClass({ session, materials, chat, onWatchReplay }) {
  const { t } = useTranslation('playback');
  const isLive = session.state === 'live';
  const fullScreen = useFullScreen(isLive);
  const isVisible = useIsScreenVisible();
  const [mutedChoice, setMutedChoice] = useState(null);

  const noticesByState = {
    scheduled: <ClassCountdown session={session} />,
    ended: session.isReplayMissing ? (
      <PlayerMessage
        icon="video-off-outline"
        title={t('ended.title')}
        message={t('ended.noReplay')}
      />
    ) : (
      <PlayerMessage isBusy title={t('ended.title')} message={t('ended.preparing')} />
    ),
    replay_ready: (
      <PlayerMessage
        title={t('ended.title')}
        message={t('ended.replayReady')}
        action={{ label: t('ended.watchReplay'), icon: 'play', onPress: onWatchReplay }}
      />
    ),
  };

  // Unmounting stops the download, and mounting again catches up with the class.
  const player =
    isLive && isVisible ? (
      <LivePlayer
        session={session}
        viewerCount={chat.viewerCount}
        // A teacher's phone would feed the class back into the studio's microphone.
        isMuted={mutedChoice ?? chat.isHost}
        onMutedChange={setMutedChoice}
        fullScreen={fullScreen}
      />
    ) : (
      <>
        <PlayerTitleBar title={session.title} />
        {noticesByState[session.state]}
      </>
    );

  return (
    <PlayerScreen player={player} isFullScreen={fullScreen.isActive} background="card">
      <ChatPanel
        chat={chat}
        materials={
          <>
            <SessionHomework sessionId={session.id} />
            <MaterialList materials={materials} />
          </>
        }
      />
    </PlayerScreen>
  );
}
