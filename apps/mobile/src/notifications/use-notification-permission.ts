import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { setPreferences, usePreferences } from '~/preferences';
import { useServices } from '~/services';

const PERMISSION_QUERY_KEY = ['notification-permission'];

export function useNotificationPermission() {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  // Always stale, so it is read again when the user returns from the system settings.
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => pushGateway.getPermission(),
    staleTime: 0,
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => pushGateway.requestPermission(),
    onSuccess: (answer) => queryClient.setQueryData(PERMISSION_QUERY_KEY, answer),
  });

  /** Shows the system dialog once per installation, and returns whether it did. */
  function requestOnce(): boolean {
    if (usePreferences.getState().hasRequestedNotifications) return false;
    setPreferences({ hasRequestedNotifications: true });
    requestPermission();
    return true;
  }

  function enableNotifications(): void {
    if (!requestOnce()) void pushGateway.openSystemSettings();
  }

  return { isGranted: permission && permission === 'granted', requestOnce, enableNotifications };
}
