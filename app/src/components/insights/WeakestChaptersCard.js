import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isStrongMastery, minMasteryAnswerCount } from '../../domain/mastery';
import { rankChaptersByMastery } from '../../domain/subjectInsights';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import { useStartPractice } from '../../hooks/useStartPractice';
import { useIsLargeText } from '../../styles';
import { ListRow, ProgressRing, Text } from '../ui';
import { ExplainedCard } from './ExplainedCard';
import { getMasteryTone } from './getMasteryTone';

const visibleChapterCount = 4;

export function WeakestChaptersCard({ insights }) {
  const { t } = useTranslation('insights');
  const localizeName = useLocalizedName();
  const startPractice = useStartPractice();
  const isLargeText = useIsLargeText();
  const rankedChapters = rankChaptersByMastery(insights);
  const weakestChapters = rankedChapters
    .filter(({ mastery }) => !isStrongMastery(mastery))
    .slice(0, visibleChapterCount);

  function renderRow({ subject, chapter, mastery, answerCount }) {
    const title = localizeName(chapter.name);
    const percent = Math.round(100 * mastery);
    const subtitle = t('weakest.source', { subject: localizeName(subject.label), answerCount });
    return (
      <ListRow
        key={chapter.id}
        aria-label={t('weakest.practise', { title, percent, subtitle })}
        title={title}
        subtitle={subtitle}
        value={isLargeText ? `${percent}%` : undefined}
        leading={
          <ProgressRing
            progress={mastery}
            label={title}
            size={44}
            strokeWidth={4}
            color={getMasteryTone(mastery)}
          >
            <Text variant="badge" tabular allowFontScaling={false}>{`${percent}%`}</Text>
          </ProgressRing>
        }
        onPress={() => startPractice({ subject: subject.code, chapterIds: [chapter.id] })}
      />
    );
  }

  const emptyKey = rankedChapters.length > 0 ? 'weakest.allStrong' : 'weakest.needsAnswers';
  return (
    <ExplainedCard title={t('weakest.title')} explanation={t('weakest.explanation')}>
      {weakestChapters.length > 0 ? (
        <View>{weakestChapters.map(renderRow)}</View>
      ) : (
        <Text>{t(emptyKey, { count: minMasteryAnswerCount })}</Text>
      )}
    </ExplainedCard>
  );
}
