import {
  getGetInstrumentHistoryQueryKey,
  type GetInstrumentHistoryRange,
  useGetInstrumentHistory,
  type Quote,
} from '@portfolio-brief/api-client';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useQueryError } from '~/api';
import { getChangeTone, useFormat } from '~/format';
import { AmountHeadline, SegmentedControl, Text } from '~/ui';

import { PriceChart } from './price-chart';
import { appendLivePrice, calculatePriceChange } from './price-history.rules';

const RANGES: GetInstrumentHistoryRange[] = ['1W', '1M', '3M', '1Y'];

function usePriceHistory(quote: Quote, range: GetInstrumentHistoryRange) {
  const { market, symbol, trading_date: tradingDate } = quote;
  // The date is in the key because closes cached before a split must not meet a later price.
  const queryKey = [...getGetInstrumentHistoryQueryKey(market, symbol, { range }), tradingDate];
  const query = useGetInstrumentHistory(market, symbol, { range }, { query: { queryKey } });
  return { query, bars: query.data && appendLivePrice(query.data.bars, quote) };
}

/** The price with its day change, or the scrubbed close with its change over the range. */
export function PriceSection({ quote }: { quote: Quote }) {
  const { t } = useTranslation('holdings');
  const { formatDate, formatPercent, formatPrice } = useFormat();
  const [range, setRange] = useState<GetInstrumentHistoryRange>('1M');
  const [scrubbedIndex, setScrubbedIndex] = useState<number | null>(null);
  const { query, bars } = usePriceHistory(quote, range);
  const error = useQueryError(query);

  const firstBar = bars?.[0];
  const scrubbedBar = scrubbedIndex === null ? undefined : bars?.[scrubbedIndex];

  // Two dates with years would wrap on a narrow screen, and move the chart under the finger.
  function formatPeriod(start: string, end: string): string {
    return range === '1Y'
      ? formatDate(end, 'year')
      : t('chart.period', { start: formatDate(start), end: formatDate(end) });
  }

  const { price, startPrice, period } =
    firstBar && scrubbedBar
      ? {
          price: scrubbedBar.close,
          startPrice: firstBar.close,
          period: formatPeriod(firstBar.date, scrubbedBar.date),
        }
      : {
          price: quote.price,
          startPrice: quote.previous_close,
          period: formatDate(quote.trading_date, 'weekday'),
        };
  const change = startPrice === null ? null : calculatePriceChange(startPrice, price);

  return (
    <View className="gap-1">
      <View>
        <AmountHeadline>{formatPrice(price, quote.currency)}</AmountHeadline>
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          {change && (
            <Text weight="semibold" tone={getChangeTone(change.amount)} isNumeric>
              {`${formatPrice(change.amount, quote.currency, { isSigned: true })} (${formatPercent(change.percent, { isSigned: true })})`}
            </Text>
          )}
          <Text variant="caption" tone="secondary">
            {period}
          </Text>
        </View>
      </View>
      <PriceChart
        bars={bars}
        currency={quote.currency}
        dateStyle={range === '1Y' ? 'year' : 'short'}
        isError={error !== null}
        onRetry={() => query.refetch()}
        onScrub={setScrubbedIndex}
      />
      <SegmentedControl
        label={t('chart.range')}
        options={RANGES.map((value) => ({
          value,
          label: t(`chart.ranges.${value}`),
          accessibilityLabel: t(`chart.rangeNames.${value}`),
        }))}
        value={range}
        onChange={setRange}
      />
    </View>
  );
}
