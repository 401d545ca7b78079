import type { Currency, Portfolio } from '@portfolio-brief/api-client';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { getChangeTone, selectAmount, useFormat } from '~/format';
import { Icon, Text } from '~/ui';

const LINE_CLASS_NAME = 'flex-row flex-wrap items-center gap-x-1.5 self-start';

interface DayChangeProps {
  portfolio: Portfolio;
  currency: Currency;
  onPress?: () => void;
}

/** The day change, labelled with the trading dates that it covers. */
export function DayChange({ portfolio, currency, onPress }: DayChangeProps) {
  const format = useFormat();
  const change = selectAmount(portfolio.day_change, currency);
  const percent = selectAmount(portfolio.day_change_pct, currency);
  if (change === null) {
    return null;
  }

  const amountText = format.formatMoney(change, currency, { isSigned: true });
  const percentText = format.formatPercent(percent, { isSigned: true });
  const content = (
    <>
      <Text weight="semibold" tone={getChangeTone(change)} isNumeric>
        {percent === null ? amountText : `${amountText} (${percentText})`}
      </Text>
      <Text variant="caption" tone="secondary">
        {format.formatDateRange(portfolio.trading_dates)}
      </Text>
    </>
  );

  if (onPress === undefined) {
    return <View className={LINE_CLASS_NAME}>{content}</View>;
  }
  return (
    // The negative margin gives a 44-point touch target the height of one line.
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${LINE_CLASS_NAME} z-10 -my-3 py-3 active:opacity-60`}
    >
      {content}
      <Icon icon={ChevronRight} size={14} tone="secondary" />
    </Pressable>
  );
}
