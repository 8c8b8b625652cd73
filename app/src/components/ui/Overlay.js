import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createThemedStyles, maxFontScale } from '../../styles';
import { FontScaleLimit } from './FontScaleLimit';
import { OverlayWindow } from './OverlayWindow';
import { ToastHost } from './ToastHost';

/**
 * A modal over a scrim. The scrim and Android's back button call `onClose`.
 * It is a separate window, so it has its own gesture root and toast host.
 */
export function Overlay({ visible, label, onClose, keyboardVerticalOffset, style, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  if (!visible) {
    return null;
  }
  return (
    <OverlayWindow label={label} onRequestClose={onClose}>
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          testID="overlay"
          behavior="padding"
          keyboardVerticalOffset={keyboardVerticalOffset}
          style={[styles.scrim, style]}
        >
          <Pressable
            role="button"
            aria-label={t('dismiss')}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          {/* A dialog may be declared inside a header, whose limit it must not inherit. */}
          <FontScaleLimit value={maxFontScale}>{children}</FontScaleLimit>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
      <ToastHost isInModal />
    </OverlayWindow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
