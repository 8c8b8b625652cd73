import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { ToastMessage } from './ToastMessage';

/** Clears the tab bar and a Screen's footer. */
const bottomBarClearance = 84;

// The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
const toastConfig = {
  message: ({ isVisible, props }) => isVisible && <ToastMessage {...props} />,
};

export function ToastHost() {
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
