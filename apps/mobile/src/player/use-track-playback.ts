import { useStore } from 'zustand';

import { useIsOffline } from '~/api';

import { IDLE_STATE, type PlaybackState } from './playback-controller';
import type { BriefTrack } from './playback.rules';
import { usePlayer } from './player-provider';

/** Selects from the playback state of `track`, which is idle unless it is the current track. */
export function useTrackState<Value>(
  track: BriefTrack | null,
  select: (state: PlaybackState) => Value,
): Value {
  return useStore(usePlayer().controller.store, (state) =>
    select(state.track?.audioKey === track?.audioKey ? state : IDLE_STATE),
  );
}

/** The state and commands of `track`. A null `track` is a brief without audio. */
export function useTrackPlayback(track: BriefTrack | null) {
  const { controller, downloads } = usePlayer();
  const isOffline = useIsOffline();
  const isCurrent = useTrackState(track, (state) => state.track !== null);
  const isDownloaded = useStore(
    downloads.store,
    ({ storedKeys }) => track !== null && storedKeys.includes(track.audioKey),
  );

  return {
    isDownloaded,
    isLoading: useTrackState(track, (state) => state.isLoading),
    isPlaying: useTrackState(track, (state) => state.isPlaying),
    isPlayable: track !== null && (isCurrent || isDownloaded || !isOffline),
    togglePlayback: () => track && controller.togglePlayback(track),
    seekTo: (positionSeconds: number) => track && controller.seekTo(track, positionSeconds),
    skipBy: (offsetSeconds: number) => track && controller.skipBy(track, offsetSeconds),
  };
}
