import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Modal, Platform } from 'react-native';
import { windowMetrics } from './windowMetrics';

export { windowMetrics };

/**
 * Presses Android's back button, which an open modal receives first. iOS has no such button, so
 * there it does nothing unless a modal is open.
 */
export async function pressBackButton() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  await act(async () => {
    if (modal) {
      modal.props.onRequestClose();
    } else {
      DeviceEventEmitter.emit('hardwareBackPress');
    }
  });
}

/** Lays out the keyboard-avoiding view with this test id over the window, and opens the keyboard. */
export async function openKeyboard(testId, keyboardHeight) {
  const { frame } = windowMetrics;
  const endCoordinates = {
    screenX: 0,
    screenY: frame.height - keyboardHeight,
    width: frame.width,
    height: keyboardHeight,
  };
  await act(async () => {
    fireEvent(screen.getByTestId(testId), 'layout', {
      persist() {},
      nativeEvent: { layout: frame },
    });
  });
  await act(async () => {
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates,
    });
  });
}

/** Moves the app to `active` or `background`. */
export async function changeAppState(appState) {
  await act(async () => AppState.emitChange(appState));
}
