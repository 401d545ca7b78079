import { Pressable, View } from 'react-native';

import { Text } from './text';

const SELECTED_STYLE = { boxShadow: '0 1px 3px rgba(18, 23, 42, 0.16)' };

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Size each segment to its label, instead of filling the row. */
  isCompact?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row px-[3px]">
      {/* The track is shorter than the segments' 44-point touch targets. */}
      <View className="absolute inset-x-0 inset-y-[3px] rounded-input bg-fill" />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 min-w-11 py-1.5 active:opacity-70 ${isCompact ? '' : 'flex-1'}`}
          >
            <View
              className={`grow items-center justify-center rounded-[9px] ${isCompact ? 'px-3' : 'px-1'} ${isSelected ? 'bg-card' : ''}`}
              style={isSelected ? SELECTED_STYLE : undefined}
            >
              <Text
                variant="caption"
                weight="semibold"
                tone={isSelected ? 'foreground' : 'secondary'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
