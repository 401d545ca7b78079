import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { systemFileExchange } from './system-file-exchange';

const mockWrite = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(...segments: string[]) {
    return { uri: segments.join('/'), create: jest.fn(), write: mockWrite };
  },
}));

describe('systemFileExchange', () => {
  it('returns the picked file under its original name', async () => {
    const asset = { name: 'positions.csv', uri: 'file:///cache/1.csv', lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

    expect(await systemFileExchange.pickCsv()).toMatchObject({
      name: 'positions.csv',
      content: { uri: 'file:///cache/1.csv' },
    });
  });

  it('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await systemFileExchange.pickCsv()).toBeNull();
  });

  it('shares the text as a CSV file', async () => {
    await systemFileExchange.shareCsv('holdings.csv', 'symbol\nAAPL');

    expect(mockWrite).toHaveBeenCalledWith('symbol\nAAPL');
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/holdings.csv', {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  });
});
