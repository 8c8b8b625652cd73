import { useTranslation } from 'react-i18next';
import { EnrolFooter } from '../courses/EnrolFooter';
import { MaterialList } from '../courses/MaterialList';
import { SessionSummary } from '../courses/SessionSummary';
import { SessionHomework } from '../homework/SessionHomework';
import { PlayerMessage } from '../player/PlayerMessage';
import { PlayerScreen } from '../player/PlayerScreen';
import { PlayerTitleBar } from '../player/PlayerTitleBar';
import { SectionHeader } from '../ui';
import { SessionBody } from './SessionBody';

/** A session without video or chat: it is cancelled, or its course is not the user's. */
export function UnavailableSession({ session, course, materials, isLocked }) {
  const { t } = useTranslation('playback');
  const player = (
    <>
      <PlayerTitleBar />
      {session.state === 'cancelled' ? (
        <PlayerMessage
          icon="calendar-remove-outline"
          title={t('cancelled.title')}
          message={t('cancelled.hint')}
        />
      ) : (
        <PlayerMessage
          icon="lock-outline"
          title={t('locked.title')}
          message={t(session.isReplayMissing ? 'ended.noReplay' : `locked.${session.state}`)}
        />
      )}
    </>
  );

  return (
    <PlayerScreen player={player} footer={isLocked && <EnrolFooter course={course} />}>
      <SessionBody>
        <SessionSummary session={session} course={course} />
        <SessionHomework sessionId={session.id} />
        {materials.length > 0 && (
          <>
            <SectionHeader title={t('courses:section.materials')} />
            <MaterialList materials={materials} isLocked={isLocked} />
          </>
        )}
      </SessionBody>
    </PlayerScreen>
  );
}
