import { useTranslation } from 'react-i18next';

import type { Preferences } from '~/preferences';

export type PreferenceName = 'language' | 'appearance' | 'gainColor';

type PreferenceOptions = {
  [Name in PreferenceName]: { value: Preferences[Name]; label: string; caption?: string }[];
};

export function usePreferenceOptions(): PreferenceOptions {
  const { t } = useTranslation('settings');
  return {
    // Each language has its own name, so that it can be found from any other.
    language: [
      { value: 'system', label: t('language.system') },
      { value: 'en', label: 'English' },
      { value: 'ko', label: '한국어' },
    ],
    appearance: [
      { value: 'system', label: t('appearance.system') },
      { value: 'light', label: t('appearance.light') },
      { value: 'dark', label: t('appearance.dark') },
    ],
    gainColor: [
      { value: 'green', label: t('gainColor.green'), caption: t('gainColor.greenCaption') },
      { value: 'red', label: t('gainColor.red'), caption: t('gainColor.redCaption') },
    ],
  };
}
