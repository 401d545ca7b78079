import type { Currency, Portfolio } from '@portfolio-brief/api-client';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatRate, getChangeTone, selectAmount, useFormat } from '~/format';
import { Divider, ListRow, Sheet, Text } from '~/ui';

import { getDayChangeDates } from './day-change.rules';

interface ChangeLineProps {
  title: string;
  subtitle: string;
  amount: string | null;
  currency: Currency;
  isTotal?: boolean;
}

function ChangeLine({ title, subtitle, amount, currency, isTotal = false }: ChangeLineProps) {
  const { formatMoney, formatSpokenLabel } = useFormat();
  const amountText = formatMoney(amount, currency, { isSigned: true });
  return (
    <ListRow
      accessibilityLabel={formatSpokenLabel(title, amountText, subtitle)}
      title={title}
      subtitle={subtitle}
      trailing={
        <Text
          variant={isTotal ? 'heading' : 'body'}
          weight={isTotal ? 'bold' : 'semibold'}
          tone={getChangeTone(amount)}
          isNumeric
        >
          {amountText}
        </Text>
      }
    />
  );
}

interface DayChangeSheetProps {
  portfolio: Portfolio;
  currency: Currency;
  isVisible: boolean;
  onClose: () => void;
}

/** The day change by market, and the effect of USD/KRW. The server's lines add up to the total. */
export function DayChangeSheet({ portfolio, currency, isVisible, onClose }: DayChangeSheetProps) {
  const { t } = useTranslation('portfolio');
  const format = useFormat();
  const { day_change_breakdown: breakdown, fx_rate: fxRate } = portfolio;

  return (
    <Sheet isVisible={isVisible} title={t('breakdown.title')} onClose={onClose}>
      <View>
        {breakdown.markets.map(({ market, trading_dates: dates, amount }) => (
          <ChangeLine
            key={market}
            title={t(`breakdown.markets.${market}`)}
            subtitle={format.formatDateRange(dates)}
            amount={selectAmount(amount, currency)}
            currency={currency}
          />
        ))}
        {fxRate?.previous_close && (
          <ChangeLine
            title={t('breakdown.currencyEffect')}
            subtitle={t('breakdown.rateChange', {
              date: format.formatDateRange([fxRate.trading_date]),
              previous: formatRate(fxRate.previous_close),
              current: formatRate(fxRate.rate),
            })}
            amount={selectAmount(breakdown.currency_effect, currency)}
            currency={currency}
          />
        )}
        <Divider />
        <ChangeLine
          title={t('breakdown.total')}
          subtitle={format.formatDateRange(getDayChangeDates(portfolio, currency))}
          amount={selectAmount(portfolio.day_change, currency)}
          currency={currency}
          isTotal
        />
      </View>
      <Text variant="caption" tone="secondary">
        {t(`breakdown.explanation.${currency}`)}
      </Text>
    </Sheet>
  );
}
