import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import { Button } from './Button';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

/** Says why there is nothing to show; `action: {label, onPress}` is the next step. */
export function EmptyState({ icon, tone = 'primary', title, message, action, style }) {
  return (
    <View style={[styles.state, style]}>
      <IconCircle icon={icon} tone={tone} size={88} />
      <Text role="heading" variant="section" align="center" style={styles.title}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  title: { marginTop: spacing.sm },
  message: { maxWidth: 300 },
  action: { minWidth: 160, marginTop: spacing.sm },
});
