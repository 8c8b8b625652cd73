import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { hideToast, restoreToast } from './toast';
import { ToastMessage } from './ToastMessage';

/** Clears the tab bar and a Screen's footer. */
const bottomBarClearance = 84;

// The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
const toastConfig = {
  message: ({ isVisible, props }) => isVisible && <ToastMessage {...props} />,
};

/** A host `isInModal` hands its toast to the host below when the modal closes. */
export function ToastHost({ isInModal = false }) {
  useEffect(() => (isInModal ? restoreToast : hideToast), [isInModal]);
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="message"
      config={toastConfig}
      position="bottom"
      bottomOffset={insets.bottom + bottomBarClearance}
    />
  );
}
