import { Directory, File, Paths } from 'expo-file-system';

import type { AudioCache } from '~/services';

const AUDIO_EXTENSION = '.m4a';
const DOWNLOAD_TIMEOUT_MS = 60_000;

function getAudioDirectory(): Directory {
  // The system can delete the cache directory at any time.
  const directory = new Directory(Paths.cache, 'brief-audio');
  directory.create({ idempotent: true });
  return directory;
}

function getAudioFile(key: string): File {
  return new File(getAudioDirectory(), key + AUDIO_EXTENSION);
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

export const fileAudioCache: AudioCache = {
  async listKeys() {
    return getAudioDirectory()
      .list()
      .filter((entry) => entry instanceof File)
      .filter((file) => file.name.endsWith(AUDIO_EXTENSION))
      .sort((left, right) => (left.lastModified ?? 0) - (right.lastModified ?? 0))
      .map((file) => file.name.slice(0, -AUDIO_EXTENSION.length));
  },

  async getUri(key) {
    return getAudioFile(key).uri;
  },

  async download(key, url) {
    // Android streams into the destination, so an interrupted download leaves a partial file.
    const partialPath = [getAudioDirectory(), `${key}.partial`];
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
    try {
      const file = await File.downloadFileAsync(url, new File(...partialPath), {
        idempotent: true,
        signal: controller.signal,
      });
      await file.move(getAudioFile(key), { overwrite: true });
    } finally {
      clearTimeout(timer);
      deleteIfPresent(new File(...partialPath));
    }
  },

  async remove(key) {
    deleteIfPresent(getAudioFile(key));
  },
};
