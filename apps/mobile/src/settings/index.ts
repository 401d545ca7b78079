export { DeleteAccountScreen } from './delete-account-screen';
export {
  AppearanceSettingsScreen,
  GainColorSettingsScreen,
  LanguageSettingsScreen,
} from './preference-screens';
export { PrivacyScreen } from './privacy-screen';
export { SettingsScreen } from './settings-screen';
