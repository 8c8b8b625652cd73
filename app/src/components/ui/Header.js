import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, sizes, spacing } from '../../styles';
import { IconButton } from './IconButton';
import { Text } from './Text';

const backIcons = { back: 'chevron-left', close: 'close' };

/**
 * The centred bar of a stack screen; pass it as Screen's `header`. `leading` is back, close or
 * none, `onBack` defaults to `navigation.goBack`, and `trailing` holds the actions.
 */
export function Header({ title, leading = 'back', onBack, trailing }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View testID="header" style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.side}>
        {leading !== 'none' && (
          <IconButton
            icon={backIcons[leading]}
            size={leading === 'back' ? 28 : 24}
            label={t(leading)}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
      </View>
      <Text
        role="heading"
        variant="section"
        weight="semibold"
        tabular={/\d/.test(title)}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  side: {
    flex: 1,
    minWidth: sizes.touchTarget,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
  },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
}));
