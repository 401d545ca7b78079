import { useQueryClient } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { startQueryPersistence } from '~/api';
import { restorePreferences } from '~/preferences';
import { useServices } from '~/services';
import { restoreSession } from '~/session';
import { FONT_ASSETS } from '~/theme';

/** Loads what the first screen needs from the device, and returns whether that is complete. */
export function useStartup(): boolean {
  const { tokenStore } = useServices();
  const queryClient = useQueryClient();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isStateRestored, setIsStateRestored] = useState(false);
  const isReady = isStateRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    async function restoreState() {
      await Promise.all([restorePreferences(), restoreSession(tokenStore)]);
      const stopPersistence = await startQueryPersistence(queryClient);
      setIsStateRestored(true);
      return stopPersistence;
    }
    const restoration = restoreState();
    return () => void restoration.then((stopPersistence) => stopPersistence());
  }, [tokenStore, queryClient]);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  return isReady;
}
