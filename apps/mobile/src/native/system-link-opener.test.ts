import { openURL } from 'expo-linking';

import { systemLinkOpener } from './system-link-opener';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

describe('systemLinkOpener', () => {
  it.each(['https://news.example.com/a?b=1', 'HTTP://example.com'])('opens %s', async (url) => {
    await systemLinkOpener.openUrl(url);

    expect(openURL).toHaveBeenCalledWith(url);
  });

  it.each(['javascript:void(0)', 'tel:5550100', 'portfoliobrief://auth', 'https://', ''])(
    'refuses "%s"',
    async (url) => {
      await expect(systemLinkOpener.openUrl(url)).rejects.toThrow('http or https');
      expect(openURL).not.toHaveBeenCalled();
    },
  );
});
