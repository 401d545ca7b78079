import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '~/navigation';
import { usePreferences } from '~/preferences';
import { CurrencyToggle } from '~/profile';
import { ListCard, SettingsRow } from '~/ui';

import { usePreferenceOptions } from './preference-options';

const PREFERENCE_ROWS = [
  { name: 'language', icon: Languages, route: 'LanguageSettings' },
  { name: 'appearance', icon: SunMoon, route: 'AppearanceSettings' },
  { name: 'gainColor', icon: TrendingUp, route: 'GainColorSettings' },
] as const;

export function DisplaySection() {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useAppNavigation();
  const preferences = usePreferences();
  const options = usePreferenceOptions();
  return (
    <ListCard>
      <SettingsRow
        icon={CircleDollarSign}
        label={t('common:displayCurrency')}
        trailing={<CurrencyToggle />}
      />
      {PREFERENCE_ROWS.map(({ name, icon, route }) => (
        <SettingsRow
          key={name}
          icon={icon}
          label={t(`${name}.title`)}
          value={options[name].find((option) => option.value === preferences[name])?.label}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </ListCard>
  );
}
