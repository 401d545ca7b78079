import { Currency, useGetPortfolio } from '@portfolio-brief/api-client';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDisplayCurrency } from '~/profile';
import { SegmentedControl, Text } from '~/ui';

import { HoldingForm } from './holding-form';

export function CashForm({ isVisible }: { isVisible: boolean }) {
  const { t } = useTranslation(['holdings', 'common']);
  const { data: portfolio } = useGetPortfolio();
  const [currency, setCurrency] = useState(useDisplayCurrency().currency);

  return (
    <HoldingForm
      instrument={{ symbol: currency, market: 'CASH', name: currency, name_ko: '' }}
      quote={null}
      rate={null}
      holdings={portfolio?.holdings}
      isVisible={isVisible}
    >
      <View className="gap-1 py-1">
        <Text variant="caption" weight="semibold" tone="secondary">
          {t('add.currency')}
        </Text>
        <SegmentedControl
          label={t('add.currency')}
          options={Object.values(Currency).map((value) => ({
            value,
            label: t(`common:currencies.${value}`),
          }))}
          value={currency}
          onChange={setCurrency}
        />
      </View>
    </HoldingForm>
  );
}
