import { openURL } from 'expo-linking';

import { isHttpUrl, type LinkOpener } from '~/services';

export const systemLinkOpener: LinkOpener = {
  async openUrl(url) {
    if (!isHttpUrl(url)) throw new Error('url must use the http or https scheme');
    await openURL(url);
  },
};
