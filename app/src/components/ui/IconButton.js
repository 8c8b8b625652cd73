import { StyleSheet } from 'react-native';
import { radii, sizes, useTheme } from '../../styles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `label` is the accessible name. `variant` is plain, or secondary for a tinted square. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = 'text',
  size = 24,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const isTinted = variant === 'secondary';
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        isTinted && [styles.tinted, { backgroundColor: colors.primarySoft }],
        style,
      ]}
      {...props}
    >
      <Icon name={icon} size={size} color={isTinted ? 'primaryText' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tinted: { width: sizes.control, height: sizes.control, borderRadius: radii.control },
});
