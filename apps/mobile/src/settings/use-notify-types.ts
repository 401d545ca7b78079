import {
  getGetProfileQueryKey,
  useGetProfile,
  useUpdateProfile,
  type BriefType,
} from '@portfolio-brief/api-client';
import { useQueryClient } from '@tanstack/react-query';

import { useErrorMessage } from '~/api';
import { showToast } from '~/ui';

/** A change shows at once, and reverts with a toast if its save fails. */
export function useNotifyTypes() {
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();
  const { data: profile, isError, refetch } = useGetProfile();
  const update = useUpdateProfile({
    mutation: {
      // Saves run in order, so that the last change wins.
      scope: { id: 'notify-types' },
      onSuccess: async (savedProfile) => {
        await queryClient.cancelQueries({ queryKey: getGetProfileQueryKey() });
        queryClient.setQueryData(getGetProfileQueryKey(), savedProfile);
      },
      onError: (error) => showToast(getErrorMessage(error)),
    },
  });
  const notifyTypes = update.isPending ? update.variables.data.notify_types : profile?.notify_types;

  function setTypeEnabled(type: BriefType, isEnabled: boolean): void {
    const otherTypes = (notifyTypes ?? []).filter((otherType) => otherType !== type);
    update.mutate({ data: { notify_types: isEnabled ? [...otherTypes, type] : otherTypes } });
  }

  return { notifyTypes, setTypeEnabled, isError, refetch };
}
