import type { LinkOpener } from '~/services';

export class FakeLinkOpener implements LinkOpener {
  readonly openedUrls: string[] = [];

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }
}
