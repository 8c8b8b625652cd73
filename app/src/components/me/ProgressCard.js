import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProgress } from '../../hooks/useProgress';
import { spacing, useFontScale } from '../../styles';
import { Banner, Card, Skeleton, Text } from '../ui';

const minFigureWidth = 62;
const figureNames = ['questions', 'correct', 'streak'];

function formatFigures({ attemptCount, accuracy, streakDayCount }, language) {
  return {
    questions: attemptCount.toLocaleString(language),
    correct: accuracy === null ? '–' : `${Math.round(accuracy * 100)}%`,
    streak: String(streakDayCount),
  };
}

export function ProgressCard() {
  const { t, i18n } = useTranslation('me');
  const flexBasis = minFigureWidth * useFontScale();
  const { data, isError, refetch } = useProgress();
  if (isError) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-alert-outline"
        message={t('progress.loadFailed')}
        action={{ label: t('retry'), onPress: () => refetch() }}
      />
    );
  }

  const figures = data && formatFigures(data, i18n.language);
  return (
    <Card style={styles.card}>
      {figureNames.map((name) => (
        <View
          key={name}
          accessible
          role="group"
          aria-busy={!figures}
          aria-label={`${t(`progress.${name}`)}, ${figures?.[name] ?? t('loading')}`}
          style={[styles.figure, { flexBasis }]}
        >
          {figures ? (
            <Text variant="figure" tabular numberOfLines={1} adjustsFontSizeToFit>
              {figures[name]}
            </Text>
          ) : (
            <Skeleton width={52} height={20} style={styles.skeleton} />
          )}
          <Text variant="caption" color="textMuted" align="center">
            {t(`progress.${name}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1, alignItems: 'center', gap: 2 },
  skeleton: { marginVertical: spacing.xs },
});
