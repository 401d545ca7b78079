import type { Quote } from '@portfolio-brief/api-client';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isKoreanMarket, useFormat } from '~/format';
import { InstrumentAvatar, ListRow, Tag, Text } from '~/ui';

import type { HoldableInstrument } from './position.rules';

function useInstrumentText(instrument: HoldableInstrument) {
  const { t } = useTranslation();
  const { getInstrumentName, getInstrumentTitle } = useFormat();
  const title = getInstrumentTitle(instrument);
  const otherName = [instrument.name, instrument.name_ko].find((name) => name && name !== title);
  const subtitle = isKoreanMarket(instrument.market)
    ? [instrument.symbol, otherName].filter(Boolean).join(' · ')
    : getInstrumentName(instrument);
  return { title, subtitle, marketLabel: t(`markets.${instrument.market}`) };
}

interface SearchResultRowProps {
  instrument: HoldableInstrument;
  onPress: () => void;
}

export function SearchResultRow({ instrument, onPress }: SearchResultRowProps) {
  const { title, subtitle, marketLabel } = useInstrumentText(instrument);
  return (
    <ListRow
      accessibilityLabel={`${title}, ${subtitle}, ${marketLabel}`}
      onPress={onPress}
      leading={<InstrumentAvatar instrument={instrument} />}
      title={title}
      subtitle={subtitle}
      trailing={
        <View className="flex-row">
          <Tag label={marketLabel} />
        </View>
      }
    />
  );
}

interface QuotedInstrumentRowProps {
  instrument: HoldableInstrument;
  quote: Quote | null;
}

export function QuotedInstrumentRow({ instrument, quote }: QuotedInstrumentRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormat();
  const { title, subtitle, marketLabel } = useInstrumentText(instrument);
  const isCash = instrument.market === 'CASH';
  const price = (
    <View className="items-end gap-0.5">
      <Text weight="semibold" tone={quote ? undefined : 'secondary'} isNumeric>
        {quote ? formatPrice(quote.price, quote.currency) : t('noPrice')}
      </Text>
      {quote && (
        <Text variant="caption" tone="secondary">
          {formatDate(quote.trading_date, 'weekday')}
        </Text>
      )}
    </View>
  );

  return (
    <ListRow
      leading={<InstrumentAvatar instrument={instrument} />}
      title={title}
      tags={<Tag label={marketLabel} />}
      subtitle={isCash ? undefined : subtitle}
      trailing={isCash ? undefined : price}
    />
  );
}
