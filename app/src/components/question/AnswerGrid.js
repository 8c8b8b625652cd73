import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';

import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../styles';
import { Icon, Text, Touchable } from '../ui';

const appearances = {
  unanswered: { fill: 'card', border: 'border', text: 'textMuted' },
  answered: { fill: 'primarySoft', border: 'primarySoft', text: 'primaryText' },
  unmarked: {
    fill: 'warningSoft',
    border: 'warningSoft',
    text: 'warningText',
    icon: 'pencil-circle',
  },
  correct: {
    fill: 'successSoft',
    border: 'successSoft',
    text: 'successText',
    icon: 'check-circle',
  },
  wrong: { fill: 'dangerSoft', border: 'dangerSoft', text: 'dangerText', icon: 'close-circle' },
};
const minWidthForSixColumns = 360;

/**
 * Numbered circles that open their questions.
 *
 * @param {object} props
 * @param {{index: number, status: keyof typeof appearances, isFlagged?: boolean}[]} props.cells
 * @param {number} [props.currentIndex]
 * @param {(index: number) => void} props.onSelect
 */
export function AnswerGrid({ cells, currentIndex, onSelect }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('question');
  const columnCount = useWindowDimensions().width >= minWidthForSixColumns ? 6 : 5;
  // Just under 100% in total, so that rounding cannot wrap the last column.
  const columnWidth = `${99.9 / columnCount}%`;
  return (
    <View style={styles.grid}>
      {cells.map(({ index, status, isFlagged }) => {
        const appearance = appearances[status];
        const isCurrent = index === currentIndex;
        return (
          <View key={index} style={[styles.column, { width: columnWidth }]}>
            <Touchable
              aria-label={t(isFlagged ? 'sheet.flaggedCell' : 'sheet.cell', {
                number: index + 1,
                status: t(`sheet.${status}`),
              })}
              accessibilityState={{ selected: isCurrent }}
              onPress={() => onSelect(index)}
              style={[
                styles.circle,
                {
                  backgroundColor: colors[appearance.fill],
                  borderColor: colors[appearance.border],
                },
                isCurrent && styles.current,
              ]}
            >
              <Text variant="label" color={appearance.text} maxFontSizeMultiplier={1.4} tabular>
                {index + 1}
              </Text>
              {isFlagged && <Icon name="flag" size={18} color="warning" style={styles.flag} />}
              {appearance.icon && (
                <View style={styles.mark}>
                  <Icon name={appearance.icon} size={15} color={appearance.text} />
                </View>
              )}
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10, marginHorizontal: -spacing.xs },
  column: { alignItems: 'center' },
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  current: { borderWidth: 2, borderColor: colors.primary },
  flag: { position: 'absolute', top: -5, right: -6 },
  mark: {
    position: 'absolute',
    top: -3,
    right: -3,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
}));
