import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../../styles';
import { Decoration } from './Decoration';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextColumn } from './TextColumn';
import { hideToast } from './toast';
import { Touchable } from './Touchable';

export function ToastMessage({ message, icon, action }) {
  const styles = useStyles();

  function handleAction() {
    hideToast();
    action.onPress();
  }

  return (
    <View style={styles.toast}>
      <Decoration>
        <Icon name={icon} size={20} color="onToast" />
      </Decoration>
      <TextColumn>
        <Text role="alert" color="onToast" style={styles.message}>
          {message}
        </Text>
      </TextColumn>
      {action && (
        <Touchable onPress={handleAction} style={styles.action}>
          <Text variant="label" color="toastAction" align="center">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.toast,
  },
  message: { paddingVertical: 14 },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
}));
