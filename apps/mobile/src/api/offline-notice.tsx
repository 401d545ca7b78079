import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '~/ui';

import { useIsOffline } from './connectivity-store';

/** Says why a screen's actions are disabled. */
export function OfflineNotice() {
  const { t } = useTranslation();
  return useIsOffline() ? (
    <Banner tone="warning" icon={WifiOff} message={t('offlineAction')} />
  ) : null;
}
