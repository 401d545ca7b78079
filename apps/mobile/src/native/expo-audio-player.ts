import { Asset } from 'expo-asset';
import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioMetadata,
  type AudioStatus,
} from 'expo-audio';
import { Platform } from 'react-native';

import type { AudioPlayer, AudioTrack, PlaybackStatus, Unsubscribe } from '~/services';

import artworkModule from '../../assets/lock-screen-artwork.png';

const STATUS_INTERVAL_MS = 250;
const IDLE_METADATA: AudioMetadata = { title: 'Portfolio Brief', artist: '' };

export class ExpoAudioPlayer implements AudioPlayer {
  private readonly player = createAudioPlayer(null, { updateInterval: STATUS_INTERVAL_MS });
  private isActiveForLockScreen = false;
  private rate = 1;

  constructor() {
    // After an interruption, iOS resumes at rate 1 regardless of the selected rate.
    this.player.addListener('playbackStatusUpdate', (status) => {
      if (status.playing && status.playbackRate !== this.rate) {
        this.player.setPlaybackRate(this.rate);
      }
    });
  }

  async load(track: AudioTrack): Promise<void> {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
    const artworkUrl = await getArtworkUrl();
    this.player.pause();
    this.player.replace({ uri: track.uri });
    await this.waitUntilLoaded();
    this.showOnLockScreen({ title: track.title, artist: track.subtitle, artworkUrl });
  }

  play(): void {
    this.player.play();
  }

  pause(): void {
    this.player.pause();
  }

  seekTo(positionSeconds: number): Promise<void> {
    // The default tolerance on iOS is unbounded.
    return this.player.seekTo(positionSeconds, 0, 0);
  }

  setRate(rate: number): void {
    this.rate = rate;
    this.player.setPlaybackRate(rate);
  }

  unload(): void {
    this.player.pause();
    if (Platform.OS === 'ios') {
      // iOS adds a set of remote-command handlers on each activation and never removes them, so
      // the player stays active with an empty source.
      this.player.replace({});
      this.player.updateLockScreenMetadata(IDLE_METADATA);
    } else {
      this.player.setActiveForLockScreen(false);
      this.isActiveForLockScreen = false;
    }
  }

  onStatusChange(listener: (status: PlaybackStatus) => void): Unsubscribe {
    const subscription = this.player.addListener('playbackStatusUpdate', (status) =>
      listener({ state: getPlaybackState(status), positionSeconds: status.currentTime }),
    );
    return () => subscription.remove();
  }

  private waitUntilLoaded(): Promise<void> {
    return new Promise((resolve, reject) => {
      const subscription = this.player.addListener('playbackStatusUpdate', ({ error }) => {
        // A queued status can describe the previous track, so read `isLoaded` from the player.
        if (error) {
          subscription.remove();
          reject(new Error(`The audio track failed to load: ${error}`));
        } else if (this.player.isLoaded) {
          subscription.remove();
          resolve();
        }
      });
    });
  }

  private showOnLockScreen(metadata: AudioMetadata): void {
    if (this.isActiveForLockScreen) {
      this.player.updateLockScreenMetadata(metadata);
      return;
    }
    this.player.setActiveForLockScreen(true, metadata, {
      showSeekBackward: true,
      showSeekForward: true,
      isLiveStream: false,
    });
    this.isActiveForLockScreen = true;
  }
}

function getPlaybackState(status: AudioStatus): PlaybackStatus['state'] {
  if (status.error) return 'failed';
  if (status.didJustFinish) return 'ended';
  return status.playing ? 'playing' : 'paused';
}

/**
 * In an Android release build, a bundled image's `localUri` is a drawable name, which the media
 * session rejects. Downloading by URI copies the image to a file.
 */
async function getArtworkUrl(): Promise<string | undefined> {
  const asset = await Asset.fromURI(Asset.fromModule(artworkModule).uri).downloadAsync();
  return asset.localUri ?? undefined;
}
