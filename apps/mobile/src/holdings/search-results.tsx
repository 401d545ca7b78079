import { ApiError } from '@portfolio-brief/api-client';
import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryErrorState, useQueryError } from '~/api';
import { useAppNavigation } from '~/navigation';
import { Banner, Button, Divider, EmptyState, SkeletonList, Text } from '~/ui';

import { SearchResultRow } from './instrument-row';
import { useInstrumentSearch } from './use-instrument-search';

export function SearchResults({ text }: { text: string }) {
  const { t } = useTranslation(['holdings', 'common']);
  const navigation = useAppNavigation();
  const { query, search, missingSymbol, isLookedUp, lookUpSymbol } = useInstrumentSearch(text);
  const { data, isPlaceholderData } = search;
  const error = useQueryError(search);
  const retrySearch = () => search.refetch();

  if (error instanceof ApiError && error.code === 'market_data_unavailable') {
    const action = { label: t('common:retry'), onPress: retrySearch };
    return <Banner tone="warning" message={t('search.unavailable')} action={action} />;
  }
  if (error && (data === undefined || isPlaceholderData)) {
    return <QueryErrorState error={error} onRetry={retrySearch} />;
  }
  if (data === undefined || (isPlaceholderData && data.results.length === 0)) {
    return (
      <View className="-mx-4">
        <SkeletonList rowCount={4} />
      </View>
    );
  }
  if (data.results.length === 0) {
    const title = t('search.emptyTitle', { query });
    return <EmptyState icon={SearchX} title={title} message={t('search.emptyMessage')} />;
  }

  const hasLookupFinished = isLookedUp && !isPlaceholderData;
  return (
    <View>
      {data.results.map((instrument, index) => {
        const { symbol, market } = instrument;
        return (
          <Fragment key={`${market}:${symbol}`}>
            {index > 0 && <Divider />}
            <SearchResultRow
              instrument={instrument}
              onPress={() => navigation.navigate('HoldingForm', { symbol, market })}
            />
          </Fragment>
        );
      })}
      {missingSymbol !== null && hasLookupFinished && (
        <Text variant="caption" tone="secondary" className="py-3 text-center">
          {t('search.lookUpEmpty', { symbol: missingSymbol })}
        </Text>
      )}
      {missingSymbol !== null && !hasLookupFinished && (
        <Button
          variant="text"
          label={t('search.lookUp', { symbol: missingSymbol })}
          isLoading={isLookedUp}
          onPress={lookUpSymbol}
        />
      )}
    </View>
  );
}
