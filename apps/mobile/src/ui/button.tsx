import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable } from 'react-native';

import { useColors } from '~/theme';

import { Icon } from './icon';
import { Text } from './text';

const VARIANTS = {
  primary: { className: 'min-h-[52px] bg-primary px-5', tone: 'white' },
  secondary: { className: 'min-h-[52px] bg-accent-soft px-5', tone: 'accent' },
  danger: { className: 'min-h-[52px] bg-danger-solid px-5', tone: 'white' },
  text: { className: 'min-h-11 px-2', tone: 'accent' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  accessibilityHint,
}: ButtonProps) {
  const colors = useColors();
  const { className, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      accessibilityHint={accessibilityHint}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70 ${className} ${disabled ? 'opacity-40' : ''}`}
    >
      {isLoading && <ActivityIndicator color={colors[tone]} />}
      {!isLoading && icon && <Icon icon={icon} tone={tone} />}
      <Text
        variant={variant === 'text' ? 'body' : 'heading'}
        weight="semibold"
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
