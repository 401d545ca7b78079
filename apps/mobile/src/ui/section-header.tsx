import { View } from 'react-native';

import { Text } from './text';

export function SectionHeader({ title, trailing }: { title: string; trailing?: string }) {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 px-1 pt-2">
      <Text role="heading" variant="caption" weight="semibold" tone="secondary" className="shrink">
        {title}
      </Text>
      {trailing !== undefined && (
        <Text variant="caption" weight="semibold" tone="secondary" isNumeric>
          {trailing}
        </Text>
      )}
    </View>
  );
}
