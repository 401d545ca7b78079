import type { Holding } from '@portfolio-brief/api-client';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { getChangeTone, selectAmount, useFormat } from '~/format';
import { useDisplayCurrency } from '~/profile';
import { Card, Text, useMinTextWidth, type Tone } from '~/ui';

import { getInstrumentCurrency, getQuantityUnit } from './position.rules';

const ROW_CLASS_NAME = 'flex-row flex-wrap gap-3';

interface StatisticProps {
  label: string;
  value: string;
  tone?: Tone;
  style?: ViewStyle;
}

function Statistic({ label, value, tone, style }: StatisticProps) {
  const { formatSpokenLabel } = useFormat();
  return (
    <View
      accessible
      aria-label={formatSpokenLabel(label, value)}
      className="shrink gap-0.5"
      style={style}
    >
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text weight="semibold" tone={tone} isNumeric>
        {value}
      </Text>
    </View>
  );
}

export function PositionCard({ holding }: { holding: Holding }) {
  const { t } = useTranslation(['holdings', 'common']);
  const format = useFormat();
  const { currency } = useDisplayCurrency();
  const { cost_per_unit: cost, cost_currency: costCurrency, cost_gain: gain } = holding;

  const value = selectAmount(holding.value, currency);
  const valueText = value === null ? t('common:noPrice') : format.formatMoney(value, currency);
  const quantityText = format.formatQuantity(holding.quantity);
  const gainText = format.formatMoney(gain, costCurrency, { isSigned: true });
  const percentText = format.formatPercent(holding.cost_gain_pct, { isSigned: true });
  const costText =
    cost === null ? t('position.unknownCost') : format.formatCost(cost, costCurrency);

  // Both rows share these widths. The columns stack when an amount would break across lines.
  const leftStyle = {
    flexGrow: 1,
    flexBasis: useMinTextWidth(`${t('position.value')} ${valueText} ${quantityText}`, 'body'),
  };
  const rightStyle = {
    flexGrow: 2,
    flexBasis: useMinTextWidth(`${t('position.gain')} ${gainText} ${costText}`, 'body'),
  };

  return (
    <Card className="gap-3">
      <View className={ROW_CLASS_NAME}>
        <Statistic label={t('position.value')} value={valueText} style={leftStyle} />
        {gain !== null && (
          <Statistic
            label={t('position.gain')}
            value={holding.cost_gain_pct === null ? gainText : `${gainText} (${percentText})`}
            tone={getChangeTone(gain)}
            style={rightStyle}
          />
        )}
      </View>
      <View className={ROW_CLASS_NAME}>
        <Statistic
          label={t(`form.quantity.${getQuantityUnit(holding.market)}`)}
          value={quantityText}
          style={leftStyle}
        />
        <Statistic
          label={t('position.averageCost')}
          value={costText}
          tone={cost === null ? 'secondary' : undefined}
          style={rightStyle}
        />
      </View>
      {holding.market === 'CRYPTO' && (currency === 'KRW' || costCurrency === 'KRW') && (
        <Text variant="caption" tone="secondary">
          {t('position.convertedCrypto')}
        </Text>
      )}
    </Card>
  );
}

/** Cash in the other currency. */
export function CashValueCard({ holding }: { holding: Holding }) {
  const { t } = useTranslation('holdings');
  const { formatMoney } = useFormat();
  const currency = getInstrumentCurrency(holding) === 'USD' ? 'KRW' : 'USD';

  return (
    <Card>
      <Statistic
        label={t(`position.cashValue.${currency}`)}
        value={formatMoney(selectAmount(holding.value, currency), currency)}
      />
    </Card>
  );
}
