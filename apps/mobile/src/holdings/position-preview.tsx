import type { Holding, Quote } from '@portfolio-brief/api-client';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UNKNOWN_VALUE, useFormat } from '~/format';
import { Divider, Text } from '~/ui';

import {
  convertAmount,
  mergePositions,
  type HoldableInstrument,
  type Position,
} from './position.rules';

interface PositionPreviewProps {
  instrument: HoldableInstrument;
  quote: Quote | null;
  rate: string | null;
  /** Undefined while a field is invalid. */
  position: Position | undefined;
  /** The holding that `position` merges into. */
  heldHolding: Holding | undefined;
}

function PreviewLine({ label, value }: { label: string; value: string }) {
  const { formatSpokenLabel } = useFormat();
  return (
    <View
      accessible
      aria-label={formatSpokenLabel(label, value)}
      className="flex-row flex-wrap justify-between gap-x-3"
    >
      <Text tone="secondary">{label}</Text>
      <Text weight="semibold" isNumeric>
        {value}
      </Text>
    </View>
  );
}

/** What the holding will be after saving. */
export function PositionPreview(props: PositionPreviewProps) {
  const { instrument, quote, rate, position, heldHolding } = props;
  const { t } = useTranslation('holdings');
  const format = useFormat();
  const isCash = instrument.market === 'CASH';

  const result = position && heldHolding ? mergePositions(heldHolding, position, rate) : position;
  const price =
    result && quote && convertAmount(quote.price, quote.currency, result.costCurrency, rate);
  const value =
    result && price && format.formatMoney(price.times(result.quantity), result.costCurrency);
  const total = result && format.formatPosition({ ...instrument, quantity: result.quantity });
  const averageCost = result && format.formatCost(result.cost, result.costCurrency);

  return (
    <View className="gap-3">
      <Divider />
      {heldHolding && (
        <>
          <Text variant="caption" tone="accent" weight="semibold">
            {t('form.alreadyHeld', { position: format.formatPosition(heldHolding) })}
          </Text>
          <PreviewLine label={t('form.newTotal')} value={total ?? UNKNOWN_VALUE} />
        </>
      )}
      {heldHolding && !isCash && (
        <PreviewLine label={t('form.newAverageCost')} value={averageCost ?? UNKNOWN_VALUE} />
      )}
      {!isCash && <PreviewLine label={t('position.value')} value={value ?? UNKNOWN_VALUE} />}
      {isCash && !heldHolding && (
        <PreviewLine label={t('position.value')} value={total ?? UNKNOWN_VALUE} />
      )}
      {instrument.market === 'CRYPTO' && position?.costCurrency === 'KRW' && (
        <Text variant="caption" tone="secondary">
          {t('position.convertedCrypto')}
        </Text>
      )}
    </View>
  );
}
