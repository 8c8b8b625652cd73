import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, sizes, spacing, useIsLargeText } from '../../styles';
import { FontScaleLimit } from './FontScaleLimit';
import { IconButton } from './IconButton';
import { Text } from './Text';

const maxBarFontScale = 1.5;
const backIcons = { back: 'chevron-left', close: 'close' };

/**
 * The centred bar of a stack screen; pass it as Screen's `header`. `leading` is back, close or
 * none, `onBack` defaults to `navigation.goBack`, `status` is an icon beside that button, and
 * `trailing` holds the actions.
 */
export function Header({ title, leading = 'back', onBack, status, trailing }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const sideStyle = [styles.side, !isLargeText && styles.fill];
  return (
    <FontScaleLimit value={maxBarFontScale}>
      <View testID="header" style={[styles.header, { paddingTop: insets.top }]}>
        <View style={sideStyle}>
          {leading !== 'none' && (
            <IconButton
              icon={backIcons[leading]}
              size={leading === 'back' ? 28 : 24}
              label={t(leading)}
              onPress={onBack ?? (() => navigation.goBack())}
            />
          )}
          {status}
        </View>
        <Text
          role="heading"
          variant="section"
          weight="semibold"
          tabular={/\d/.test(title)}
          numberOfLines={1}
          align="center"
          style={isLargeText ? styles.fill : styles.title}
        >
          {title}
        </Text>
        <View style={[sideStyle, styles.trailing]}>{trailing}</View>
      </View>
    </FontScaleLimit>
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
    minWidth: sizes.touchTarget,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
  },
  trailing: { justifyContent: 'flex-end' },
  fill: { flex: 1 },
  title: { flexShrink: 1 },
}));
