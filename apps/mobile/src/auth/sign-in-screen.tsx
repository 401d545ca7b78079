import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Headphones from 'lucide-react-native/icons/headphones';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Footer,
  Header,
  IconTile,
  ListRow,
  BrandMark,
  Screen,
  ScreenScrollView,
  Text,
} from '~/ui';

import { useSignIn } from './use-sign-in';

const BENEFITS = [
  { key: 'listen', icon: Headphones },
  { key: 'dates', icon: CalendarCheck },
  { key: 'privacy', icon: ShieldCheck },
] as const;

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const { signIn, isSigningIn } = useSignIn();
  return (
    <Screen surface="card">
      <Header leading="close" />
      <ScreenScrollView hasFooter>
        <View className="gap-6 px-3 pt-10">
          <BrandMark size={64} />
          <Text role="heading" variant="title">
            {t('headline')}
          </Text>
          <View>
            {BENEFITS.map(({ key, icon }) => (
              <ListRow
                key={key}
                leading={<IconTile icon={icon} />}
                title={t(`benefits.${key}.title`)}
                subtitle={t(`benefits.${key}.message`)}
              />
            ))}
          </View>
        </View>
      </ScreenScrollView>
      <Footer hasBorder={false}>
        <Button label={t('signIn')} isLoading={isSigningIn} onPress={signIn} />
        <Text variant="caption" tone="secondary" className="text-center">
          {t('hint')}
        </Text>
      </Footer>
    </Screen>
  );
}
