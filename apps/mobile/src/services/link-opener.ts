export interface LinkOpener {
  /** Opens `url` outside the app. Rejects unless `isHttpUrl(url)`. */
  openUrl(url: string): Promise<void>;
}

export function isHttpUrl(url: string): boolean {
  return /^https?:\/\/[^\s/]\S*$/i.test(url);
}
