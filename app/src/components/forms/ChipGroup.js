import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import { Chip, Field } from '../ui';

/** A labelled choice among `options: [{value, label}]`. */
export function ChipGroup({ label, options, value, onChange }) {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
