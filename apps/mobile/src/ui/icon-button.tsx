import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';

import { Icon } from './icon';
import { useRaisedBackgroundClass } from './screen';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: 'surface' | 'primary' | 'plain';
  isFilled?: boolean;
  disabled?: boolean;
  accessibilityHint?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isFilled,
  disabled = false,
  accessibilityHint,
}: IconButtonProps) {
  const backgroundClasses = {
    surface: useRaisedBackgroundClass(),
    primary: 'bg-primary',
    plain: '',
  };
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={accessibilityHint}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`h-10 w-10 items-center justify-center rounded-full ${backgroundClasses[variant]}`}
      >
        <Icon icon={icon} tone={variant === 'primary' ? 'white' : undefined} isFilled={isFilled} />
      </View>
    </Pressable>
  );
}
