import { useListPopularInstruments } from '@portfolio-brief/api-client';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOffline } from '~/api';
import { useFormat } from '~/format';
import { useAppNavigation } from '~/navigation';
import { Chip, SectionHeader, Skeleton } from '~/ui';

const SKELETON_CHIP_COUNT = 6;

/** Chips that open the form with the latest price and a quantity of 1. */
export function PopularTickers() {
  const { t } = useTranslation('holdings');
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const { getInstrumentTitle } = useFormat();
  const { data, isFetched } = useListPopularInstruments();

  // The chips are a shortcut, so a failure to load them needs no message.
  if (data === undefined && isFetched) {
    return null;
  }
  return (
    <View className="gap-2">
      <SectionHeader title={t('add.popular')} />
      <View className="flex-row flex-wrap gap-2">
        {data === undefined &&
          Array.from({ length: SKELETON_CHIP_COUNT }, (_, index) => (
            <Skeleton key={index} className="h-11 w-20" />
          ))}
        {data?.results.map((instrument) => {
          const { symbol, market } = instrument;
          return (
            <Chip
              key={`${market}:${symbol}`}
              label={getInstrumentTitle(instrument)}
              disabled={isOffline}
              onPress={() => navigation.navigate('HoldingForm', { symbol, market, quantity: '1' })}
            />
          );
        })}
      </View>
    </View>
  );
}
