import type { FileExchange, PickedFile } from '~/services';

export class FakeFileExchange implements FileExchange {
  /** The file that the user picks next, or null when they cancel. */
  nextFile: { name: string; text: string } | null = null;
  readonly sharedFiles: { fileName: string; text: string }[] = [];

  async pickCsv(): Promise<PickedFile | null> {
    if (this.nextFile === null) return null;
    return { name: this.nextFile.name, content: new Blob([this.nextFile.text]) };
  }

  async shareCsv(fileName: string, text: string): Promise<void> {
    this.sharedFiles.push({ fileName, text });
  }

  async deleteCopies(): Promise<void> {
    this.sharedFiles.length = 0;
  }
}
