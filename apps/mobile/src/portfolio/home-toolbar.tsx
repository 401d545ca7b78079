import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOffline } from '~/api';
import { useAppNavigation } from '~/navigation';
import { setPreferences, usePreferences } from '~/preferences';
import { CurrencyToggle } from '~/profile';
import { IconButton } from '~/ui';

export function HomeToolbar() {
  const { t } = useTranslation(['portfolio', 'common']);
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const areAmountsHidden = usePreferences((preferences) => preferences.areAmountsHidden);

  return (
    <View className="flex-row items-center gap-1 py-2 pl-4 pr-3.5">
      <CurrencyToggle />
      <View className="flex-1" />
      <IconButton
        icon={areAmountsHidden ? EyeOff : Eye}
        label={t(areAmountsHidden ? 'showAmounts' : 'hideAmounts')}
        onPress={() => setPreferences({ areAmountsHidden: !areAmountsHidden })}
      />
      <IconButton
        variant="primary"
        icon={Plus}
        label={t('addHolding')}
        disabled={isOffline}
        accessibilityHint={isOffline ? t('common:offlineAction') : undefined}
        onPress={() => navigation.navigate('AddHolding')}
      />
    </View>
  );
}
