/** A PDF under the data root. `password` is needed only if the file asks for one to open. */
export interface PdfSource {
  path: string;
  password?: string;
}

/** A file that a job wrote under `tmp/`. The caller moves it, or leaves it to be swept. */
export interface OutputFile {
  path: string;
  sizeBytes: number;
}

export interface PdfOutput extends OutputFile {
  pageCount: number;
}

export interface Size {
  width: number;
  height: number;
}

export type ImageOutput = OutputFile & Size;
