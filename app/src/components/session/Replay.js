import { useTranslation } from 'react-i18next';
import { playbackRates } from '../../domain/playback';
import { useFullScreen } from '../../hooks/useFullScreen';
import { useReplay } from '../../hooks/useReplay';
import { MaterialList } from '../courses/MaterialList';
import { SessionHomework } from '../homework/SessionHomework';
import { PlayerScreen } from '../player/PlayerScreen';
import { ReplayPlayer } from '../player/ReplayPlayer';
import { SegmentedControl } from '../ui';
import { AnsweredQuestions } from './AnsweredQuestions';
import { ReplayHeading } from './ReplayHeading';
import { SessionBody } from './SessionBody';

const rateOptions = playbackRates.map((value) => ({ value, label: `${value}×` }));

export function Replay({ session, materials }) {
  const { t } = useTranslation('playback');
  const replay = useReplay(session);
  const fullScreen = useFullScreen();
  return (
    <PlayerScreen
      player={<ReplayPlayer session={session} replay={replay} fullScreen={fullScreen} />}
      isFullScreen={fullScreen.isActive}
    >
      <SessionBody>
        <ReplayHeading session={session} replay={replay} />
        <SegmentedControl
          label={t('replay.speed')}
          options={rateOptions}
          value={replay.rate}
          onChange={replay.setRate}
        />
        <SessionHomework sessionId={session.id} />
        {materials.length > 0 && <MaterialList materials={materials} />}
        <AnsweredQuestions sessionId={session.id} onPlayFrom={replay.playFrom} />
      </SessionBody>
    </PlayerScreen>
  );
}
