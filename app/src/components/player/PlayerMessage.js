import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { spacing, useTheme } from '../../styles';
import { Button, Icon, Text } from '../ui';

/**
 * Stands where the video would be, and says why there is none. It starts with an `icon`, a spinner
 * if `isBusy`, or `children`. `action` is `{label, icon?, onPress}`.
 */
export function PlayerMessage({ icon, isBusy = false, title, message, action, children }) {
  const { colors } = useTheme();
  return (
    <ScrollView role="status" bounces={false} contentContainerStyle={styles.content}>
      {icon && <Icon name={icon} size={32} color="onPlayerMuted" />}
      {isBusy && (
        <ActivityIndicator aria-hidden size="large" color={colors.onHero} style={styles.spinner} />
      )}
      {children}
      <Text variant="row" color="onHero" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant="caption" color="onPlayerMuted" align="center">
          {message}
        </Text>
      )}
      {action && <Button variant="onHero" size="small" style={styles.action} {...action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
  },
  spinner: { marginBottom: spacing.sm },
  action: { marginTop: spacing.xs },
});
