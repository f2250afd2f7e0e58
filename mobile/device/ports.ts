import type { Attachment, Clock, LocationIssue, Problem } from '@detention/core';
import type { Billing } from './billing/port';
import type { Geofence, Notifier, Permissions } from './alerts/ports';

export type SqlValue = string | number | Uint8Array | null;

/** One SQLite connection. Callers serialize their own transactions. */
export interface SqlConnection {
  exec(sql: string): Promise<void>;
  run(sql: string, params: SqlValue[]): Promise<void>;
  /** As `run`, and says how many rows it wrote. */
  write(sql: string, params: SqlValue[]): Promise<number>;
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

export interface Tokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

export interface TokenVault {
  /** Rejects when the keychain can't be read just now, which is not the same as holding nothing. */
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  /** Removes the tokens. */
  clear(): Promise<void>;
  readDeviceId(): Promise<string | null>;
  writeDeviceId(id: string): Promise<void>;
}

export interface Fix {
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  locationIssue: LocationIssue | null;
}

/** A file that a picker left in a cache. Photos are already upright JPEGs. */
export interface PickedFile {
  uri: string;
  mime: Attachment['mime'];
  sizeBytes: number;
}

/** A file that can't be read gives its problem, so that the others of its pick are still kept. */
export type Picked = PickedFile | Problem;

export type PhotoSource = 'camera' | 'gallery';

/** Each gives nothing when the driver backs out, and rejects with a message fit to show. */
export interface Pickers {
  pickPhotos(source: PhotoSource, limit: number): Promise<Picked[]>;
  /** PDFs or pictures from the files app. */
  pickDocument(): Promise<Picked[]>;
  /** Photos that were taken while Android had killed the app. */
  recoverPhotos(): Promise<Picked[]>;
}

export type StoredFile = Pick<Attachment, 'id' | 'mime'>;

/** The app's own storage. A file is named by its attachment, so no path is ever stored. */
export interface FileStore {
  keep(file: StoredFile, picked: PickedFile): Promise<void>;
  /** Something that an image view can show, or null when the file is not on this phone. */
  uri(file: StoredFile): Promise<string | null>;
  /** Null when the file is not on this phone. */
  bytes(file: StoredFile): Promise<Uint8Array | null>;
  /** Of every file here, whichever account it belongs to. */
  ids(): Promise<string[]>;
  /** A photo downsized for a printed page, from this phone or else from `remoteUrl`. Null if neither has it. */
  printableDataUri(file: StoredFile, remoteUrl: string): Promise<string | null>;
  remove(file: StoredFile): Promise<void>;
  /** Also those that no record names, as when the app died between a photo and its row. */
  removeAll(): Promise<void>;
  /** Removes what pickers, downloads and shared documents left behind. */
  clearCache(): Promise<void>;
}

export type OutputAction = 'export' | 'share';

export interface PdfSource {
  fileName: string;
  /** The phone prints this itself, with no network. */
  html(): Promise<string>;
  /** A browser can't print to a file, so it asks the server. Without this it opens the print dialog. */
  fromServer?(): Promise<ArrayBuffer>;
}

export interface Documents {
  outputPdf(action: OutputAction, source: PdfSource): Promise<void>;
  outputCsv(action: OutputAction, fileName: string, text: string): Promise<void>;
}

type Unsubscribe = () => void;

/** Everything that the stores need from the phone, so that tests can hand them another. */
export interface Device {
  serverUrl: string;
  clock: Clock;
  wait(ms: number): Promise<void>;
  timeZone(): string;
  newId(): string;
  newLinkToken(): string;
  /** Rejects with a message fit to show, as when a second browser tab holds the database. */
  openDatabase(): Promise<SqlConnection>;
  vault: TokenVault;
  /** Asks for permission if it never has. Always resolves, within 15 seconds of being allowed to look. */
  locate(): Promise<Fix>;
  /** A hint that a request may now get through. */
  onConnection(listener: () => void): Unsubscribe;
  onForeground(listener: () => void): Unsubscribe;
  haptic(kind: 'stamp' | 'warning'): void;
  reportError(error: unknown): void;
  pickers: Pickers;
  files: FileStore;
  documents: Documents;
  notifier: Notifier;
  geofence: Geofence;
  permissions: Permissions;
  billing: Billing;
}
