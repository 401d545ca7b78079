import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';

import { Icon } from './icon';
import { Span, Text } from './text';

const TONES = {
  info: { backgroundClass: 'bg-accent-soft', textTone: 'accent' },
  warning: { backgroundClass: 'bg-warning-soft', textTone: 'warning' },
  danger: { backgroundClass: 'bg-danger-soft', textTone: 'danger' },
} as const;

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, title, tone = 'info', icon, action }: BannerProps) {
  const { backgroundClass, textTone } = TONES[tone];
  return (
    <View
      aria-live="polite"
      className={`flex-row items-center gap-2 rounded-input px-3.5 ${backgroundClass}`}
    >
      {icon && <Icon icon={icon} size={16} tone={textTone} />}
      <Text variant="caption" tone={textTone} className="flex-1 py-2.5">
        {title !== undefined && (
          <>
            <Span weight="bold">{title}</Span>
            {' · '}
          </>
        )}
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 items-end justify-center active:opacity-60"
        >
          <Text variant="caption" weight="bold" tone={textTone}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
