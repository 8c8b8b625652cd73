import { sumMarks } from '@ashore/common/sumMarks.js';
import { useTranslation } from 'react-i18next';

import { listWeakestChapters } from '../../domain/examScore';
import { useChapterName } from '../../hooks/useChapterName';
import { useStartPractice } from '../../hooks/useStartPractice';
import { IconCircle, ListCard, ListRow, SectionHeader } from '../ui';

/** The chapters that cost the most marks, each opening a practice. Empty after a perfect score. */
export function WeakChaptersCard({ items }) {
  const { t } = useTranslation('exam');
  const getChapterName = useChapterName();
  const startPractice = useStartPractice();
  const chapters = listWeakestChapters(items);
  if (chapters.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('result.weakest')} caption={t('result.weakestHint')} />
      <ListCard>
        {chapters.map(({ subject, chapter, score, totalPoints }) => (
          <ListRow
            key={chapter}
            leading={<IconCircle icon="target" tone="danger" size={36} />}
            title={getChapterName({ subject, chapter })}
            subtitle={t('result.marksLost', { lost: sumMarks([totalPoints, -score]), totalPoints })}
            onPress={() => startPractice({ subject, chapterIds: [chapter] })}
          />
        ))}
      </ListCard>
    </>
  );
}
