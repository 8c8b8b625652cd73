import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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

/** The symbols that a phone's keyboard hides or lacks. */
export function SymbolRow({ onInsert }) {
  const styles = useStyles();
  const { t } = useTranslation('question');
  return (
    <View role="toolbar" style={styles.row}>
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
  // Reaching into the screen margin fits seven 44-point targets in 320 points.
  row: { flexDirection: 'row', marginHorizontal: -10 },
  target: { flex: 1, paddingHorizontal: spacing.xs / 2 },
  key: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.neutralSoft,
  },
}));
