import { useGetProfile, type Currency } from '@portfolio-brief/api-client';

import { setPreferences, usePreferences } from '~/preferences';
import { useIsSignedIn } from '~/session';

interface DisplayCurrency {
  currency: Currency;
  setCurrency: (currency: Currency) => void;
}

/** A change applies at once, also offline. `useProfileSync` saves it to the profile. */
export function useDisplayCurrency(): DisplayCurrency {
  const isSignedIn = useIsSignedIn();
  const { data: profileCurrency } = useGetProfile({
    query: { enabled: isSignedIn, select: (profile) => profile.display_currency },
  });
  const unsavedCurrency = usePreferences((preferences) => preferences.unsavedCurrency);
  const visitorCurrency = usePreferences((preferences) => preferences.visitorCurrency);

  return {
    currency: unsavedCurrency ?? profileCurrency ?? visitorCurrency,
    setCurrency: (currency) =>
      setPreferences(isSignedIn ? { unsavedCurrency: currency } : { visitorCurrency: currency }),
  };
}
