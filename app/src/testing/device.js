import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform, RefreshControl } from 'react-native';
import { PanGestureHandler } from 'react-native-gesture-handler';
import { OverlayWindow } from '../components/ui/OverlayWindow';
import { windowMetrics } from './windowMetrics';

export { windowMetrics };

/**
 * Presses Android's back button, which an open modal receives first. iOS has no such button, so
 * there it only closes a modal, as VoiceOver's escape gesture does.
 */
export async function pressBackButton() {
  const modal = screen.UNSAFE_queryAllByType(OverlayWindow).at(-1);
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

/** Pulls the topmost list down, and waits for its refresh. */
export async function pullToRefresh() {
  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
}

/** Whether a swipe from the edge would close the topmost screen. */
export function canSwipeBack() {
  return screen.UNSAFE_getAllByType(PanGestureHandler).at(-1).props.enabled;
}

/** Moves the app to `active` or `background`. */
export async function changeAppState(appState) {
  await act(async () => AppState.emitChange(appState));
}
