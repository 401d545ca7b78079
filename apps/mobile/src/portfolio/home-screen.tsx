import { useGetPortfolio, useGetPortfolioHistory } from '@portfolio-brief/api-client';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { ConnectivityBanner, useQueryError } from '~/api';
import { LatestBriefCard } from '~/briefs';
import { ConnectionNotices, useSyncConnections } from '~/brokerage';
import { useAppNavigation } from '~/navigation';
import { setPreferences } from '~/preferences';
import { ReviewCard } from '~/review';
import { useOnSessionEnd } from '~/session';
import { Screen } from '~/ui';

import { EmptyHome } from './empty-home';
import { HoldingList } from './holding-list';
import { HomeToolbar } from './home-toolbar';
import { HISTORY_QUERY_OPTIONS, LIVE_QUERY_OPTIONS, useCachedAt } from './live-query';
import { PortfolioPlaceholder } from './portfolio-placeholder';
import { PortfolioSummary } from './portfolio-summary';
import { useFirstHoldingPrompt } from './use-first-holding-prompt';

/** Sample Home has no button to show amounts again. */
function showAmounts(): void {
  setPreferences({ areAmountsHidden: false });
}

export function HomeScreen() {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const syncConnections = useSyncConnections();
  const portfolioQuery = useGetPortfolio({ query: LIVE_QUERY_OPTIONS });
  const historyQuery = useGetPortfolioHistory({ query: HISTORY_QUERY_OPTIONS });
  const error = useQueryError(portfolioQuery);
  const cachedAt = useCachedAt(portfolioQuery);
  const portfolio = portfolioQuery.data;
  useFirstHoldingPrompt(portfolio);
  useOnSessionEnd(showAmounts);

  const openHolding = useCallback(
    (holdingId: string) => navigation.navigate('HoldingDetail', { holdingId }),
    [navigation],
  );

  function refreshHome(): Promise<void> {
    syncConnections();
    return queryClient.invalidateQueries();
  }

  if (portfolio?.holdings.length === 0) {
    return <EmptyHome onRefresh={refreshHome} />;
  }
  return (
    <Screen>
      <HomeToolbar />
      {portfolio === undefined ? (
        <PortfolioPlaceholder error={error} onRetry={refreshHome} />
      ) : (
        <HoldingList portfolio={portfolio} onRefresh={refreshHome} onSelectHolding={openHolding}>
          <ConnectivityBanner />
          <PortfolioSummary
            portfolio={portfolio}
            history={historyQuery.data ?? (historyQuery.isFetched ? [] : undefined)}
            cachedAt={cachedAt}
          />
          <ConnectionNotices />
          <LatestBriefCard />
          <ReviewCard />
        </HoldingList>
      )}
    </Screen>
  );
}
