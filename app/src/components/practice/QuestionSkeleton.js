import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../styles';
import { Skeleton } from '../ui';

export function QuestionSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} aria-busy style={styles.lines}>
      <Skeleton width={96} height={22} radius={radii.pill} />
      <Skeleton height={18} />
      <Skeleton width="70%" height={18} />
      {Array.from({ length: 4 }, (_, index) => (
        <Skeleton key={index} height={52} radius={radii.card} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.md, paddingTop: spacing.xs },
});
