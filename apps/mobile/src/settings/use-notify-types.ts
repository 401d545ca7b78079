import { useGetProfile, type BriefType } from '@portfolio-brief/api-client';

import { useErrorMessage, useQueryError } from '~/api';
import { useSaveProfile } from '~/profile';
import { showToast } from '~/ui';

/** A change shows at once, and reverts with a toast if its save fails. */
export function useNotifyTypes() {
  const getErrorMessage = useErrorMessage();
  const query = useGetProfile();
  const { data: profile, refetch } = query;
  const isError = useQueryError(query) !== null;
  const update = useSaveProfile({ onError: (error) => showToast(getErrorMessage(error)) });
  const notifyTypes = update.isPending ? update.variables.data.notify_types : profile?.notify_types;

  function setTypeEnabled(type: BriefType, isEnabled: boolean): void {
    const otherTypes = (notifyTypes ?? []).filter((otherType) => otherType !== type);
    update.mutate({ data: { notify_types: isEnabled ? [...otherTypes, type] : otherTypes } });
  }

  return { notifyTypes, setTypeEnabled, isError, refetch };
}
