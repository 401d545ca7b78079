export { CurrencyToggle } from './currency-toggle';
export { getDeviceTimeZone } from './time-zone';
export { useDisplayCurrency } from './use-display-currency';
export { useProfileSync } from './use-profile-sync';
export { useSaveProfile } from './use-save-profile';
