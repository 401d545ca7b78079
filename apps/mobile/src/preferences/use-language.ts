import type { Language } from '@portfolio-brief/api-client';
import { getLocales } from 'expo-localization';

import { usePreferences, type Preferences } from './preferences-store';

const deviceLanguage: Language = getLocales()[0].languageCode === 'ko' ? 'ko' : 'en';

export function selectLanguage({ language }: Preferences): Language {
  return language === 'system' ? deviceLanguage : language;
}

/** The language in effect: the user's choice, or the device's. */
export function useLanguage(): Language {
  return usePreferences(selectLanguage);
}
