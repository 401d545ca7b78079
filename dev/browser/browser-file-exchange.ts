import type { FileExchange } from '~/services';

export const browserFileExchange: FileExchange = {
  pickCsv() {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: '.csv,.tsv,.txt',
    });
    return new Promise((resolve) => {
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { name: file.name, content: file } : null);
      };
      input.oncancel = () => resolve(null);
      input.click();
    });
  },

  async shareCsv(fileName, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },

  // The preview stores no copy of a file.
  async deleteCopies() {},
};
