import type { AudioCache } from '~/services';

export class FakeAudioCache implements AudioCache {
  readonly urlsByKey = new Map<string, string>();
  shouldFailDownloads = false;

  async listKeys(): Promise<string[]> {
    return [...this.urlsByKey.keys()];
  }

  async getUri(key: string): Promise<string> {
    return `file:///audio/${key}`;
  }

  async download(key: string, url: string): Promise<void> {
    if (this.shouldFailDownloads) throw new Error(`Download of ${key} failed`);
    this.urlsByKey.set(key, url);
  }

  async remove(key: string): Promise<void> {
    this.urlsByKey.delete(key);
  }
}
