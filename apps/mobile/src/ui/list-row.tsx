import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './text';
import { useMinTextWidth } from './use-min-text-width';

const ROW_CLASS_NAME = 'min-h-[62px] flex-row items-center gap-3 py-2.5';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  tags?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** The row as one sentence. Leave it out when `trailing` is a control of its own. */
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  leading,
  tags,
  trailing,
  onPress,
  accessibilityLabel,
}: ListRowProps) {
  const minTextWidth = useMinTextWidth(`${title} ${subtitle ?? ''}`, 'caption');
  const content = (
    <>
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow gap-0.5" style={{ flexBasis: minTextWidth }}>
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <Text weight="semibold" numberOfLines={2} className="shrink">
              {title}
            </Text>
            {tags}
          </View>
          {subtitle !== undefined && (
            <Text variant="caption" tone="secondary">
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
      </View>
    </>
  );

  if (onPress === undefined) {
    return (
      <View
        accessible={accessibilityLabel !== undefined}
        aria-label={accessibilityLabel}
        className={ROW_CLASS_NAME}
      >
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}
