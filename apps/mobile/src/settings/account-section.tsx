import { useGetProfile } from '@portfolio-brief/api-client';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '~/api';
import { useSignOut } from '~/auth';
import { useExportHoldings } from '~/imports';
import { useAppNavigation } from '~/navigation';
import { ConfirmSheet, ListCard, SectionHeader, SettingsRow } from '~/ui';

export function AccountSection() {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const email = useGetProfile().data?.email;
  const { exportHoldings, isExporting } = useExportHoldings();
  const { signOut, isSigningOut } = useSignOut();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  return (
    <>
      <SectionHeader title={t('account.title')} />
      <ListCard>
        {email !== undefined && <SettingsRow icon={Mail} label={email} />}
        <SettingsRow
          icon={Download}
          label={t('account.export')}
          trailing={null}
          disabled={isOffline || isExporting}
          onPress={exportHoldings}
        />
        <SettingsRow
          icon={LogOut}
          label={t('account.signOut')}
          trailing={null}
          onPress={() => setIsSignOutVisible(true)}
        />
        <SettingsRow
          icon={Trash}
          label={t('deletion.title')}
          tone="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      <ConfirmSheet
        isVisible={isSignOutVisible}
        title={t('account.signOutTitle')}
        message={t('account.signOutMessage')}
        confirmLabel={t('account.signOut')}
        isLoading={isSigningOut}
        onConfirm={signOut}
        onClose={() => setIsSignOutVisible(false)}
      />
    </>
  );
}
