import { Modal } from 'react-native';

/** A window over the whole app. Android's back button calls `onRequestClose`. */
export function OverlayWindow({ label, onRequestClose, children }) {
  return (
    <Modal
      aria-label={label}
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
