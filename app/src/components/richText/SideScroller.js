import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, radii } from '../../styles';
import { Icon } from '../ui';

const minHiddenWidth = 12;

/** Scrolls sideways. Phones hide idle scroll bars, so an arrow shows that more lies to the right. */
export function SideScroller({ style, ...props }) {
  const styles = useStyles();
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [isAtStart, setIsAtStart] = useState(true);
  return (
    <View style={[styles.frame, style]}>
      <ScrollView
        horizontal
        scrollEventThrottle={16}
        onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
        onScroll={(event) => setIsAtStart(event.nativeEvent.contentOffset.x <= 0)}
        {...props}
      />
      {isAtStart && contentWidth - viewportWidth > minHiddenWidth && (
        <View style={styles.hint}>
          <Icon name="chevron-right" size={18} color="primaryText" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { width: '100%', justifyContent: 'center', overflow: 'hidden' },
  hint: {
    position: 'absolute',
    right: 0,
    paddingVertical: 5,
    borderTopLeftRadius: radii.control,
    borderBottomLeftRadius: radii.control,
    backgroundColor: colors.primarySoft,
    pointerEvents: 'none',
  },
}));
