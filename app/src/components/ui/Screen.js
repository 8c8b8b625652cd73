import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing, useTheme } from '../../styles';
import { PullToRefresh } from './PullToRefresh';

/**
 * The frame of every screen: safe areas, keyboard avoidance and a padded scrolling column.
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.header] A Header, which covers the top inset itself.
 * @param {import('react').ReactNode} [props.footer] Pinned above the home indicator and keyboard.
 * @param {() => Promise<unknown>} [props.onRefresh] Enables pull to refresh.
 * @param {boolean} [props.scrollable] False gives an unpadded body, for a virtualised list.
 * @param {'background' | 'card'} [props.background]
 */
export function Screen({
  header,
  footer,
  onRefresh,
  scrollable = true,
  background = 'background',
  contentStyle,
  children,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const bodyBottomInset = footer ? 0 : bottomInset;
  const frame = {
    paddingTop: header ? 0 : insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    backgroundColor: colors[background],
  };

  // Android draws edge to edge and does not resize the window, so both platforms need padding.
  // The keyboard covers the home indicator, so the offset cancels that inset while it is open.
  return (
    <KeyboardAvoidingView
      testID="screen"
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, frame]}
    >
      {header}
      {scrollable ? (
        <ScrollView
          testID="screen-scroll"
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.lg + bodyBottomInset },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, { paddingBottom: bodyBottomInset }, contentStyle]}>
          {children}
        </View>
      )}
      {footer && (
        <View
          testID="screen-footer"
          style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
