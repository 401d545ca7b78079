import {
  getGetBriefQueryKey,
  getListBriefsQueryKey,
  listBriefs,
  useGetBrief,
  useListBriefs,
  type Brief,
  type BriefType,
} from '@portfolio-brief/api-client';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';

import { useAppNavigation } from '~/navigation';

import { isBeingWritten, isSlotExpired } from './briefs.rules';

/** Socket events refetch sooner. Polling covers visitors, who get none, and a closed socket. */
const POLL_INTERVAL_MS = 5_000;

function getPollInterval(isWaiting: boolean): number | false {
  return isWaiting && POLL_INTERVAL_MS;
}

/** The user's briefs, newest first. */
export function useBriefPages({ isExpectingBrief = false } = {}) {
  return useInfiniteQuery({
    queryKey: [...getListBriefsQueryKey(), 'pages'],
    queryFn: ({ pageParam, signal }) => listBriefs({ cursor: pageParam ?? undefined }, { signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next_cursor,
    select: ({ pages }) => pages.flatMap((page) => page.results),
    refetchInterval: ({ state }) => {
      const briefs = state.data?.pages[0]?.results ?? [];
      return getPollInterval(briefs.length === 0 ? isExpectingBrief : briefs.some(isBeingWritten));
    },
  });
}

/** Fetching a brief also asks the server to record its audio. */
export function useBrief(briefId: string, { enabled = true } = {}) {
  return useGetBrief(briefId, {
    query: {
      enabled,
      refetchInterval: ({ state: { data: brief } }) =>
        getPollInterval(brief?.audio_status === 'pending' && brief.status !== 'failed'),
    },
  });
}

/** Finds a slot's brief. `data` is null until the server has created it. */
export function useSlotBrief(type: BriefType, slotDate: string) {
  return useListBriefs(
    { type, slot_date: slotDate },
    {
      query: {
        select: (page) => page.results[0] ?? null,
        refetchInterval: ({ state: { data, dataUpdatedAt } }) =>
          getPollInterval(
            data?.results.length === 0 && !isSlotExpired(type, slotDate, dataUpdatedAt),
          ),
      },
    },
  );
}

/** Opens the reader on a listed brief, which it shows at once, also offline, and then refetches. */
export function useOpenBrief(): (brief: Brief) => void {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  return (brief) => {
    const queryKey = getGetBriefQueryKey(brief.id);
    queryClient.setQueryData(queryKey, brief);
    void queryClient.invalidateQueries({ queryKey });
    navigation.navigate('BriefReader', { briefId: brief.id });
  };
}
