import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryErrorState, useQueryError } from '~/api';
import { useAppNavigation } from '~/navigation';
import { Button, EmptyState, ScreenScrollView, Skeleton, SkeletonGroup } from '~/ui';

export function HoldingSkeleton() {
  return (
    <SkeletonGroup className="gap-6 px-4 pt-3">
      <View className="flex-row items-center gap-3">
        <Skeleton className="h-10 w-10" />
        <Skeleton className="h-4 w-32" />
      </View>
      <Skeleton className="h-[72px]" />
      <Skeleton className="h-[72px]" />
    </SkeletonGroup>
  );
}

/** The fallback for a holding that the portfolio `query` lacks: loading, failed or deleted. */
export function HoldingPlaceholder({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation('holdings');
  const navigation = useAppNavigation();
  const error = useQueryError(query);
  if (query.isPending && !error) {
    return <HoldingSkeleton />;
  }
  return (
    <ScreenScrollView>
      {query.data === undefined ? (
        <QueryErrorState error={error} onRetry={() => query.refetch()} />
      ) : (
        <EmptyState
          icon={SearchX}
          title={t('detail.missingTitle')}
          message={t('detail.missingMessage')}
        >
          <Button
            variant="secondary"
            label={t('detail.backToPortfolio')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
          />
        </EmptyState>
      )}
    </ScreenScrollView>
  );
}
