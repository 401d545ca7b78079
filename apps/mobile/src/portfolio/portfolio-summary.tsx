import type { HistoryPoint, Portfolio } from '@portfolio-brief/api-client';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectAmount, useFormat } from '~/format';
import { useDisplayCurrency } from '~/profile';
import { isSimulated } from '~/quotes';
import { AmountHeadline, Tag, Text } from '~/ui';

import { DayChange } from './day-change';
import { ValueChart } from './value-chart';
import { selectHistory, type DatedAmount } from './value-history.rules';

interface PortfolioSummaryProps {
  portfolio: Portfolio;
  /** Undefined while it loads. */
  history: readonly HistoryPoint[] | undefined;
  /** When the values were fetched, if they are no longer live. */
  cachedAt: number | null;
}

export function PortfolioSummary(props: PortfolioSummaryProps) {
  const { portfolio, history, cachedAt } = props;
  const { t } = useTranslation(['portfolio', 'common']);
  const format = useFormat();
  const { currency } = useDisplayCurrency();
  const [scrubbedPoint, setScrubbedPoint] = useState<DatedAmount>();

  const points = selectHistory(history ?? [], currency);
  const total = scrubbedPoint?.amount ?? selectAmount(portfolio.total_value, currency);
  const totalLabel =
    cachedAt === null
      ? t('totalValue')
      : t('totalValueAsOf', { time: format.formatTimestamp(cachedAt) });

  return (
    <View className="px-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="caption" tone="secondary">
          {scrubbedPoint ? t('pastValue') : totalLabel}
        </Text>
        {portfolio.holdings.some(({ quote }) => isSimulated(quote)) && (
          <Tag label={t('common:simulatedPrices')} />
        )}
      </View>
      <AmountHeadline>{format.formatMoney(total, currency)}</AmountHeadline>
      {/* The date covers the day change, so that the chart does not move under the finger. */}
      <View>
        <DayChange portfolio={portfolio} currency={currency} />
        {scrubbedPoint && (
          <View className="absolute inset-0 z-20 bg-background">
            <Text tone="secondary">{format.formatDate(scrubbedPoint.date, 'weekday')}</Text>
          </View>
        )}
      </View>
      {!portfolio.is_complete && (
        <Text variant="caption" tone="warning" className="pt-1">
          {t('incomplete')}
        </Text>
      )}
      {(history === undefined || points.length > 1) && (
        <ValueChart points={points} currency={currency} onScrub={setScrubbedPoint} />
      )}
    </View>
  );
}
