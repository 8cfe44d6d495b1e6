import type { ComponentType } from 'react';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The app's private document directory. Every path is relative to it. */
export interface FileStore {
  /** Rejects if the file is missing. */
  readText(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  /**
   * Creates or replaces the file, and creates its parent directories. Not atomic: a failure can
   * leave a partial file. Rejects with `DiskFullError` if the content does not fit.
   */
  write(path: string, content: string | Uint8Array): Promise<void>;
  /** Renames a file, and creates the parent directories. Rejects if `destinationPath` exists. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file, or a directory with its content. A missing path is not an error. */
  remove(path: string): Promise<void>;
  /** Returns the names of the files and directories in `directory`; none if it is missing. */
  list(directory: string): Promise<string[]>;
  exists(path: string): Promise<boolean>;
  /** Returns a URI for displaying the file. It is valid for this launch only; never store it. */
  getUri(path: string): string;
}

/** A directory outside the app. On Android it is a `content://` tree, whose paths cannot be joined. */
export interface ExternalDirectory {
  kind: 'directory';
  name: string;
  list(): Promise<(ExternalDirectory | ExternalFile)[]>;
  createDirectory(name: string): Promise<ExternalDirectory>;
  /** Rejects with `DiskFullError` if the content was not written completely. */
  writeFile(name: string, mimeType: string, content: string | Uint8Array): Promise<void>;
}

export interface ExternalFile {
  kind: 'file';
  name: string;
  getSizeBytes(): number;
  readText(): Promise<string>;
  readBytes(): Promise<Uint8Array>;
}

export interface DirectoryPicker {
  /** Resolves with `undefined` if the user cancels. */
  pickDirectory(): Promise<ExternalDirectory | undefined>;
}

export type PhotoPickResult =
  { status: 'picked'; uris: string[] } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  /** Requests the camera permission on first use. */
  takePhoto(): Promise<PhotoPickResult>;
  /** Requires `selectionLimit` ≥ 1. */
  pickFromGallery(selectionLimit: number): Promise<PhotoPickResult>;
  /** Returns the result of a picker during which Android killed the app. */
  getPendingUris(): Promise<string[]>;
  /** Deletes the picker's temporary copy, which still has its location metadata. */
  discardPickedFile(uri: string): Promise<void>;
}

export interface EncodedJpeg {
  bytes: Uint8Array;
  width: number;
  height: number;
}

/** Re-encodes images as upright JPEG without metadata. It downscales and never upscales. */
export interface JpegEncoder {
  encodeBytes(uri: string, maxLongEdgePx: number): Promise<EncodedJpeg>;
  /** Compresses more strongly than `encodeBytes`, for embedding in a document. */
  encodeBase64(uri: string, maxLongEdgePx: number): Promise<string>;
}

/** A page size and its margin on every side, in PostScript points (1/72 in). */
export interface PageLayout {
  widthPt: number;
  heightPt: number;
  marginPt: number;
}

/** Sharing also resolves when the user cancels, so no caller can claim that a file was sent. */
export interface DocumentExporter {
  /** Resolves with a temporary file's URI. Never settles if the renderer crashes. */
  printPdf(html: string, layout: PageLayout): Promise<string>;
  sharePdf(uri: string, fileName: string): Promise<void>;
  shareCsv(text: string, fileName: string): Promise<void>;
}

export interface DatePicker {
  /** Shows the system date picker while it is mounted. Dates are local `YYYY-MM-DD` strings. */
  View: ComponentType<DatePickerViewProps>;
  /** `inline`: a calendar that the caller puts in a sheet. `modal`: it presents itself. */
  presentation: 'inline' | 'modal';
}

export interface DatePickerViewProps {
  date: string;
  maximumDate: string;
  language: string;
  onSelect(date: string): void;
  onCancel(): void;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface Services {
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  directoryPicker: DirectoryPicker;
  photoPicker: PhotoPicker;
  jpegEncoder: JpegEncoder;
  documentExporter: DocumentExporter;
  datePicker: DatePicker;
  openSystemSettings(): Promise<void>;
}
