import { navigateBack } from '../screens/Headers';
import { showToast } from '../Toast';

/** Confirms a save with a toast, and returns to the previous screen. */
export function leaveForm(message) {
  showToast(message);
  navigateBack();
}
