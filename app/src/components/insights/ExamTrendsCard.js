import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { recentYearCount } from '../../domain/examTrends';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import { getSubjectAppearance } from '../../styles';
import { SubjectChips } from '../bank/SubjectChips';
import { Badge, Button, Text } from '../ui';
import { ExplainedCard } from './ExplainedCard';
import { MeterRow } from './MeterRow';

const collapsedChapterCount = 5;
const toPercent = (share) => Math.round(100 * share);

/** Each chapter's share of a subject's recent past papers, the largest first. */
export function ExamTrendsCard({ insights, initialSubjectCode }) {
  const { t } = useTranslation('insights');
  const localizeName = useLocalizedName();
  const [subjectCode, setSubjectCode] = useState(initialSubjectCode);
  const [isExpanded, setIsExpanded] = useState(false);
  const { subject, chapters } =
    insights.find((item) => item.subject.code === subjectCode) ?? insights[0];
  const examinedChapters = chapters
    .filter(({ trend }) => trend.recentShare > 0 || trend.earlierShare > 0)
    .sort((a, b) => b.trend.recentShare - a.trend.recentShare);
  const visibleChapters = examinedChapters.slice(0, isExpanded ? undefined : collapsedChapterCount);

  return (
    <ExplainedCard
      title={t('trends.title')}
      explanation={t('trends.explanation', { recentYearCount })}
    >
      <SubjectChips
        wraps
        subjects={insights.map((item) => item.subject)}
        selectedCode={subject.code}
        onSelect={setSubjectCode}
      />
      {visibleChapters.map(({ chapter, trend: { recentShare, earlierShare, isRising } }) => (
        <MeterRow
          key={chapter.id}
          title={localizeName(chapter.name)}
          value={`${toPercent(recentShare)}%`}
          badge={
            isRising ? <Badge icon="trending-up" tone="warning" label={t('bank:rising')} /> : null
          }
          caption={
            earlierShare !== null && t('trends.earlier', { percent: toPercent(earlierShare) })
          }
          progress={recentShare}
          tone={getSubjectAppearance(subject.code).tone}
        />
      ))}
      {examinedChapters.length === 0 && <Text>{t('bank:papers.none')}</Text>}
      {visibleChapters.length < examinedChapters.length && (
        <Button
          variant="text"
          size="small"
          label={t('trends.showAll', { count: examinedChapters.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ExplainedCard>
  );
}
