import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '~/ui';

import { useConnectivity } from './connectivity-store';

export function ConnectivityBanner() {
  const { t } = useTranslation();
  const connectivity = useConnectivity();
  if (connectivity === 'online') {
    return null;
  }
  const icon = connectivity === 'offline' ? WifiOff : Hourglass;
  return <Banner tone="warning" icon={icon} message={t(`connectivity.${connectivity}`)} />;
}
