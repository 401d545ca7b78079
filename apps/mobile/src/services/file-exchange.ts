export interface PickedFile {
  name: string;
  content: Blob;
}

/** The system's file picker and share sheet. */
export interface FileExchange {
  /** Resolves to null when the user cancels. */
  pickCsv(): Promise<PickedFile | null>;
  shareCsv(fileName: string, text: string): Promise<void>;
  /** Deletes the app's own copies of picked and shared files. */
  deleteCopies(): Promise<void>;
}
