import type { Holding, MarketSession } from '@portfolio-brief/api-client';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConnectivity } from '~/api';
import { isKoreanMarket, useFormat } from '~/format';
import { isQuoteDelayed, isSimulated, useNow } from '~/quotes';
import { AmountHeadline, Tag, Text } from '~/ui';

import { PriceSection } from './price-section';

interface HoldingSummaryProps {
  holding: Holding;
  sessions: readonly MarketSession[];
}

/** The name and status tags, above the price and chart, or above a cash amount. */
export function HoldingSummary({ holding, sessions }: HoldingSummaryProps) {
  const { t } = useTranslation(['holdings', 'common']);
  const { formatPosition, formatTimestamp, getInstrumentName } = useFormat();
  const { quote, market, symbol } = holding;
  const isDelayed = isQuoteDelayed(quote, sessions, useNow());
  const isLive = useConnectivity() === 'online' && !isDelayed;
  const isCash = market === 'CASH';

  return (
    <View className="px-1">
      <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1 pb-0.5">
        <Text variant="caption" tone="secondary" className="shrink">
          {isKoreanMarket(market) || isCash ? symbol : getInstrumentName(holding)}
        </Text>
        <Tag label={t(`common:markets.${market}`)} />
        {holding.source === 'brokerage' && <Tag tone="accent" label={t('common:synced')} />}
        {isDelayed && <Tag label={t('common:delayed')} />}
        {isSimulated(quote) && <Tag label={t('common:simulatedPrices')} />}
        {quote && !isLive && (
          <Text variant="caption" tone="secondary">
            {t('detail.asOf', { time: formatTimestamp(quote.as_of) })}
          </Text>
        )}
      </View>
      {quote ? (
        <PriceSection quote={quote} />
      ) : (
        <AmountHeadline>{isCash ? formatPosition(holding) : t('common:noPrice')}</AmountHeadline>
      )}
    </View>
  );
}
