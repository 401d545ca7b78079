import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '~/navigation';

import { IconButton } from './icon-button';
import { Text } from './text';

interface HeaderProps {
  title?: string;
  leading?: 'back' | 'close';
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  trailing?: ReactNode;
}

export function Header({ title, leading = 'back', onLeadingPress, trailing }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View className="min-h-[60px] flex-row items-center gap-2 px-4 py-2">
      <IconButton
        icon={leading === 'back' ? ChevronLeft : X}
        label={t(leading)}
        onPress={onLeadingPress ?? (() => navigation.goBack())}
      />
      <View className="flex-1">
        {title !== undefined && (
          <Text role="heading" variant="heading" numberOfLines={2} className="text-center">
            {title}
          </Text>
        )}
      </View>
      <View className="min-w-11 items-end">{trailing}</View>
    </View>
  );
}

/** The header of a tab. */
export function LargeHeader({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <View className="min-h-[60px] flex-row items-center justify-between gap-3 px-5 py-2">
      <Text role="heading" variant="title" className="shrink">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
