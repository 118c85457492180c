import { navigateBack, showToast } from '../../components/ui';

export function leaveForm(message) {
  showToast(message);
  navigateBack();
}
