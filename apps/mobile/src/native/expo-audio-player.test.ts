import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { ExpoAudioPlayer } from './expo-audio-player';

type StatusListener = (status: object) => void;

const mockListeners = new Set<StatusListener>();
const mockPlayer = {
  isLoaded: true,
  addListener: (_event: string, listener: StatusListener) => {
    mockListeners.add(listener);
    return { remove: () => mockListeners.delete(listener) };
  },
  play: jest.fn(),
  pause: jest.fn(),
  replace: jest.fn(),
  seekTo: jest.fn(),
  setPlaybackRate: jest.fn(),
  setActiveForLockScreen: jest.fn(),
  updateLockScreenMetadata: jest.fn(),
};

jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({ uri: 'assets_lockscreenartwork' }),
    fromURI: () => ({ downloadAsync: async () => ({ localUri: 'file:///artwork.png' }) }),
  },
}));

const CLOSE_TRACK = { uri: 'file:///close.m4a', title: 'Nvidia led', subtitle: 'US close' };
const WEEKEND_TRACK = { uri: 'file:///weekend.m4a', title: 'A calm week', subtitle: 'Weekend' };

function emitStatus(status: object) {
  const defaults = { playing: false, playbackRate: 1, currentTime: 0, error: null };
  mockListeners.forEach((listener) => listener({ ...defaults, ...status }));
}

function respondToReplace(status: object) {
  mockPlayer.replace.mockImplementation(() => Promise.resolve(status).then(emitStatus));
}

beforeEach(() => {
  jest.clearAllMocks();
  mockListeners.clear();
  respondToReplace({});
});

afterEach(() => jest.restoreAllMocks());

describe('ExpoAudioPlayer', () => {
  it('acceptance check 7: plays at 1.5× in the background, with lock-screen controls', async () => {
    const player = new ExpoAudioPlayer();

    await player.load(CLOSE_TRACK);
    player.setRate(1.5);
    player.play();

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
    expect(mockPlayer.setActiveForLockScreen).toHaveBeenCalledWith(
      true,
      { title: 'Nvidia led', artist: 'US close', artworkUrl: 'file:///artwork.png' },
      { showSeekBackward: true, showSeekForward: true, isLiveStream: false },
    );
    expect(mockPlayer.setPlaybackRate).toHaveBeenCalledWith(1.5);
    expect(mockPlayer.play).toHaveBeenCalledTimes(1);
  });

  it.each([
    [{ playing: true }, 'playing'],
    [{ playing: false }, 'paused'],
    [{ didJustFinish: true }, 'ended'],
    [{ error: 'Source error' }, 'failed'],
  ])('reports the status %j as %s', (status, expectedState) => {
    const listener = jest.fn();
    new ExpoAudioPlayer().onStatusChange(listener);

    emitStatus({ ...status, currentTime: 24 });

    expect(listener).toHaveBeenCalledWith({ state: expectedState, positionSeconds: 24 });
  });

  it('updates the lock screen for a second track without activating it again', async () => {
    const player = new ExpoAudioPlayer();
    await player.load(CLOSE_TRACK);

    await player.load(WEEKEND_TRACK);

    expect(mockPlayer.setActiveForLockScreen).toHaveBeenCalledTimes(1);
    expect(mockPlayer.updateLockScreenMetadata).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'A calm week' }),
    );
  });

  it('restores the selected rate when playback resumes after an interruption', () => {
    new ExpoAudioPlayer().setRate(1.5);
    mockPlayer.setPlaybackRate.mockClear();

    emitStatus({ playing: true, playbackRate: 1 });

    expect(mockPlayer.setPlaybackRate).toHaveBeenCalledWith(1.5);
  });

  it('seeks with zero tolerance', async () => {
    await new ExpoAudioPlayer().seekTo(12.5);

    expect(mockPlayer.seekTo).toHaveBeenCalledWith(12.5, 0, 0);
  });

  it('rejects a track that fails to load', async () => {
    respondToReplace({ error: 'Source error' });

    await expect(new ExpoAudioPlayer().load(CLOSE_TRACK)).rejects.toThrow('Source error');
  });

  it('removes the source and the headline on unload on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const player = new ExpoAudioPlayer();
    await player.load(CLOSE_TRACK);

    player.unload();

    expect(mockPlayer.replace).toHaveBeenLastCalledWith({});
    expect(mockPlayer.updateLockScreenMetadata).toHaveBeenCalledWith({
      title: 'Portfolio Brief',
      artist: '',
    });
  });

  it.each([
    ['ios', [true]],
    ['android', [true, false, true]],
  ] as const)('on %s, activates the lock screen as %j across an unload', async (os, expected) => {
    jest.replaceProperty(Platform, 'OS', os);
    const player = new ExpoAudioPlayer();

    await player.load(CLOSE_TRACK);
    player.unload();
    await player.load(WEEKEND_TRACK);

    const activations = mockPlayer.setActiveForLockScreen.mock.calls.map(([isActive]) => isActive);
    expect(activations).toEqual(expected);
  });
});
