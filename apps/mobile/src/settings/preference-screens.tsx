import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getChangeTone, useFormat } from '~/format';
import { setPreferences, usePreferences } from '~/preferences';
import {
  Card,
  Header,
  ListCard,
  OptionRow,
  Screen,
  ScreenScrollView,
  SectionHeader,
  Text,
} from '~/ui';

import { Footnote } from './footnote';
import { usePreferenceOptions, type PreferenceName } from './preference-options';

const PREVIEW_PERCENTAGES = ['1.24', '-0.86'];

function PreferenceScreen({ name, children }: PropsWithChildren<{ name: PreferenceName }>) {
  const { t } = useTranslation('settings');
  const options = usePreferenceOptions()[name];
  const selectedValue = usePreferences((preferences) => preferences[name]);
  const title = t(`${name}.title`);
  return (
    <Screen>
      <Header title={title} />
      <ScreenScrollView>
        <View role="radiogroup" aria-label={title}>
          <ListCard>
            {options.map(({ value, label, caption }) => (
              <OptionRow
                key={value}
                label={label}
                caption={caption}
                isSelected={value === selectedValue}
                onPress={() => setPreferences({ [name]: value })}
              />
            ))}
          </ListCard>
        </View>
        {children}
      </ScreenScrollView>
    </Screen>
  );
}

export function LanguageSettingsScreen() {
  const { t } = useTranslation('settings');
  return (
    <PreferenceScreen name="language">
      <Footnote>{t('language.note')}</Footnote>
    </PreferenceScreen>
  );
}

export function AppearanceSettingsScreen() {
  return <PreferenceScreen name="appearance" />;
}

export function GainColorSettingsScreen() {
  const { t } = useTranslation('settings');
  const { formatPercent } = useFormat();
  return (
    <PreferenceScreen name="gainColor">
      <SectionHeader title={t('gainColor.preview')} />
      <Card className="flex-row flex-wrap justify-around">
        {PREVIEW_PERCENTAGES.map((percentage) => (
          <Text key={percentage} variant="headline" tone={getChangeTone(percentage)} isNumeric>
            {formatPercent(percentage, { isSigned: true })}
          </Text>
        ))}
      </Card>
    </PreferenceScreen>
  );
}
