import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing, typography, useFontScale, useTheme } from '../../styles';
import { RichText } from '../richText/RichText';
import { describeRichText } from '../richText/inlineMetrics';
import { Icon, Text, Touchable } from '../ui';

const appearances = {
  idle: { border: 'border', fill: 'card', letterFill: 'card', letter: 'textMuted' },
  selected: { border: 'primary', fill: 'primarySoft', letterFill: 'primary', letter: 'onPrimary' },
  correct: { border: 'success', fill: 'successSoft', letterFill: 'success', letter: 'onPrimary' },
  wrong: { border: 'danger', fill: 'dangerSoft', letterFill: 'danger', letter: 'onPrimary' },
  missed: { border: 'success', fill: 'card', letterFill: 'card', letter: 'success' },
};
const letterInset = 8;
/** Below this ratio of window width to font scale, a long word no longer fits beside the letter. */
const minInlineWidth = 200;
const gradedStates = ['correct', 'wrong', 'missed'];

/** One option. Without `onPress` it is read-only but keeps its full contrast. */
export function OptionRow({ letter, text, isMulti, isSelected, state, onPress }) {
  const { colors } = useTheme();
  const { t } = useTranslation('question');
  const description = useMemo(() => describeRichText(text), [text]);
  const fontScale = useFontScale();
  const isStacked = useWindowDimensions().width / fontScale < minInlineWidth;
  const letterSize = letterInset + typography.label.lineHeight * fontScale;
  const appearance = appearances[state];
  const borderColor = colors[appearance.border];
  const verdict = gradedStates.includes(state) ? `, ${t(`option.${state}`)}` : '';
  return (
    <Touchable
      role={isMulti ? 'checkbox' : 'radio'}
      aria-label={`${letter}. ${description}${verdict}`}
      aria-checked={isSelected}
      disabled={!onPress}
      onPress={onPress}
      style={[
        styles.row,
        isStacked && styles.stackedRow,
        { borderColor, backgroundColor: colors[appearance.fill] },
        !onPress && styles.readOnly,
      ]}
    >
      <View
        style={[
          styles.letter,
          isMulti && styles.squareLetter,
          {
            width: letterSize,
            height: letterSize,
            borderColor,
            backgroundColor: colors[appearance.letterFill],
          },
        ]}
      >
        <Text variant="label" color={appearance.letter}>
          {letter}
        </Text>
      </View>
      {!isStacked && <RichText text={text} variant="option" style={styles.text} />}
      {state === 'correct' && <Icon name="check" size={22} color="success" />}
      {state === 'wrong' && <Icon name="close" size={22} color="danger" />}
      {state === 'missed' && (
        <Text variant="badge" color="success">
          {t('option.missedShort')}
        </Text>
      )}
      {isStacked && <RichText text={text} variant="option" style={styles.stackedText} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  stackedRow: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.xs },
  readOnly: { opacity: 1 },
  letter: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  squareLetter: { borderRadius: 7 },
  text: { flex: 1 },
  stackedText: { width: '100%' },
});
