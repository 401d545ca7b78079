import type { Share } from '@portfolio-brief/api-client';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AllocationBar, Button, Card, Text } from '~/ui';

import { buildSegments, getShareColor, splitRemainder, sumPercents } from './review.rules';

const TWO_COLUMN_MIN_WIDTH = 375;

export function AllocationCard({ title, shares }: { title: string; shares: Share[] }) {
  const { t } = useTranslation('review');
  const [isExpanded, setIsExpanded] = useState(false);
  const { largestShares, remainingShares } = splitRemainder(shares);
  const hasRemainder = remainingShares.length > 0;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center justify-between gap-2">
        <Text role="heading" weight="semibold" className="shrink">
          {title}
        </Text>
        {hasRemainder && (
          <View className="-my-3 -mr-2">
            <Button
              variant="text"
              label={t(isExpanded ? 'showLess' : 'showAll')}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          </View>
        )}
      </View>
      <AllocationBar segments={buildSegments(shares)} />
      <View className="-mx-2 flex-row flex-wrap gap-y-2">
        {(isExpanded ? shares : largestShares).map(({ key, percent }, index) => (
          <LegendItem key={key} name={t(`shares.${key}`)} percent={percent} index={index} />
        ))}
        {hasRemainder && !isExpanded && (
          <LegendItem
            name={t('otherShares', { shareCount: remainingShares.length })}
            percent={sumPercents(remainingShares)}
            index={largestShares.length}
          />
        )}
      </View>
    </Card>
  );
}

function LegendItem({ name, percent, index }: { name: string; percent: number; index: number }) {
  const { t } = useTranslation('review');
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= TWO_COLUMN_MIN_WIDTH;
  const percentText = percent === 0 ? t('underOnePercent') : `${percent}%`;
  return (
    <View
      accessible
      aria-label={`${name}, ${percentText}`}
      className={`flex-row items-center gap-2 px-2 ${hasTwoColumns ? 'w-1/2' : 'w-full'}`}
    >
      <View className="h-2 w-2 rounded-full" style={{ backgroundColor: getShareColor(index) }} />
      <Text variant="caption" tone="secondary" className="flex-1">
        {name}
      </Text>
      <Text variant="caption" weight="semibold" isNumeric>
        {percentText}
      </Text>
    </View>
  );
}
