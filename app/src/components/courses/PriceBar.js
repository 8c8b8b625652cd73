import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import { Button, Text } from '../ui';

/** The layout of a course's footer: the price, a caption, and `action`, the props of a Button. */
export function PriceBar({ price, priceColor = 'politics', caption, action }) {
  return (
    <View style={styles.row}>
      <View style={styles.price}>
        <Text variant="figure" color={priceColor}>
          {price}
        </Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </View>
      <Button style={styles.action} {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  price: { flex: 4 },
  action: { flex: 5 },
});
