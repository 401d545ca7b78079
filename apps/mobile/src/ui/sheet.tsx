import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeScope } from '~/theme';

import { IconButton } from './icon-button';
import { SurfaceContext } from './screen';
import { Text } from './text';

interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  onClose: () => void;
}

/** A bottom sheet. The backdrop, the close button and Android's back button all close it. */
export function Sheet({ isVisible, title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isVisible}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <ThemeScope>
        <SurfaceContext value="card">
          <View className="flex-1 justify-end bg-scrim">
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
            <View
              onAccessibilityEscape={onClose}
              className="max-h-[85%] rounded-t-3xl bg-card"
              style={{ paddingBottom: insets.bottom }}
            >
              <View className="flex-row items-center gap-3 pb-2 pl-5 pr-4 pt-4">
                <Text role="heading" variant="headline" className="flex-1">
                  {title}
                </Text>
                <IconButton icon={X} label={t('close')} onPress={onClose} />
              </View>
              <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-3 px-5 pb-5">
                {children}
              </ScrollView>
            </View>
          </View>
        </SurfaceContext>
      </ThemeScope>
    </Modal>
  );
}
