import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { Button, HeroCard, Text } from '../ui';

export function NotebookSummary({ toReviewCount, masteredCount, onReview }) {
  const { t } = useTranslation('notebook');
  return (
    <HeroCard style={styles.card}>
      <View style={styles.counts}>
        <Text variant="figure" color="onHero" tabular>
          {t('toReviewCount', { count: toReviewCount })}
        </Text>
        <Text color="onHeroMuted">{t('masteredCount', { count: masteredCount })}</Text>
      </View>
      {toReviewCount > 0 && (
        <Button variant="onHero" size="small" label={t('review')} onPress={onReview} />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  counts: { flex: 1 },
});
