import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';

interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** `children` are the actions. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View className="gap-6 pb-2 pt-10">
      <View className="items-center gap-2">
        <View className="mb-2 h-24 w-24 items-center justify-center rounded-full bg-accent-soft">
          <Icon icon={icon} size={44} tone="accent" />
        </View>
        <Text role="heading" variant="headline" className="text-center">
          {title}
        </Text>
        <Text tone="secondary" className="max-w-[280px] text-center">
          {message}
        </Text>
      </View>
      {children ? <View className="gap-2.5">{children}</View> : null}
    </View>
  );
}
