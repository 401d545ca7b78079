import type { Share } from '@portfolio-brief/api-client';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AllocationBar, Card, Text } from '~/ui';

import { buildSegments, getShareColor } from './review.rules';

const TWO_COLUMN_MIN_WIDTH = 375;

export function AllocationCard({ title, shares }: { title: string; shares: Share[] }) {
  const { t } = useTranslation('review');
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= TWO_COLUMN_MIN_WIDTH;
  return (
    <Card className="gap-3">
      <Text role="heading" weight="semibold">
        {title}
      </Text>
      <AllocationBar segments={buildSegments(shares)} />
      <View className="-mx-2 flex-row flex-wrap gap-y-2">
        {shares.map(({ key, percent }, index) => {
          const name = t(`shares.${key}`);
          const percentText = percent === 0 ? t('underOnePercent') : `${percent}%`;
          return (
            <View
              key={key}
              accessible
              aria-label={`${name}, ${percentText}`}
              className={`flex-row items-center gap-2 px-2 ${hasTwoColumns ? 'w-1/2' : 'w-full'}`}
            >
              <View
                className="h-2 w-2 rounded-full"
                style={{ backgroundColor: getShareColor(index) }}
              />
              <Text variant="caption" tone="secondary" className="flex-1">
                {name}
              </Text>
              <Text variant="caption" weight="semibold" isNumeric>
                {percentText}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
