import { createStore } from 'zustand';

import type { AudioCache } from '~/services';

export const MAX_DOWNLOAD_COUNT = 30;

interface DownloadState {
  /** In download order, oldest first. */
  storedKeys: readonly string[];
  pendingKeys: readonly string[];
}

/** Keeps the most recently downloaded audio files, and publishes which ones are stored. */
export class AudioDownloads {
  readonly store = createStore<DownloadState>(() => ({ storedKeys: [], pendingKeys: [] }));
  private readonly pendingDownloads = new Map<string, Promise<void>>();

  constructor(private readonly cache: AudioCache) {}

  async refresh(): Promise<void> {
    this.store.setState({ storedKeys: await this.cache.listKeys() });
  }

  /** Stores the file unless it is stored. Concurrent calls for one key share a download. */
  download(key: string, url: string): Promise<void> {
    let download = this.pendingDownloads.get(key);
    if (download === undefined) {
      download = this.storeFile(key, url).finally(() => {
        this.pendingDownloads.delete(key);
        this.publishPendingKeys();
      });
      this.pendingDownloads.set(key, download);
    }
    return download;
  }

  async getLocalUri(key: string, url: string): Promise<string> {
    await this.download(key, url);
    return this.cache.getUri(key);
  }

  async remove(keys: readonly string[]): Promise<void> {
    await Promise.all(keys.map((key) => this.cache.remove(key)));
    await this.refresh();
  }

  /** Removes every file, including those of the downloads in progress. */
  async clear(): Promise<void> {
    const interruptedKeys = [...this.pendingDownloads.keys()];
    const interruptedDownloads = Promise.allSettled(this.pendingDownloads.values());
    await this.remove(await this.cache.listKeys());
    await interruptedDownloads;
    await this.remove(interruptedKeys);
  }

  private async storeFile(key: string, url: string): Promise<void> {
    await this.refresh();
    if (this.store.getState().storedKeys.includes(key)) return;
    this.publishPendingKeys();
    await this.cache.download(key, url);
    await this.remove((await this.cache.listKeys()).slice(0, -MAX_DOWNLOAD_COUNT));
  }

  private publishPendingKeys(): void {
    this.store.setState({ pendingKeys: [...this.pendingDownloads.keys()] });
  }
}
