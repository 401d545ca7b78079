import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header, Screen, SegmentedControl } from '~/ui';

import { CashForm } from './cash-form';
import { InstrumentSearch } from './instrument-search';

const HOLDING_KINDS = ['instrument', 'cash'] as const;

export function AddHoldingScreen() {
  const { t } = useTranslation('holdings');
  const [kind, setKind] = useState<(typeof HOLDING_KINDS)[number]>('instrument');

  return (
    <Screen surface="card">
      <Header leading="close" title={t('add.title')} />
      <View className="px-4 pb-2">
        <SegmentedControl
          label={t('add.kind')}
          options={HOLDING_KINDS.map((value) => ({ value, label: t(`add.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      </View>
      {kind === 'instrument' && <InstrumentSearch />}
      <CashForm isVisible={kind === 'cash'} />
    </Screen>
  );
}
