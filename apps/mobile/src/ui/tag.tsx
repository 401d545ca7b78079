import { View } from 'react-native';

import { Text } from './text';

const TONES = {
  neutral: { backgroundClass: 'bg-fill', textTone: 'secondary' },
  accent: { backgroundClass: 'bg-accent-soft', textTone: 'accent' },
  warning: { backgroundClass: 'bg-warning-soft', textTone: 'warning' },
} as const;

export type TagTone = keyof typeof TONES;

export function Tag({ label, tone = 'neutral' }: { label: string; tone?: TagTone }) {
  const { backgroundClass, textTone } = TONES[tone];
  return (
    <View className={`rounded-md px-1.5 py-px ${backgroundClass}`}>
      <Text variant="tag" tone={textTone}>
        {label}
      </Text>
    </View>
  );
}
