import { View } from 'react-native';

import { QueryErrorState } from '~/api';
import { ScreenScrollView, Skeleton, SkeletonList } from '~/ui';

/** The fallback for a portfolio that is not cached: a skeleton, or the error of its request. */
export function PortfolioPlaceholder({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}) {
  return (
    <ScreenScrollView>
      {error ? (
        <QueryErrorState error={error} onRetry={onRetry} />
      ) : (
        <>
          <View className="gap-2 px-1">
            <Skeleton className="h-3.5 w-20" />
            <Skeleton className="h-9 w-56" />
            <Skeleton className="h-4 w-40" />
            <Skeleton className="h-20" />
          </View>
          <Skeleton className="h-[118px]" />
          <SkeletonList rowCount={4} />
        </>
      )}
    </ScreenScrollView>
  );
}
