import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from '~/services';

// Android file providers report a CSV file under any of these types.
const CSV_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

function getCopyDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'csv-files');
  directory.create({ idempotent: true });
  return directory;
}

export const systemFileExchange: FileExchange = {
  async pickCsv() {
    const { assets } = await getDocumentAsync({ type: CSV_MIME_TYPES });
    const asset = assets?.[0];
    if (asset === undefined) return null;
    // The picker has copied the user's file to the cache.
    const copy = new File(asset.uri);
    await copy.move(getCopyDirectory());
    return { name: asset.name, content: copy };
  },

  async shareCsv(fileName, text) {
    const file = new File(getCopyDirectory(), fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  },

  async deleteCopies() {
    getCopyDirectory().delete();
  },
};
