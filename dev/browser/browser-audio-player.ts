import type { AudioPlayer, AudioTrack, PlaybackStatus, Unsubscribe } from '~/services';

const STATUS_EVENTS = ['play', 'pause', 'timeupdate', 'ended', 'error'] as const;

export class BrowserAudioPlayer implements AudioPlayer {
  // Attached to the document so that end-to-end tests can inspect it.
  private readonly audio = document.body.appendChild(new Audio());

  load(track: AudioTrack): Promise<void> {
    navigator.mediaSession.metadata = new MediaMetadata({
      title: track.title,
      artist: track.subtitle,
    });
    return new Promise((resolve, reject) => {
      this.audio.oncanplay = () => resolve();
      this.audio.onerror = () => reject(new Error(this.audio.error?.message));
      this.audio.src = track.uri;
    });
  }

  play(): void {
    // A pause or a new source rejects the promise; the element's events report the outcome.
    this.audio.play().catch(() => undefined);
  }

  pause(): void {
    this.audio.pause();
  }

  async seekTo(positionSeconds: number): Promise<void> {
    this.audio.currentTime = positionSeconds;
  }

  setRate(rate: number): void {
    this.audio.playbackRate = rate;
  }

  unload(): void {
    navigator.mediaSession.metadata = null;
    this.audio.removeAttribute('src');
    this.audio.load();
  }

  onStatusChange(listener: (status: PlaybackStatus) => void): Unsubscribe {
    const controller = new AbortController();
    for (const type of STATUS_EVENTS) {
      this.audio.addEventListener(type, () => listener(this.getStatus(type)), {
        signal: controller.signal,
      });
    }
    return () => controller.abort();
  }

  private getStatus(eventType: (typeof STATUS_EVENTS)[number]): PlaybackStatus {
    const positionSeconds = this.audio.currentTime;
    if (eventType === 'error') return { state: 'failed', positionSeconds };
    if (this.audio.ended) return { state: 'ended', positionSeconds };
    return { state: this.audio.paused ? 'paused' : 'playing', positionSeconds };
  }
}
