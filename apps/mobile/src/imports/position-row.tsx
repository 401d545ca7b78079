import type { PositionPreview } from '@portfolio-brief/api-client';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HIDDEN_AMOUNT, selectAmount, useFormat } from '~/format';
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

  function describeCost() {
    if (position.market === 'CASH') return null;
    if (position.cost_per_unit === null) return t('noCost');
    const cost = format.formatPrice(position.cost_per_unit, position.cost_currency);
    return t('cost', { cost: format.areAmountsHidden ? HIDDEN_AMOUNT : cost });
  }

  function describeOverlap() {
    if (position.manual_holding === null) return null;
    const current = formatQuantity(position.manual_holding.quantity);
    if (choice === undefined) return t('overlap.current', { current });
    const result = formatQuantity(getResultingQuantity(position, choice));
    return t('overlap.result', { current, result });
  }

  const title = format.getInstrumentTitle(position);
  const quantity = formatQuantity(position.quantity);
  const amount = selectAmount(position.value, currency);
  const value = amount === null ? t('common:noPrice') : format.formatMoney(amount, currency);
  const cost = describeCost();
  const overlap = describeOverlap();
  const syncedWarning =
    isSyncedQuantityShown && position.synced_quantity !== null
      ? t('alsoSynced', { quantity: formatQuantity(position.synced_quantity) })
      : null;
  const sentence = [title, quantity, value, cost, overlap, syncedWarning]
    .filter(Boolean)
    .join(', ');

  return (
    <View accessible aria-label={sentence}>
      <ListRow
        leading={<InstrumentAvatar instrument={position} />}
        title={title}
        subtitle={quantity === value ? t('common:assetClasses.cash') : quantity}
        trailing={
          <View className="items-end gap-0.5">
            <Text weight="semibold" tone={amount === null ? 'secondary' : undefined} isNumeric>
              {value}
            </Text>
            {cost !== null && (
              <Text variant="caption" tone="secondary" isNumeric>
                {cost}
              </Text>
            )}
          </View>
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
