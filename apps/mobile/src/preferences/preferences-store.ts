import type { Currency, Language } from '@portfolio-brief/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Settings of this device. They outlive a session. */
export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  areAmountsHidden: boolean;
  gainColor: 'green' | 'red';
  hasRequestedNotifications: boolean;
  language: 'system' | Language;
  playbackRate: number;
  /** The notification ids of the recent briefs that the user has opened or been told of. */
  seenNotificationIds: readonly string[];
  /** The display currency before sign-in, and the default of a new account. */
  visitorCurrency: Currency;
  /** A signed-in user's choice of display currency that the profile does not hold yet. */
  unsavedCurrency: Currency | null;
}

function getDefaultPreferences(): Preferences {
  const [locale] = getLocales();
  const isKoreanLocale = locale.languageCode === 'ko' || locale.regionCode === 'KR';
  return {
    appearance: 'system',
    areAmountsHidden: false,
    gainColor: isKoreanLocale ? 'red' : 'green',
    hasRequestedNotifications: false,
    language: 'system',
    playbackRate: 1,
    seenNotificationIds: [],
    visitorCurrency: isKoreanLocale ? 'KRW' : 'USD',
    unsavedCurrency: null,
  };
}

export const usePreferences = create<Preferences>()(
  persist(getDefaultPreferences, {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export async function restorePreferences(): Promise<void> {
  await usePreferences.persist.rehydrate();
}

export function setPreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}
