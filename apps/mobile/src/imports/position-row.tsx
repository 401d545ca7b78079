import type { PositionPreview } from '@portfolio-brief/api-client';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectAmount, useFormat } from '~/format';
import { useDisplayCurrency } from '~/profile';
import { InstrumentAvatar, ListRow, Text } from '~/ui';

import { getResultingQuantity, type OverlapChoice } from './confirm-positions.rules';

interface PositionRowProps {
  position: PositionPreview;
  choice: OverlapChoice | undefined;
  isSyncedQuantityShown: boolean;
}

export function PositionRow({ position, choice, isSyncedQuantityShown }: PositionRowProps) {
  const { t } = useTranslation(['imports', 'common']);
  const format = useFormat();
  const { currency } = useDisplayCurrency();
  const formatQuantity = (quantity: string) => format.formatPosition({ ...position, quantity });

  function describePosition() {
    const quantity = formatQuantity(position.quantity);
    if (position.market === 'CASH') {
      return position.symbol === currency ? t('common:assetClasses.cash') : quantity;
    }
    const { cost_per_unit: cost, cost_currency: costCurrency } = position;
    return cost === null
      ? t('withoutCost', { quantity })
      : t('withCost', { quantity, cost: format.formatCost(cost, costCurrency) });
  }

  function describeOverlap() {
    if (position.manual_holding === null) return null;
    const current = formatQuantity(position.manual_holding.quantity);
    if (choice === undefined) return t('overlap.current', { current });
    const result = formatQuantity(getResultingQuantity(position, choice));
    return t('overlap.result', { current, result });
  }

  const title = format.getInstrumentTitle(position);
  const subtitle = describePosition();
  const amount = selectAmount(position.value, currency);
  const value = amount === null ? t('common:noPrice') : format.formatMoney(amount, currency);
  const overlap = describeOverlap();
  const syncedWarning =
    isSyncedQuantityShown && position.synced_quantity !== null
      ? t('alsoSynced', { quantity: formatQuantity(position.synced_quantity) })
      : null;

  return (
    <View
      accessible
      aria-label={format.formatSpokenLabel(title, subtitle, value, overlap, syncedWarning)}
    >
      <ListRow
        leading={<InstrumentAvatar instrument={position} />}
        title={title}
        subtitle={subtitle}
        trailing={
          <Text weight="semibold" tone={amount === null ? 'secondary' : undefined} isNumeric>
            {value}
          </Text>
        }
      />
      {overlap !== null && (
        <Text variant="caption" weight="semibold" tone="accent" className="pb-2.5 pl-[52px]">
          {overlap}
        </Text>
      )}
      {syncedWarning !== null && (
        <Text variant="caption" tone="warning" className="pb-2.5 pl-[52px]">
          {syncedWarning}
        </Text>
      )}
    </View>
  );
}
