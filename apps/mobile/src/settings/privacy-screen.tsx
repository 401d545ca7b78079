import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header, Screen, ScreenScrollView, Text } from '~/ui';

const TOPICS = [
  'advice',
  'tracking',
  'storage',
  'model',
  'speech',
  'market',
  'brokerage',
  'deletion',
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen surface="card">
      <Header title={t('privacy.title')} />
      <ScreenScrollView>
        {TOPICS.map((topic) => (
          <View key={topic} className="gap-1.5 px-1 pt-3">
            <Text role="heading" variant="heading">
              {t(`privacy.${topic}.title`)}
            </Text>
            <Text variant="reading" tone="secondary">
              {t(`privacy.${topic}.body`)}
            </Text>
          </View>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
