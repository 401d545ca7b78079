import Constants from 'expo-constants';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { ConnectivityBanner } from '~/api';
import { ConnectionsSection } from '~/brokerage';
import { useAppNavigation } from '~/navigation';
import { LargeHeader, ListCard, Screen, ScreenScrollView, SectionHeader, SettingsRow } from '~/ui';

import { AccountSection } from './account-section';
import { DisplaySection } from './display-section';
import { NotificationsSection } from './notifications-section';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  return (
    <Screen>
      <LargeHeader title={t('title')} />
      <ScreenScrollView>
        <ConnectivityBanner />
        <DisplaySection />
        <NotificationsSection />
        <ConnectionsSection />
        <AccountSection />
        <SectionHeader title={t('about.title')} />
        <ListCard>
          <SettingsRow
            icon={ShieldCheck}
            label={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <SettingsRow
            icon={Info}
            label={t('about.version')}
            value={Constants.expoConfig?.version}
          />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
