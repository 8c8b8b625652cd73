import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countQuestions } from '../../domain/exam';
import { spacing } from '../../styles';
import { HeroCard, Text } from '../ui';

export function PaperHero({ paper }) {
  const { t } = useTranslation('exam');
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
          <View key={name} accessible style={styles.figure}>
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
  figures: { flexDirection: 'row', gap: spacing.sm },
  figure: { flex: 1 },
});
