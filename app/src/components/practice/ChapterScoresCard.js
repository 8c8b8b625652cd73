import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getMasteryByChapter } from '../../domain/mastery';
import { summarizeByChapter } from '../../domain/practiceSession';
import { useChapterName } from '../../hooks/useChapterName';
import { useQuestionResults } from '../../hooks/useQuestionResults';
import { useSubjectBank } from '../../hooks/useSubjectBank';
import { ExplainedCard } from '../insights/ExplainedCard';
import { MeterRow } from '../insights/MeterRow';
import { Badge } from '../ui';

const minGoodAccuracy = 0.6;
const toPercent = (mastery) => (typeof mastery === 'number' ? Math.round(100 * mastery) : null);

/** Each chapter's score in `session` and, for a practice in one subject, how its mastery moved. */
export function ChapterScoresCard({ session, questions }) {
  const { t } = useTranslation('practice');
  const getChapterName = useChapterName();
  const { entries } = useSubjectBank(session.subject);
  const results = useQuestionResults(session.subject).data;
  const { masteryBefore } = session;
  const masteryAfter = useMemo(
    () => masteryBefore && entries && results && getMasteryByChapter(entries, results),
    [masteryBefore, entries, results],
  );
  const scores = summarizeByChapter(session, questions);
  if (scores.length === 0) return null;

  function describeMastery(chapterId) {
    if (!masteryAfter) return {};
    const before = toPercent(masteryBefore[chapterId]);
    const after = toPercent(masteryAfter[chapterId]);
    if (after === null) return {};
    if (before === null || before === after) return { caption: t('summary.mastery', { after }) };
    const badge =
      after > before ? (
        <Badge icon="trending-up" tone="success" label={`+${after - before}`} />
      ) : (
        <Badge icon="trending-down" tone="danger" label={`−${before - after}`} />
      );
    return { badge, caption: t('summary.masteryMoved', { before, after }) };
  }

  return (
    <ExplainedCard title={t('summary.byChapter')} explanation={t('summary.weakestFirst')}>
      {scores.map((score) => (
        <MeterRow
          key={score.chapter}
          title={getChapterName(score)}
          value={`${score.correctCount} / ${score.answeredCount}`}
          progress={score.accuracy}
          tone={score.accuracy >= minGoodAccuracy ? 'success' : 'warning'}
          {...describeMastery(score.chapter)}
        />
      ))}
    </ExplainedCard>
  );
}
