import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countQuestions } from '../../domain/exam';
import { spacing, useFontScale } from '../../styles';
import { HeroCard, Text } from '../ui';

const minFigureWidth = 60;

export function PaperHero({ paper }) {
  const { t } = useTranslation('exam');
  const flexBasis = minFigureWidth * useFontScale();
  const figures = {
    minutes: paper.durationMin,
    questions: countQuestions(paper),
    fullMarks: paper.fullMarks,
  };
  return (
    <HeroCard style={styles.hero}>
      <Text role="heading" variant="figure" color="onHero">
        {paper.title}
      </Text>
      <View style={styles.figures}>
        {Object.entries(figures).map(([name, value]) => (
          <View key={name} accessible style={[styles.figure, { flexBasis }]}>
            <Text variant="title" color="onHero" tabular>
              {value}
            </Text>
            <Text variant="caption" color="onHeroMuted">
              {t(`briefing.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.lg },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1 },
});
