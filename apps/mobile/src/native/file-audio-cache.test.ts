import { fileAudioCache } from './file-audio-cache';

const mockModificationTimes = new Map<string, number>();
const mockDownload = jest.fn();

jest.mock('expo-file-system', () => {
  class File {
    name: string;
    static downloadFileAsync = (url: string, file: File) => mockDownload(url, file);

    constructor(_directory: unknown, name: string) {
      this.name = name;
    }
    get exists() {
      return mockModificationTimes.has(this.name);
    }
    get lastModified() {
      return mockModificationTimes.get(this.name);
    }
    delete() {
      mockModificationTimes.delete(this.name);
    }
    async move(destination: File) {
      this.delete();
      this.name = destination.name;
      mockModificationTimes.set(this.name, 0);
    }
  }
  class Directory {
    create() {}
    list() {
      return [...mockModificationTimes.keys()].map((name) => new File(this, name));
    }
  }
  return { Directory, File, Paths: {} };
});

beforeEach(() => mockModificationTimes.clear());

describe('fileAudioCache', () => {
  it('stores a completed download under its key', async () => {
    mockDownload.mockImplementation(async (_url, file) => {
      mockModificationTimes.set(file.name, 0);
      return file;
    });

    await fileAudioCache.download('brief_1', 'https://api.example.com/brief.m4a');

    expect([...mockModificationTimes.keys()]).toEqual(['brief_1.m4a']);
  });

  it('leaves no file after an interrupted download', async () => {
    mockDownload.mockImplementation(async (_url, file) => {
      mockModificationTimes.set(file.name, 0);
      throw new Error('Connection reset');
    });

    const download = fileAudioCache.download('brief_1', 'https://api.example.com/brief.m4a');

    await expect(download).rejects.toThrow('Connection reset');
    expect([...mockModificationTimes.keys()]).toEqual([]);
  });

  it('lists complete files, oldest first', async () => {
    mockModificationTimes.set('newer.m4a', 2).set('older.m4a', 1).set('other.partial', 0);

    expect(await fileAudioCache.listKeys()).toEqual(['older', 'newer']);
  });
});
