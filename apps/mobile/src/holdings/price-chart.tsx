import type { Bar, Currency } from '@portfolio-brief/api-client';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getChangeTone, useFormat } from '~/format';
import { Button, LineChart, Skeleton, Text } from '~/ui';

import { calculatePriceChange } from './price-history.rules';

const CHART_HEIGHT = 132;
/** The chart with its date labels. Every state has this height, so the cards below stay still. */
const AREA_CLASS_NAME = 'min-h-[154px] justify-center gap-1';

interface PriceChartProps {
  /** Undefined while loading, and after a failure. */
  bars: readonly Bar[] | undefined;
  currency: Currency;
  dateStyle: 'short' | 'year';
  isError: boolean;
  onRetry: () => void;
  onScrub: (index: number | null) => void;
}

export function PriceChart(props: PriceChartProps) {
  const { bars, currency, dateStyle, isError, onRetry, onScrub } = props;
  const { t } = useTranslation(['holdings', 'common']);
  const { formatDate, formatPercent, formatPrice } = useFormat();
  const first = bars?.[0];
  const last = bars?.at(-1);

  if (bars === undefined && !isError) {
    return <Skeleton className={AREA_CLASS_NAME} />;
  }
  if (bars === undefined || first === undefined || last === undefined || first === last) {
    return (
      <View className={`${AREA_CLASS_NAME} items-center`}>
        <Text tone="secondary">{bars ? t('chart.empty') : t('chart.error')}</Text>
        {!bars && <Button variant="text" label={t('common:retry')} onPress={onRetry} />}
      </View>
    );
  }

  const { percent } = calculatePriceChange(first.close, last.close);
  const tone = getChangeTone(percent);
  const firstDate = formatDate(first.date, dateStyle);
  const lastDate = formatDate(last.date, dateStyle);
  return (
    <View className={AREA_CLASS_NAME}>
      <LineChart
        values={bars.map(({ close }) => Number(close))}
        tone={tone}
        height={CHART_HEIGHT}
        accessibilityLabel={t('chart.summary', {
          firstDate,
          lastDate,
          firstPrice: formatPrice(first.close, currency),
          lastPrice: formatPrice(last.close, currency),
        })}
        onScrub={onScrub}
      />
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="caption" tone="secondary">
          {firstDate}
        </Text>
        <Text variant="caption" weight="semibold" tone={tone} isNumeric>
          {formatPercent(percent, { isSigned: true })}
        </Text>
        <Text variant="caption" tone="secondary">
          {lastDate}
        </Text>
      </View>
    </View>
  );
}
