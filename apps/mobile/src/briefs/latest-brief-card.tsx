import { Skeleton } from '~/ui';

import { BriefCard, FirstBriefProgressCard } from './brief-card';
import { useBriefPages } from './brief-queries';
import { isBeingWritten } from './briefs.rules';

/** The latest brief of a user with holdings, or the progress of their first. */
export function LatestBriefCard() {
  const { data: briefs, isFetched } = useBriefPages({ isExpectingBrief: true });
  if (briefs === undefined) {
    return isFetched ? null : <Skeleton className="h-[120px]" />;
  }
  const latestBrief = briefs.find((brief) => brief.status === 'ready');
  if (latestBrief) return <BriefCard brief={latestBrief} />;
  return briefs.every(isBeingWritten) ? <FirstBriefProgressCard /> : null;
}
