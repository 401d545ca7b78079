import type { FileExchange, PickedFile } from '~/services';

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    async readBase64() {
      const bytes = new Uint8Array(await file.arrayBuffer());
      return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    },
  };
}

export const browserFileExchange: FileExchange = {
  pickCsv() {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: '.csv,.tsv,.txt',
    });
    return new Promise((resolve) => {
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? toPickedFile(file) : null);
      };
      input.oncancel = () => resolve(null);
      input.click();
    });
  },

  async shareCsv(fileName, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
};
