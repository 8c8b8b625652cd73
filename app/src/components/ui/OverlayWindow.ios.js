import { useLayoutEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';
import { transitionDurationMs } from '../../styles';

/**
 * A window over the whole app. VoiceOver's escape gesture calls `onRequestClose`.
 *
 * React Native's Modal presents a view controller, and UIKit ignores a presentation or dismissal
 * that starts during another. A dialog that replaces a sheet would not appear, and a sheet that
 * closes together with its dialog would stay. FullWindowOverlay only adds a view to the window.
 * That view also covers system screens, so close an overlay before opening the in-app browser,
 * the share sheet or a photo picker.
 */
export function OverlayWindow({ onRequestClose, children }) {
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <FullWindowOverlay>
      {/* Becoming the responder keeps touches from bubbling to controls around the overlay. */}
      <Animated.View
        entering={FadeIn.duration(transitionDurationMs)}
        onStartShouldSetResponder={() => true}
        onAccessibilityEscape={onRequestClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    </FullWindowOverlay>
  );
}
