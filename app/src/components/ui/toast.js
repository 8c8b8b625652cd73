import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../../locales/errorMessages';
import { i18n } from '../../locales/i18n';

const plainDurationMs = 4000;
const actionDurationMs = 8000;

let visibleToast = null;

/** Shows `message`, with an optional `action: {label, onPress}`. */
export function showToast({ message, icon = 'check-circle-outline', action }) {
  AccessibilityInfo.announceForAccessibility(message);
  const toast = {
    type: 'message',
    visibilityTime: action ? actionDurationMs : plainDurationMs,
    props: { message, icon, action },
    onHide() {
      if (visibleToast === toast) {
        visibleToast = null;
      }
    },
  };
  visibleToast = toast;
  Toast.show(toast);
}

/** Shows the translation of `error`, with a Retry action when `onRetry` is given. */
export function showErrorToast(error, onRetry) {
  showToast({
    message: getErrorMessage(error),
    icon: 'alert-circle-outline',
    action: onRetry && { label: i18n.t('retry'), onPress: onRetry },
  });
}

export function showUndoToast(message, onUndo) {
  showToast({ message, action: { label: i18n.t('undo'), onPress: onUndo } });
}

export function hideToast() {
  visibleToast = null;
  Toast.hide();
}

/** Shows the current toast again in the topmost host, after the host that held it has unmounted. */
export function restoreToast() {
  if (visibleToast) {
    Toast.show(visibleToast);
  }
}
