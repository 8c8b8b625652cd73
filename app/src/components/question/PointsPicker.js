import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { Chip, IconButton, Text, TextColumn } from '../ui';

const maxPointsForHalfSteps = 5;

/** Self-marking from zero to `maxPoints`. `points` is undefined until the student chooses. */
export function PointsPicker({ points, maxPoints, onChange }) {
  const { t } = useTranslation('question');
  const step = maxPoints <= maxPointsForHalfSteps ? 0.5 : 1;
  const stepIndex = (points ?? 0) / step;
  const presets = { zero: 0, half: maxPoints / 2, full: maxPoints };
  return (
    <View style={styles.picker}>
      <View style={styles.row}>
        <TextColumn>
          <Text variant="row">{t('selfMark.points')}</Text>
        </TextColumn>
        <IconButton
          icon="minus"
          variant="secondary"
          label={t('selfMark.less')}
          disabled={points === 0}
          onPress={() => onChange(Math.max(0, (Math.ceil(stepIndex) - 1) * step))}
        />
        <Text aria-live="polite" variant="section" align="center" tabular style={styles.points}>
          {t('selfMark.outOf', { points: points ?? '–', total: maxPoints })}
        </Text>
        <IconButton
          icon="plus"
          variant="secondary"
          label={t('selfMark.more')}
          disabled={points === maxPoints}
          onPress={() => onChange(Math.min(maxPoints, (Math.floor(stepIndex) + 1) * step))}
        />
      </View>
      <View role="radiogroup" style={styles.row}>
        {Object.entries(presets).map(([name, value]) => (
          <Chip
            key={name}
            label={t(`selfMark.${name}`)}
            selected={points === value}
            onPress={() => onChange(value)}
            style={styles.preset}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  preset: { flexGrow: 1 },
  points: { minWidth: 76 },
});
