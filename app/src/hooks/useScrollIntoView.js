import { useCallback, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../styles';

const margin = spacing.lg;

/**
 * Spread `scrollProps` on a vertical ScrollView. `scrollIntoView(view, maxHeight?)` then scrolls it
 * the least distance that shows a descendant, or the top `maxHeight` points of that descendant.
 */
export function useScrollIntoView() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const offsetRef = useRef(0);
  const prefersReducedMotion = useReducedMotion();

  const scrollIntoView = useCallback(
    (view, maxHeight = Infinity) => {
      if (!view || !contentRef.current) return;
      view.measureLayout(contentRef.current, (_left, top, _width, height) => {
        scrollRef.current?.measure((_x, _y, _viewportWidth, viewportHeight) => {
          const offsetShowingBottom = top + Math.min(height, maxHeight) + margin - viewportHeight;
          const y = Math.min(Math.max(offsetRef.current, offsetShowingBottom), top - margin);
          if (y === offsetRef.current) return;
          scrollRef.current?.scrollTo({ y: Math.max(y, 0), animated: !prefersReducedMotion });
        });
      });
    },
    [prefersReducedMotion],
  );

  const scrollProps = {
    ref: scrollRef,
    innerViewRef: contentRef,
    scrollEventThrottle: 50,
    onScroll: (event) => {
      offsetRef.current = event.nativeEvent.contentOffset.y;
    },
  };
  return { scrollProps, scrollIntoView };
}
