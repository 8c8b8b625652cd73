import { useCallback, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../styles';

const margin = spacing.lg;

/**
 * Spread `scrollProps` on a vertical ScrollView and `contentProps` on its only child.
 * `scrollIntoView(view, maxHeight?)` then scrolls the least distance that shows a descendant, or
 * its top `maxHeight` points. When the viewport resizes, as the keyboard makes it do, the last
 * such view is shown again.
 */
export function useScrollIntoView() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const targetRef = useRef({});
  const prefersReducedMotion = useReducedMotion();

  const scrollIntoView = useCallback(
    (view, maxHeight = Infinity) => {
      targetRef.current = { view, maxHeight };
      if (!view || viewportRef.current.height === 0) return;
      view.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const { offset, height: viewportHeight } = viewportRef.current;
        const offsetShowingBottom = top + Math.min(height, maxHeight) + margin - viewportHeight;
        const y = Math.max(0, Math.min(Math.max(offset, offsetShowingBottom), top - margin));
        if (y !== offset) scrollRef.current?.scrollTo({ y, animated: !prefersReducedMotion });
      });
    },
    [prefersReducedMotion],
  );

  const scrollProps = {
    ref: scrollRef,
    scrollEventThrottle: 16,
    onScroll: (event) => {
      viewportRef.current.offset = event.nativeEvent.contentOffset.y;
    },
    onLayout: (event) => {
      viewportRef.current.height = event.nativeEvent.layout.height;
      scrollIntoView(targetRef.current.view, targetRef.current.maxHeight);
    },
  };
  return { scrollProps, contentProps: { ref: contentRef, collapsable: false }, scrollIntoView };
}
