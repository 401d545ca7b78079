import type { Holding } from '@portfolio-brief/api-client';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getChangeTone, selectAmount, useFormat } from '~/format';
import { useDisplayCurrency } from '~/profile';
import { Card, Text, type Tone } from '~/ui';

import { getInstrumentCurrency, getQuantityUnit } from './position.rules';

const COLUMN_CLASS_NAME = 'max-w-full grow gap-3';

function Statistic({ label, value, tone }: { label: string; value: string; tone?: Tone }) {
  return (
    <View accessible aria-label={`${label}, ${value}`} className="gap-0.5">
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
  const gainText = format.formatMoney(gain, costCurrency, { isSigned: true });
  const percentText = format.formatPercent(holding.cost_gain_pct, { isSigned: true });

  return (
    <Card className="gap-3">
      {/* The columns stack when a long amount would otherwise break across lines. */}
      <View className="flex-row flex-wrap gap-3">
        <View className={COLUMN_CLASS_NAME}>
          <Statistic
            label={t('position.value')}
            value={value === null ? t('common:noPrice') : format.formatMoney(value, currency)}
          />
          <Statistic
            label={t(`form.quantity.${getQuantityUnit(holding.market)}`)}
            value={format.formatQuantity(holding.quantity)}
          />
        </View>
        <View className={COLUMN_CLASS_NAME}>
          {gain !== null && (
            <Statistic
              label={t('position.gain')}
              value={holding.cost_gain_pct === null ? gainText : `${gainText} (${percentText})`}
              tone={getChangeTone(gain)}
            />
          )}
          <Statistic
            label={t('position.averageCost')}
            value={
              cost === null ? t('position.unknownCost') : format.formatPrice(cost, costCurrency)
            }
            tone={cost === null ? 'secondary' : undefined}
          />
        </View>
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
