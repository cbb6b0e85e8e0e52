import type {Pronunciation} from '../text/types';

export type SqlValue = string | number | null;

/** One SQL statement with positional parameters. */
export interface SqlStatement {
  sql: string;
  params?: SqlValue[];
}

/** Calls run one at a time, in the order in which they were made. */
export interface SqlDatabase {
  queryRows<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** Applies all of `statements` or none of them. */
  executeTransaction(statements: SqlStatement[]): Promise<void>;
  close(): void;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/**
 * The app's data directory: flat, private and excluded from backup. A
 * `fileName` is relative to it. An `assetName` names a file in the app package.
 */
export interface FileStore {
  /** Creates the directory if it is missing. Called before any other method. */
  createDirectory(): Promise<void>;
  listFiles(): Promise<string[]>;
  getByteCount(fileName: string): Promise<number>;
  /** Returns a URI that `Image` and `TextRecognizer` can load. */
  getUri(fileName: string): string;
  writeBase64(fileName: string, base64: string): Promise<void>;
  /** Moves a temporary file in. The source is removed even if the move fails. */
  importFile(sourceUri: string, fileName: string): Promise<void>;
  /** Atomic. `newFileName` must not exist. */
  renameFile(fileName: string, newFileName: string): Promise<void>;
  /** Succeeds if the file is already missing. */
  deleteFile(fileName: string): Promise<void>;
  readAssetText(assetName: string): Promise<string>;
  /** `fileName` must not exist. */
  copyAsset(assetName: string, fileName: string): Promise<void>;
}

export type ImageContent =
  | {type: 'imageData'; base64: string; extension: string}
  | {type: 'imageFile'; uri: string};

/** What the clipboard or another app supplied, not yet validated. */
export type IncomingContent =
  | ImageContent
  | {type: 'text'; text: string}
  | {type: 'empty'}
  | {type: 'unreadable'};

export interface ClipboardService {
  /** Always settles. */
  readContent(): Promise<IncomingContent>;
  writeText(text: string): void;
}

export type PickerSource = 'camera' | 'photo';

export type PickerResult =
  ImageContent | {type: 'cancelled'} | {type: 'denied'} | {type: 'noCamera'};

export interface ImagePicker {
  /** Opens the picker and the cropper. Rejects if the image cannot be read. */
  pickImage(source: PickerSource): Promise<PickerResult>;
  /** Deletes crops and camera originals left by an interrupted pick. */
  deleteTemporaryFiles(): Promise<void>;
}

export interface ImageSize {
  width: number;
  height: number;
}

/** Axis-aligned, in pixels of the upright image, origin at the top left. */
export interface Box {
  x: number;
  y: number;
  w: number;
  h: number;
}

export interface OcrLine {
  text: string;
  box: Box;
  /** From 0 to 1. */
  confidence: number;
  /** Clockwise tilt in radians, from -π/4 to π/4, if the recogniser knows it. */
  angle?: number;
}

export interface TextRecognizer {
  recognise(imageUri: string): Promise<OcrLine[]>;
}

export interface SpeechService {
  /** True if a voice for `pronunciation` is installed and works offline. */
  hasVoice(pronunciation: Pronunciation): Promise<boolean>;
  speakText(text: string, pronunciation: Pronunciation): Promise<void>;
}

export interface ShareService {
  /** Opens the system share sheet. */
  shareText(text: string): Promise<void>;
  /**
   * Calls `listener` once for each item that another app sends, including the
   * one that launched the app, and awaits it before discarding the item.
   * Returns the function that unsubscribes.
   */
  subscribe(listener: (content: IncomingContent) => Promise<void>): () => void;
}

export interface SystemService {
  openSettings(): Promise<void>;
  /** Styles the navigation bar, keyboard and pickers. Null follows the phone. */
  setColorScheme(colorScheme: 'light' | 'dark' | null): void;
}

/** Everything that the app needs from the device. */
export interface Services {
  /** Opens `fileName` in the data directory, creating it if it is missing. */
  openDatabase(fileName: string): Promise<SqlDatabase>;
  /** Returns the upright size in pixels. Rejects if the image cannot be decoded. */
  getImageSize(imageUri: string): Promise<ImageSize>;
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  clipboard: ClipboardService;
  imagePicker: ImagePicker;
  textRecognizer: TextRecognizer;
  speech: SpeechService;
  share: ShareService;
  system: SystemService;
}
