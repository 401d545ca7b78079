import type { AudioPlayer, AudioTrack, PlaybackStatus, Unsubscribe } from '~/services';

import { ListenerSet } from './listener-set';

export class FakeAudioPlayer implements AudioPlayer {
  track: AudioTrack | null = null;
  status: PlaybackStatus = { state: 'paused', positionSeconds: 0 };
  rate = 1;
  private readonly listeners = new ListenerSet<PlaybackStatus>();

  async load(track: AudioTrack): Promise<void> {
    this.track = track;
    this.reportStatus({ state: 'paused', positionSeconds: 0 });
  }

  play(): void {
    this.reportStatus({ state: 'playing' });
  }

  pause(): void {
    this.reportStatus({ state: 'paused' });
  }

  async seekTo(positionSeconds: number): Promise<void> {
    this.reportStatus({ positionSeconds });
  }

  setRate(rate: number): void {
    this.rate = rate;
  }

  unload(): void {
    this.track = null;
    this.reportStatus({ state: 'paused', positionSeconds: 0 });
  }

  onStatusChange(listener: (status: PlaybackStatus) => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  /** Simulates a change that the system makes: progress, an interruption, the end of the track. */
  reportStatus(change: Partial<PlaybackStatus>): void {
    this.status = { ...this.status, ...change };
    this.listeners.emit(this.status);
  }
}
