import type { Language } from '@portfolio-brief/api-client';
import { createInstance, type i18n } from 'i18next';

import { selectLanguage, usePreferences } from '~/preferences';

import { COPY_BY_NAMESPACE } from './resources';

function getNamespaces(language: Language) {
  const entries = Object.entries(COPY_BY_NAMESPACE);
  return Object.fromEntries(entries.map(([namespace, copy]) => [namespace, copy[language]]));
}

/** Creates an i18next instance that follows the language preference. */
export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: selectLanguage(usePreferences.getState()),
    defaultNS: 'common',
    resources: { en: getNamespaces('en'), ko: getNamespaces('ko') },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt names such as "AT&T".
    interpolation: { escapeValue: false },
  });
  usePreferences.subscribe((preferences) => {
    const language = selectLanguage(preferences);
    if (language !== instance.language) {
      void instance.changeLanguage(language);
    }
  });
  return instance;
}
