import { createStore } from 'zustand';

import type { AudioPlayer, PlaybackStatus, Unsubscribe } from '~/services';

import type { AudioDownloads } from './audio-downloads';
import { clampPosition, type BriefTrack } from './playback.rules';

export interface PlaybackState {
  track: BriefTrack | null;
  isLoading: boolean;
  /** While `isLoading`, whether playback starts once the track has loaded. */
  isPlaying: boolean;
  positionSeconds: number;
}

export const IDLE_STATE: PlaybackState = {
  track: null,
  isLoading: false,
  isPlaying: false,
  positionSeconds: 0,
};

/** Drives the audio player. A command for a track other than the current one loads that track. */
export class PlaybackController {
  readonly store = createStore<PlaybackState>(() => IDLE_STATE);
  private rate = 1;
  /** Incremented to abandon a load in progress. */
  private loadId = 0;

  constructor(
    private readonly player: AudioPlayer,
    private readonly downloads: AudioDownloads,
    private readonly onError: () => void,
  ) {}

  subscribeToPlayer(): Unsubscribe {
    return this.player.onStatusChange((status) => this.handleStatus(status));
  }

  togglePlayback(track: BriefTrack): void {
    if (!this.isCurrent(track)) {
      void this.load(track, { isPlaying: true, positionSeconds: 0 });
      return;
    }
    const { isLoading, isPlaying } = this.store.getState();
    this.store.setState({ isPlaying: !isPlaying });
    if (isLoading) return;
    if (isPlaying) this.player.pause();
    else this.player.play();
  }

  seekTo(track: BriefTrack, targetSeconds: number): void {
    const positionSeconds = clampPosition(targetSeconds, track.durationSeconds);
    if (!this.isCurrent(track)) {
      void this.load(track, { isPlaying: false, positionSeconds });
      return;
    }
    this.store.setState({ positionSeconds });
    if (!this.store.getState().isLoading) void this.player.seekTo(positionSeconds);
  }

  skipBy(track: BriefTrack, offsetSeconds: number): void {
    const positionSeconds = this.isCurrent(track) ? this.store.getState().positionSeconds : 0;
    this.seekTo(track, positionSeconds + offsetSeconds);
  }

  setRate(rate: number): void {
    this.rate = rate;
    this.player.setRate(rate);
  }

  stop(): void {
    if (this.store.getState().track === null) return;
    this.loadId += 1;
    this.store.setState(IDLE_STATE);
    this.player.unload();
  }

  private isCurrent(track: BriefTrack): boolean {
    return this.store.getState().track?.audioKey === track.audioKey;
  }

  private async load(
    track: BriefTrack,
    initialState: Pick<PlaybackState, 'isPlaying' | 'positionSeconds'>,
  ): Promise<void> {
    const loadId = ++this.loadId;
    const isAbandoned = () => loadId !== this.loadId;
    this.store.setState({ track, isLoading: true, ...initialState });
    this.player.pause();
    try {
      const uri = await this.downloads.getLocalUri(track.audioKey, track.audioUrl);
      if (isAbandoned()) return;
      const subtitle = `${track.typeLabel} · ${track.dateLabel}`;
      await this.player.load({ uri, title: track.headline, subtitle });
      if (!isAbandoned()) await this.player.seekTo(this.store.getState().positionSeconds);
      if (!isAbandoned()) this.startLoadedTrack();
      else if (this.store.getState().track === null) this.player.unload();
    } catch {
      if (!isAbandoned()) this.handleFailure(track);
    }
  }

  private startLoadedTrack(): void {
    const { isPlaying } = this.store.getState();
    this.player.setRate(this.rate);
    this.store.setState({ isLoading: false });
    if (isPlaying) this.player.play();
  }

  private handleStatus({ state, positionSeconds }: PlaybackStatus): void {
    const { track, isLoading } = this.store.getState();
    if (track === null || isLoading) return;
    if (state === 'failed') {
      this.handleFailure(track);
    } else if (state === 'ended') {
      // Rewind, so that Play on the lock screen starts the brief again.
      this.player.pause();
      void this.player.seekTo(0);
      this.store.setState({ isPlaying: false, positionSeconds: 0 });
    } else {
      this.store.setState({ isPlaying: state === 'playing', positionSeconds });
    }
  }

  private handleFailure(track: BriefTrack): void {
    this.stop();
    // The stored file may be corrupt, so the next attempt downloads it again.
    void this.downloads.remove([track.audioKey]);
    this.onError();
  }
}
