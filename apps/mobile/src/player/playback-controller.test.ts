import { FakeAudioCache } from '@portfolio-brief/dev/fakes/fake-audio-cache';
import { FakeAudioPlayer } from '@portfolio-brief/dev/fakes/fake-audio-player';

import { AudioDownloads } from './audio-downloads';
import { PlaybackController } from './playback-controller';

const CLOSE_TRACK = {
  briefId: 'close',
  audioKey: 'close_1',
  audioUrl: 'https://api.example.com/close.m4a',
  durationSeconds: 68,
  headline: 'Nvidia led',
  typeLabel: 'US close',
  dateLabel: 'Fri, Jan 8',
};
const WEEKEND_TRACK = { ...CLOSE_TRACK, briefId: 'weekend', audioKey: 'weekend_1' };

const flushPromises = () => jest.runAllTimersAsync();

function createController() {
  const player = new FakeAudioPlayer();
  const cache = new FakeAudioCache();
  const onError = jest.fn();
  const controller = new PlaybackController(player, new AudioDownloads(cache), onError);
  controller.subscribeToPlayer();
  return { controller, player, cache, onError };
}

async function createPlayingController() {
  const fixture = createController();
  fixture.controller.togglePlayback(CLOSE_TRACK);
  await flushPromises();
  return fixture;
}

describe('PlaybackController', () => {
  it('plays the downloaded file', async () => {
    const { player } = await createPlayingController();

    expect([player.track?.uri, player.status.state]).toEqual(['file:///audio/close_1', 'playing']);
  });

  it('plays the later of two tracks requested together', async () => {
    const { controller, player } = createController();

    controller.togglePlayback(CLOSE_TRACK);
    controller.togglePlayback(WEEKEND_TRACK);
    await flushPromises();

    expect(player.track?.uri).toBe('file:///audio/weekend_1');
  });

  it('stays paused after a pause during loading', async () => {
    const { controller, player } = createController();

    controller.togglePlayback(CLOSE_TRACK);
    controller.togglePlayback(CLOSE_TRACK);
    await flushPromises();

    expect(player.status.state).toBe('paused');
  });

  it('loads nothing after a stop during the download', async () => {
    const { controller, player } = createController();

    controller.togglePlayback(CLOSE_TRACK);
    controller.stop();
    await flushPromises();

    expect(player.track).toBeNull();
  });

  it('loads a track paused at the position of a seek', async () => {
    const { controller, player } = createController();

    controller.seekTo(CLOSE_TRACK, 20);
    await flushPromises();

    expect(player.status).toEqual({ state: 'paused', positionSeconds: 20 });
  });

  it.each([
    [24, 15, 39],
    [24, -15, 9],
    [5, -15, 0],
    [60, 15, 68],
  ])('skips from %d by %d to %d', async (positionSeconds, offsetSeconds, expected) => {
    const { controller, player } = await createPlayingController();
    player.reportStatus({ positionSeconds });

    controller.skipBy(CLOSE_TRACK, offsetSeconds);

    expect(player.status.positionSeconds).toBe(expected);
  });

  it('keeps the position when an interruption pauses playback', async () => {
    const { controller, player } = await createPlayingController();

    player.reportStatus({ state: 'paused', positionSeconds: 24 });

    expect(controller.store.getState()).toMatchObject({ isPlaying: false, positionSeconds: 24 });
  });

  it('rewinds and pauses at the end of the track', async () => {
    const { player } = await createPlayingController();

    player.reportStatus({ state: 'ended', positionSeconds: 68 });

    expect(player.status).toEqual({ state: 'paused', positionSeconds: 0 });
  });

  it('reports a failed download and becomes idle', async () => {
    const { controller, cache, onError } = createController();
    cache.shouldFailDownloads = true;

    controller.togglePlayback(CLOSE_TRACK);
    await flushPromises();

    expect(onError).toHaveBeenCalledTimes(1);
    expect(controller.store.getState().track).toBeNull();
  });

  it('removes a file that fails to play', async () => {
    const { player, cache } = await createPlayingController();

    player.reportStatus({ state: 'failed' });

    expect(await cache.listKeys()).toEqual([]);
  });
});
