import { useGetProfile } from '@portfolio-brief/api-client';
import { useEffect, useEffectEvent } from 'react';

import { setPreferences, useLanguage, usePreferences } from '~/preferences';
import { useOnSessionEnd } from '~/session';

import { getDeviceTimeZone } from './time-zone';
import { useSaveProfile } from './use-save-profile';

function clearUnsavedCurrency(): void {
  setPreferences({ unsavedCurrency: null });
}

/**
 * Saves the chosen display currency, and the device's language and time zone, to the profile.
 * It compares them after each fetch of the profile, which also retries a failed save.
 */
export function useProfileSync(): void {
  const { data: profile, dataUpdatedAt } = useGetProfile();
  const language = useLanguage();
  const unsavedCurrency = usePreferences((preferences) => preferences.unsavedCurrency);

  const { mutate, isPending, isSuccess } = useSaveProfile({
    onSuccess: (savedProfile) => {
      if (savedProfile.display_currency === usePreferences.getState().unsavedCurrency) {
        clearUnsavedCurrency();
      }
    },
  });

  // One field a request, so that a time zone unknown to the server blocks no other field.
  const saveNextChange = useEffectEvent(() => {
    if (profile === undefined || isPending) {
      return;
    }
    const timeZone = getDeviceTimeZone();
    if (unsavedCurrency !== null) {
      mutate({ data: { display_currency: unsavedCurrency } });
    } else if (language !== profile.language) {
      mutate({ data: { language } });
    } else if (timeZone !== profile.time_zone) {
      mutate({ data: { time_zone: timeZone } });
    }
  });

  useEffect(() => saveNextChange(), [dataUpdatedAt, isSuccess, language, unsavedCurrency]);
  useOnSessionEnd(clearUnsavedCurrency);
}
