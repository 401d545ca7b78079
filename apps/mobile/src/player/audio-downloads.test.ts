import { FakeAudioCache } from '@portfolio-brief/dev/fakes/fake-audio-cache';

import { AudioDownloads, MAX_DOWNLOAD_COUNT } from './audio-downloads';

const AUDIO_URL = 'https://api.example.com/audio.m4a';

function createDownloads() {
  const cache = new FakeAudioCache();
  return { cache, downloads: new AudioDownloads(cache) };
}

describe('AudioDownloads', () => {
  it('shares one download between concurrent calls', async () => {
    const { cache, downloads } = createDownloads();
    const download = jest.spyOn(cache, 'download');

    await Promise.all([downloads.download('a', AUDIO_URL), downloads.download('a', AUDIO_URL)]);

    expect(download).toHaveBeenCalledTimes(1);
  });

  it('returns a stored file without downloading it', async () => {
    const { cache, downloads } = createDownloads();
    cache.urlsByKey.set('a', AUDIO_URL);
    cache.shouldFailDownloads = true;

    expect(await downloads.getLocalUri('a', AUDIO_URL)).toBe('file:///audio/a');
  });

  it('evicts the oldest download past the limit', async () => {
    const { cache, downloads } = createDownloads();

    for (let index = 0; index <= MAX_DOWNLOAD_COUNT; index += 1) {
      await downloads.download(`key-${index}`, AUDIO_URL);
    }

    const keys = await cache.listKeys();
    expect([keys.length, keys[0], keys.at(-1)]).toEqual([30, 'key-1', 'key-30']);
  });

  it('retries a key whose download failed', async () => {
    const { cache, downloads } = createDownloads();
    jest.spyOn(cache, 'download').mockRejectedValueOnce(new Error('Connection reset'));
    await expect(downloads.download('a', AUDIO_URL)).rejects.toThrow('Connection reset');

    await downloads.download('a', AUDIO_URL);

    expect(downloads.store.getState()).toEqual({ storedKeys: ['a'], pendingKeys: [] });
  });

  it('clears a file whose download was in progress', async () => {
    const { cache, downloads } = createDownloads();
    const download = downloads.download('a', AUDIO_URL);

    await Promise.all([downloads.clear(), download]);

    expect(await cache.listKeys()).toEqual([]);
  });
});
