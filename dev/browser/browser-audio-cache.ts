import type { AudioCache } from '~/services';

const openCache = () => caches.open('brief-audio');

export const browserAudioCache: AudioCache = {
  async listKeys() {
    const requests = await (await openCache()).keys();
    return requests.map((request) => new URL(request.url).pathname.slice(1));
  },

  async getUri(key) {
    const response = await (await openCache()).match(`/${key}`);
    if (!response) throw new Error(`No audio is stored under key ${key}`);
    return URL.createObjectURL(await response.blob());
  },

  async download(key, url) {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`Download of ${key} returned status ${response.status}`);
    await (await openCache()).put(`/${key}`, response);
  },

  async remove(key) {
    await (await openCache()).delete(`/${key}`);
  },
};
