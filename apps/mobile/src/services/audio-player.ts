import type { Unsubscribe } from './subscription';

export interface AudioTrack {
  uri: string;
  /** The first line on the lock screen. */
  title: string;
  /** The second line on the lock screen. */
  subtitle: string;
}

export interface PlaybackStatus {
  state: 'playing' | 'paused' | 'ended' | 'failed';
  positionSeconds: number;
}

/** The single audio output of the app, with background playback and lock-screen controls. */
export interface AudioPlayer {
  /** Replaces the current track, and resolves when it is paused at its start and ready to play. */
  load(track: AudioTrack): Promise<void>;
  play(): void;
  pause(): void;
  seekTo(positionSeconds: number): Promise<void>;
  setRate(rate: number): void;
  /** Stops playback and removes the track from the lock screen. */
  unload(): void;
  /** Also reports changes made by the lock screen, headphones and interruptions. */
  onStatusChange(listener: (status: PlaybackStatus) => void): Unsubscribe;
}
