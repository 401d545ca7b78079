import { useDeleteAccount } from '@portfolio-brief/api-client';
import Download from 'lucide-react-native/icons/download';
import Minus from 'lucide-react-native/icons/minus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useErrorMessage, useIsOffline } from '~/api';
import { useExportHoldings } from '~/imports';
import { useEndSession } from '~/session';
import {
  Button,
  Footer,
  Header,
  Icon,
  IconTile,
  Screen,
  ScreenScrollView,
  showToast,
  Text,
  TextField,
} from '~/ui';

const CONFIRMATION_WORD = 'DELETE';
const DELETED_ITEMS = ['holdings', 'briefs', 'reviews', 'signIn'] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const isOffline = useIsOffline();
  const endSession = useEndSession();
  const getErrorMessage = useErrorMessage();
  const { exportHoldings, isExporting } = useExportHoldings();
  const [confirmation, setConfirmation] = useState('');
  const { mutate, isPending, error } = useDeleteAccount({
    mutation: {
      onSuccess: async () => {
        await endSession();
        showToast(t('deletion.deleted'), 'success');
      },
    },
  });

  return (
    <Screen surface="card">
      <Header title={t('deletion.title')} />
      <ScreenScrollView hasFooter>
        <View className="gap-3 pb-2 pt-4">
          <IconTile icon={Trash} tone="danger" size={56} />
          <Text role="heading" variant="headline" className="pt-1">
            {t('deletion.heading')}
          </Text>
          <Text tone="secondary">{t('deletion.introduction')}</Text>
          {DELETED_ITEMS.map((item) => (
            <View key={item} className="flex-row items-center gap-2.5">
              <Icon icon={Minus} size={16} tone="secondary" />
              <Text className="flex-1">{t(`deletion.${item}`)}</Text>
            </View>
          ))}
        </View>
        <Button
          variant="secondary"
          icon={Download}
          label={t('deletion.exportFirst')}
          isLoading={isExporting}
          disabled={isOffline}
          onPress={exportHoldings}
        />
        <View className="pt-2">
          <TextField
            label={t('deletion.fieldLabel', { word: CONFIRMATION_WORD })}
            value={confirmation}
            onChangeText={setConfirmation}
            autoCapitalize="characters"
            autoCorrect={false}
            keyboardType="ascii-capable"
            returnKeyType="done"
            error={error ? getErrorMessage(error) : undefined}
            hint={isOffline ? t('common:offlineAction') : undefined}
          />
        </View>
      </ScreenScrollView>
      <Footer hasBorder={false}>
        <Button
          variant="danger"
          label={t('deletion.title')}
          isLoading={isPending}
          disabled={isOffline || isExporting || confirmation.trim() !== CONFIRMATION_WORD}
          onPress={() => mutate()}
        />
      </Footer>
    </Screen>
  );
}
