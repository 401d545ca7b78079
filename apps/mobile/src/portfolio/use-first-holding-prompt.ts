import type { Portfolio } from '@portfolio-brief/api-client';
import { useEffect } from 'react';

import { useAppNavigation } from '~/navigation';
import { acknowledgeNewSession, useSession } from '~/session';

/** Opens Add Holding once, right after a sign-in to an account without holdings. */
export function useFirstHoldingPrompt(portfolio: Portfolio | undefined): void {
  const navigation = useAppNavigation();
  const isNewSession = useSession((session) => session.isNewSession);

  useEffect(() => {
    if (!isNewSession || portfolio === undefined) {
      return;
    }
    acknowledgeNewSession();
    if (portfolio.holdings.length === 0) {
      navigation.navigate('AddHolding');
    }
  }, [isNewSession, portfolio, navigation]);
}
