import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { colors, shadows, sizes, spacing } from '../../theme';
import { Notice } from './Notice';

// A toast stays below the header, so that it never covers the back button.
const HEADER_CLEARANCE = sizes.touchTarget + spacing.lg;

const TOAST_CONFIG = {
  success: ({ text1 }) => <ToastBody tone="dark" icon="check-circle" message={text1} />,
  error: ({ text1 }) => <ToastBody tone="danger" message={text1} />,
};

function ToastBody({ message, ...noticeProps }) {
  return message ? <Notice message={message} style={styles.toast} {...noticeProps} /> : null;
}

function announceToast(type, message) {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Confirms a finished action, as in `showToast('Session added')`. */
export function showToast(message) {
  announceToast('success', message);
}

/** Reports a failed action that has no form to show its error in. Fits a mutation's `onError`. */
export function showErrorToast(error) {
  announceToast('error', error.message);
}

/** Draws the toasts. Render it once, as the last child of the root layout. */
export function ToastOutlet() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + HEADER_CLEARANCE} />;
}

const styles = StyleSheet.create({
  // The border separates a toast from a dark tile behind it.
  toast: {
    ...shadows.floating,
    borderWidth: 2,
    borderColor: colors.surface,
    alignSelf: 'stretch',
    marginHorizontal: spacing.gutter,
  },
});
