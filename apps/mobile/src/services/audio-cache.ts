/** Stores downloaded audio files by key. A key is a valid file name. */
export interface AudioCache {
  /** Returns the keys in download order, oldest first. */
  listKeys(): Promise<string[]>;
  /** Returns the URI at which `AudioPlayer` reads the file stored under `key`. */
  getUri(key: string): Promise<string>;
  /** Stores the complete file or, when it rejects, nothing. */
  download(key: string, url: string): Promise<void>;
  remove(key: string): Promise<void>;
}
