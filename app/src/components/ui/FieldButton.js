import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import { useFieldBoxStyles } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The pressable box of a field whose value is chosen in a picker. */
export function FieldButton({ label, valueText, placeholder, icon, isOpen, isInvalid, onPress }) {
  const boxStyles = useFieldBoxStyles();
  const text = valueText ?? placeholder;
  return (
    <Touchable
      aria-label={`${label}, ${text}`}
      aria-expanded={isOpen}
      onPress={onPress}
      style={[
        boxStyles.box,
        styles.row,
        isOpen && boxStyles.focused,
        isInvalid && boxStyles.invalid,
      ]}
    >
      <Text variant="input" color={valueText ? 'text' : 'textMuted'} style={styles.value}>
        {text}
      </Text>
      <Icon name={icon} size={20} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
});
