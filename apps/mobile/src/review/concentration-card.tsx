import type { Review } from '@portfolio-brief/api-client';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '~/format';
import { CHART_SERIES } from '~/theme';
import { AllocationBar, Card, Tag, Text } from '~/ui';

import { getEqualHoldingCount } from './review.rules';

const [NEUTRAL_COLOR, , FLAGGED_COLOR] = CHART_SERIES;

export function ConcentrationCard({ review }: { review: Review }) {
  const { t } = useTranslation('review');
  const { formatPercent, getInstrumentTitle } = useFormat();
  const hhi = new Big(review.hhi).prec(2).toFixed();
  const equalCount = getEqualHoldingCount(review.hhi);
  const segment = {
    key: 'top',
    weight: Number(review.concentration_top1_pct),
    color: review.is_concentrated ? FLAGGED_COLOR : NEUTRAL_COLOR,
  };

  return (
    <Card className="gap-2">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="caption" tone="secondary" weight="semibold" className="shrink">
          {t('largestHolding')}
        </Text>
        {review.is_concentrated && <Tag tone="warning" label={t('concentrated')} />}
      </View>
      {/* In a nested text, Android applies the smaller line height and clips the percentage. */}
      <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="title">{formatPercent(review.concentration_top1_pct, { decimals: 1 })}</Text>
        <Text variant="heading" tone="secondary" className="shrink">
          {getInstrumentTitle(review.top_instrument)}
        </Text>
      </View>
      <AllocationBar segments={[segment]} total={100} />
      <Text variant="caption" tone="secondary" className="mt-1">
        {equalCount === '1' ? t('hhiSingle', { hhi }) : t('hhi', { hhi, equalCount })}
      </Text>
    </Card>
  );
}
