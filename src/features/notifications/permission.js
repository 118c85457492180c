import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { usePlatform } from '../../platform';

const PERMISSION_KEY = ['notification-permission'];

/** The system permission. It is read again when the app returns from the system settings. */
export function usePermissionQuery() {
  const { notifications } = usePlatform();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  });
}

export function useRequestPermissionMutation() {
  const { notifications } = usePlatform();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_KEY, permission),
  });
}
