import { useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../api/queryKeys';
import { usePlatform } from '../../platform';
import { useRequestPermissionMutation } from './permission';

/**
 * Returns a function to call after a booking or a window is saved, when notifications have become
 * useful. It asks for the system permission if the toggle is on and the user was never asked.
 */
export function useNotificationPrompt() {
  const { notifications } = usePlatform();
  const queryClient = useQueryClient();
  const { mutate: requestPermission } = useRequestPermissionMutation();

  return async function promptForNotifications() {
    if (queryClient.getQueryData(queryKeys.me)?.pushEnabled === false) return;
    if ((await notifications.getPermission()) === 'undetermined') requestPermission();
  };
}
