import { useGetProfile, useUpdateProfile } from '@portfolio-brief/api-client';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '~/services';

import { useNotificationPermission } from './use-notification-permission';

/** Once permission is granted, registers the device and saves its token. Returns whether it is. */
export function usePushRegistration(): boolean {
  const { t } = useTranslation('notifications');
  const { pushGateway } = useServices();
  const { isGranted = false } = useNotificationPermission();
  const channelName = t('channelName');
  const { data: pushToken } = useQuery({
    queryKey: ['push-token', channelName],
    queryFn: () => pushGateway.register(channelName),
    enabled: isGranted,
  });

  // Each fetch of the profile retries a failed save.
  const { data: profile, dataUpdatedAt } = useGetProfile();
  const { mutate: updateProfile, isSuccess: hasSaved } = useUpdateProfile();
  const isOutdated = profile !== undefined && profile.push_token !== pushToken && !hasSaved;
  useEffect(() => {
    if (isOutdated && pushToken !== undefined) updateProfile({ data: { push_token: pushToken } });
  }, [isOutdated, pushToken, dataUpdatedAt, updateProfile]);

  return isGranted && pushToken !== undefined;
}
