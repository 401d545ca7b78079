import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { systemFileExchange } from './system-file-exchange';

const mockWrite = jest.fn();
const mockDeleteDirectory = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;

    constructor(...segments: (string | Entry)[]) {
      this.uri = segments.join('/');
    }
    toString() {
      return this.uri;
    }
    create() {}
  }
  class File extends Entry {
    write = mockWrite;
    async move(directory: Entry) {
      this.uri = `${directory}/${this.uri.split('/').pop()}`;
    }
  }
  class Directory extends Entry {
    delete = () => mockDeleteDirectory(this.uri);
  }
  return { Directory, File, Paths: { cache: 'file:///cache' } };
});

describe('systemFileExchange', () => {
  it('returns the picked file under its original name', async () => {
    const asset = { name: 'positions.csv', uri: 'file:///cache/1.csv', lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

    expect(await systemFileExchange.pickCsv()).toMatchObject({
      name: 'positions.csv',
      content: { uri: 'file:///cache/csv-files/1.csv' },
    });
  });

  it('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await systemFileExchange.pickCsv()).toBeNull();
  });

  it('shares the text as a CSV file', async () => {
    await systemFileExchange.shareCsv('holdings.csv', 'symbol\nAAPL');

    expect(mockWrite).toHaveBeenCalledWith('symbol\nAAPL');
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/csv-files/holdings.csv', {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  });

  it('deletes the directory of picked and shared files', async () => {
    await systemFileExchange.deleteCopies();

    expect(mockDeleteDirectory).toHaveBeenCalledWith('file:///cache/csv-files');
  });
});
