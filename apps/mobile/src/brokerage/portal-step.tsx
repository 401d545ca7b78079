import type { Portal } from '@portfolio-brief/api-client';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '~/services';
import { useColors } from '~/theme';
import { Icon, Text } from '~/ui';

interface PortalStepProps {
  portal: Portal;
  onReturn: (url: string) => void;
  onError: () => void;
}

export function PortalStep({ portal, onReturn, onError }: PortalStepProps) {
  const { t } = useTranslation('brokerage');
  const { PortalView } = useServices();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View className="flex-row items-center justify-center gap-1.5 px-4 pb-3">
        <Icon icon={Lock} size={14} tone="secondary" />
        <Text variant="caption" tone="secondary" className="shrink">
          {t('readOnly')}
        </Text>
      </View>
      <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
        <PortalView
          url={portal.portal_url}
          returnUrl={portal.return_url}
          onReturn={onReturn}
          onError={onError}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

export function ProgressStep({ message }: { message: string }) {
  const colors = useColors();
  return (
    <View aria-live="polite" className="flex-1 items-center justify-center gap-4 px-8 pb-24">
      <ActivityIndicator size="large" color={colors.accent} />
      <Text tone="secondary" className="text-center">
        {message}
      </Text>
    </View>
  );
}
