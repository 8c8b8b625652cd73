import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../../styles';
import { Text, Touchable } from '../ui';

const symbols = {
  root: '√',
  pi: 'π',
  power: '^',
  slash: '/',
  open: '(',
  close: ')',
  infinity: '∞',
};

const keyGap = spacing.xs;
const minRowWidth = Object.keys(symbols).length * sizes.touchTarget;

/** The symbols that a phone's keyboard hides or lacks. */
export function SymbolRow({ onInsert }) {
  const styles = useStyles();
  const { t } = useTranslation('question');
  // On a narrow phone the row reaches into the screen margin, to keep its targets full size.
  const contentWidth = useWindowDimensions().width - 2 * spacing.lg;
  const overhang = Math.max(keyGap, minRowWidth - contentWidth) / 2;
  return (
    <View role="toolbar" style={[styles.row, { marginHorizontal: -overhang }]}>
      {Object.entries(symbols).map(([name, symbol]) => (
        <Touchable
          key={name}
          aria-label={t(`symbols.${name}`)}
          onPress={() => onInsert(symbol)}
          style={styles.target}
        >
          <View style={styles.key}>
            <Text variant="stem" weight="medium">
              {symbol}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  target: { flex: 1, paddingHorizontal: keyGap / 2 },
  key: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.neutralSoft,
  },
}));
