export {
  restorePreferences,
  setPreferences,
  usePreferences,
  type Preferences,
} from './preferences-store';
export { selectLanguage, useLanguage } from './use-language';
