import { Pressable } from 'react-native';

import { Text } from './text';

interface ChipProps {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export function Chip({ label, onPress, disabled = false }: ChipProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-11 max-w-full justify-center rounded-full border border-border bg-card px-4 py-1 active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
    >
      <Text weight="semibold">{label}</Text>
    </Pressable>
  );
}
