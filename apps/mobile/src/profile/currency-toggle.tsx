import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '~/ui';

import { useDisplayCurrency } from './use-display-currency';

const OPTIONS = [
  { value: 'USD', label: 'USD' },
  { value: 'KRW', label: 'KRW' },
] as const;

export function CurrencyToggle() {
  const { t } = useTranslation();
  const { currency, setCurrency } = useDisplayCurrency();
  return (
    <SegmentedControl
      isCompact
      label={t('displayCurrency')}
      options={OPTIONS}
      value={currency}
      onChange={setCurrency}
    />
  );
}
