import { Modal } from 'react-native';

/** A window over the whole app. Android's back button calls `onRequestClose`. */
export function OverlayWindow({ onRequestClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
