import type { Slot } from '@portfolio-brief/api-client';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '~/format';
import { useNow } from '~/quotes';
import { Icon, Text } from '~/ui';

export function NextBriefLine({ slots }: { slots: readonly Slot[] }) {
  const { t } = useTranslation(['briefs', 'common']);
  const { formatTimestamp } = useFormat();
  const now = useNow();
  const nextSlot = slots.find((slot) => Date.parse(slot.scheduled_at) > now);
  if (nextSlot === undefined) return null;

  return (
    <View className="flex-row items-center gap-1.5 px-1">
      <Icon icon={Clock} size={14} tone="secondary" />
      <Text variant="caption" tone="secondary" className="flex-1">
        {t('next', {
          type: t(`common:briefTypes.${nextSlot.type}`),
          weekday: formatTimestamp(nextSlot.scheduled_at, 'weekdayName'),
          time: formatTimestamp(nextSlot.scheduled_at, 'time'),
        })}
      </Text>
    </View>
  );
}
