import type { Currency, Holding } from '@portfolio-brief/api-client';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getChangeTone, isKoreanMarket, selectAmount, useFormat } from '~/format';
import { InstrumentAvatar, ListCardItem, ListRow, Tag, Text, type TagTone } from '~/ui';

interface HoldingRowProps {
  holding: Holding;
  currency: Currency;
  isDelayed: boolean;
  isStale: boolean;
  isFirst: boolean;
  isLast: boolean;
  onSelect?: (holdingId: string) => void;
}

function useHoldingTags({ holding, isDelayed, isStale }: HoldingRowProps) {
  const { t } = useTranslation(['brokerage', 'common']);
  const tags: { label: string; tone: TagTone; isShown: boolean }[] = [
    { label: t('common:synced'), tone: 'accent', isShown: holding.source === 'brokerage' },
    { label: t('brokerage:stale'), tone: 'warning', isShown: isStale },
    { label: t('common:delayed'), tone: 'neutral', isShown: isDelayed },
  ];
  return tags.filter((tag) => tag.isShown);
}

/** Memoized: the query cache keeps an unchanged holding's identity, so its row does not render. */
export const HoldingRow = memo(function HoldingRow(props: HoldingRowProps) {
  const { holding, currency, isFirst, isLast, onSelect } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const tags = useHoldingTags(props);

  const title = format.getInstrumentTitle(holding);
  // The amount of cash in the display currency would only repeat its value.
  const isDisplayCurrencyCash = holding.market === 'CASH' && holding.symbol === currency;
  const position = isDisplayCurrencyCash ? currency : format.formatPosition(holding);
  const subtitle = isKoreanMarket(holding.market) ? `${holding.symbol} · ${position}` : position;
  const amount = selectAmount(holding.value, currency);
  const value = amount === null ? t('noPrice') : format.formatMoney(amount, currency);
  const dayChange =
    holding.day_change_pct === null
      ? null
      : format.formatPercent(holding.day_change_pct, { isSigned: true });
  const tagLabels = tags.map((tag) => tag.label);

  return (
    <ListCardItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        accessibilityLabel={format.formatSpokenLabel(
          title,
          position,
          value,
          dayChange,
          ...tagLabels,
        )}
        onPress={onSelect && (() => onSelect(holding.id))}
        leading={<InstrumentAvatar instrument={holding} />}
        title={title}
        subtitle={subtitle}
        tags={tags.map(({ label, tone }) => (
          <Tag key={label} label={label} tone={tone} />
        ))}
        trailing={
          <View className="items-end gap-0.5">
            <Text weight="semibold" tone={amount === null ? 'secondary' : undefined} isNumeric>
              {value}
            </Text>
            {dayChange !== null && (
              <Text
                variant="caption"
                weight="semibold"
                tone={getChangeTone(holding.day_change_pct)}
                isNumeric
              >
                {dayChange}
              </Text>
            )}
          </View>
        }
      />
    </ListCardItem>
  );
});
