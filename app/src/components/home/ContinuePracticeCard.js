import { useTranslation } from 'react-i18next';
import { useResumablePractice } from '../../hooks/useResumablePractice';
import { useTaskLabels } from '../../hooks/useTaskLabels';
import { IconCircle, ListCard, ListRow } from '../ui';

/** Resumes the unfinished practice. Renders nothing when there is none. */
export function ContinuePracticeCard() {
  const { t } = useTranslation('home');
  const { getSubjectName } = useTaskLabels();
  const practice = useResumablePractice();
  if (!practice) return null;

  const { subject, answeredCount, questionCount, resume } = practice;
  const progress = t('practiceProgress', { answeredCount, questionCount });
  return (
    <ListCard>
      <ListRow
        title={t('continuePractice')}
        subtitle={subject ? `${getSubjectName(subject)} · ${progress}` : progress}
        leading={<IconCircle icon="play" />}
        onPress={resume}
      />
    </ListCard>
  );
}
