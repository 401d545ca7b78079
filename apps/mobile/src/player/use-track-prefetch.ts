import { useEffect } from 'react';

import { useIsOffline } from '~/api';

import type { BriefTrack } from './playback.rules';
import { usePlayer } from './player-provider';

/** Downloads `track` in the background, so that it plays offline. */
export function useTrackPrefetch(track: BriefTrack | null): void {
  const { downloads } = usePlayer();
  const isOffline = useIsOffline();
  const audioKey = track?.audioKey;
  const audioUrl = track?.audioUrl;

  useEffect(() => {
    if (isOffline || audioKey === undefined || audioUrl === undefined) return;
    // The user did not ask for this download. Play retries it and reports a failure.
    downloads.download(audioKey, audioUrl).catch(() => undefined);
  }, [downloads, isOffline, audioKey, audioUrl]);
}
