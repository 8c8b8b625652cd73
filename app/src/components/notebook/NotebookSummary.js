import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles';
import { Button, HeroCard, Text, TextColumn } from '../ui';

export function NotebookSummary({ toReviewCount, masteredCount, onReview }) {
  const { t } = useTranslation('notebook');
  return (
    <HeroCard style={styles.card}>
      <TextColumn>
        <Text variant="figure" color="onHero" tabular>
          {t('toReviewCount', { count: toReviewCount })}
        </Text>
        <Text color="onHeroMuted">{t('masteredCount', { count: masteredCount })}</Text>
      </TextColumn>
      {toReviewCount > 0 && (
        <Button variant="onHero" size="small" label={t('review')} onPress={onReview} />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
});
