import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from './icon';
import { Text } from './text';
import { useMinTextWidth } from './use-min-text-width';

const ROW_CLASS_NAME = 'min-h-[52px] flex-row items-center gap-3 py-1';
const SWITCH_TRAVEL = 18;

interface SettingsRowProps {
  label: string;
  icon?: LucideIcon;
  value?: string;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  tone?: 'foreground' | 'accent' | 'danger';
  disabled?: boolean;
  onPress?: () => void;
}

export function SettingsRow({
  label,
  icon,
  value,
  trailing,
  tone = 'foreground',
  disabled = false,
  onPress,
}: SettingsRowProps) {
  const minLabelWidth = useMinTextWidth(label, 'body');
  const isPlain = tone === 'foreground';
  const hasChevron = onPress !== undefined && trailing === undefined && isPlain;
  const content = (
    <>
      {icon && <Icon icon={icon} tone={isPlain ? 'secondary' : tone} />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <Text
          tone={tone}
          weight={tone === 'accent' ? 'semibold' : 'regular'}
          className="shrink grow"
          style={{ flexBasis: minLabelWidth }}
        >
          {label}
        </Text>
        {value !== undefined && <Text tone="secondary">{value}</Text>}
        {trailing}
      </View>
      {hasChevron && <Icon icon={ChevronRight} size={16} tone="secondary" />}
    </>
  );

  if (onPress === undefined) {
    return <View className={ROW_CLASS_NAME}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={value === undefined ? label : `${label}, ${value}`}
      disabled={disabled}
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
    >
      {content}
    </Pressable>
  );
}

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({ label, value, onChange, disabled = false }: SwitchRowProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? SWITCH_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`${ROW_CLASS_NAME} active:opacity-70 ${disabled ? 'opacity-40' : ''}`}
    >
      <Text className="flex-1">{label}</Text>
      <View className={`w-[46px] rounded-full p-0.5 ${value ? 'bg-primary' : 'bg-switch-track'}`}>
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-white" />
        </Animated.View>
      </View>
    </Pressable>
  );
}

interface OptionRowProps {
  label: string;
  caption?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One of several exclusive choices. */
export function OptionRow({ label, caption, isSelected, onPress }: OptionRowProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:opacity-60`}
    >
      <View className="flex-1 gap-0.5 py-1.5">
        <Text weight={isSelected ? 'semibold' : 'regular'}>{label}</Text>
        {caption !== undefined && (
          <Text variant="caption" tone="secondary">
            {caption}
          </Text>
        )}
      </View>
      {isSelected && <Icon icon={Check} tone="accent" />}
    </Pressable>
  );
}
