import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDragToDismiss } from '../../hooks/useDragToDismiss';
import { createThemedStyles, radii, spacing, transitionDurationMs } from '../../styles';
import { Overlay } from './Overlay';
import { SectionHeader } from './SectionHeader';

/** A modal sheet whose `children` scroll between the `title` and a pinned `footer`. */
export function BottomSheet({ visible, ...props }) {
  // A closed sheet creates no gesture and no animated value.
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, caption, footer, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { dragGesture, dragStyle } = useDragToDismiss(onClose);
  return (
    <Overlay
      label={title}
      visible
      onClose={onClose}
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.overlay, { paddingTop: insets.top + spacing.xl }]}
    >
      <Animated.View entering={FadeInDown.duration(transitionDurationMs)} style={styles.frame}>
        <Animated.View
          testID="bottom-sheet"
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }, dragStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.top}>
              <View style={styles.handle} />
              <SectionHeader title={title} caption={caption} style={styles.inset} />
            </View>
          </GestureDetector>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.inset, styles.content]}
          >
            {children}
          </ScrollView>
          {footer && <View style={[styles.inset, styles.content]}>{footer}</View>}
        </Animated.View>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { justifyContent: 'flex-end' },
  frame: { flexShrink: 1 },
  top: { gap: spacing.md, paddingTop: 10 },
  sheet: {
    flexShrink: 1,
    gap: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  inset: { paddingHorizontal: 20 },
  content: { gap: spacing.md },
}));
