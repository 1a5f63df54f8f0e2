/** A file from outside the app, already copied under `tmp/` in the data root. */
export interface IncomingFile {
  path: string;
  /** The name that the user knows, with its extension. */
  name: string;
  sizeBytes: number;
}

export interface OutgoingFile {
  path: string;
  /** The name that the recipient sees, with its extension and no path separator. */
  name: string;
  mimeType: string;
}

export interface Pickers {
  /** Resolves to an empty list when cancelled. Omit `mimeTypes` to offer every file. */
  pickFiles(options: { mimeTypes?: string[]; isMultiple: boolean }): Promise<IncomingFile[]>;
  /** Opens the gallery. Resolves to an empty list when cancelled. */
  pickImages(options: { isMultiple: boolean }): Promise<IncomingFile[]>;
  /** Copies the file to a location that the user chooses. Resolves to false when cancelled. */
  saveFile(file: OutgoingFile): Promise<boolean>;
}

export interface ImageResizer {
  /** Reads only the header. Fails with an `AppError` of kind `imageUnreadable`. */
  getSize(path: string): Promise<{ width: number; height: number }>;
  /** Decodes with subsampling and writes an upright JPEG of at most `maxPixelCount` pixels. */
  writeJpeg(sourcePath: string, targetPath: string, maxPixelCount: number): Promise<void>;
}

export interface ShareSheet {
  sendFiles(files: OutgoingFile[]): Promise<void>;
  sendText(text: string): Promise<void>;
}

export interface ShareReceiver {
  /** Delivers files sent by other apps, those that launched the app included. */
  subscribe(onFiles: (files: IncomingFile[]) => void): () => void;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): void;
}
