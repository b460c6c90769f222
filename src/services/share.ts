export interface TextFile {
  /** A file name with its extension and no directory. */
  name: string;
  mimeType: string;
  content: string;
}

export interface ShareService {
  /** Opens the system's share sheet. Resolves when it closes, whether or not the user shared. */
  shareFile(file: TextFile): Promise<void>;
  /** Deletes the copies that sharing left on the phone. */
  clearCache(): void;
}
