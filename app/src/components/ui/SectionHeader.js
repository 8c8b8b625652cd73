import { StyleSheet, View } from 'react-native';
import { spacing, useIsLargeText } from '../../styles';
import { Button } from './Button';
import { Text } from './Text';

/** A heading that ends with a `caption` or an `action: {label, onPress}`. */
export function SectionHeader({ title, caption, action, style }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.header, (Boolean(caption) || isLargeText) && styles.wrapping, style]}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {Boolean(caption) && (
        <Text variant="caption" color="textMuted" style={styles.caption}>
          {caption}
        </Text>
      )}
      {action && <Button variant="text" size="small" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.md },
  wrapping: { flexWrap: 'wrap' },
  title: { flexGrow: 1, flexShrink: 1 },
  caption: { flexShrink: 1 },
  action: { marginVertical: -spacing.sm },
});
