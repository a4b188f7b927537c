import type { Coordinates } from '@naqous/domain';

export type Unsubscribe = () => void;

export interface Clock {
  getNow(): Date;
}

export interface DeviceLocale {
  /** BCP 47 language codes, most preferred first. */
  getLanguageCodes(): string[];
  /** IANA zone name, such as `Asia/Beirut`. */
  getTimeZone(): string;
  uses24HourClock(): boolean;
}

export interface ConnectivityService {
  /** Calls `listener` with the current state and after each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** Calls `listener` each time the app returns to the foreground. */
  subscribeToForeground(listener: () => void): Unsubscribe;
}

export type LocationResult =
  | { status: 'located'; position: Coordinates }
  /** `blocked`: the system no longer prompts; only its settings can grant access. */
  | { status: 'denied' | 'blocked' | 'timeout' | 'unavailable' };

export interface LocationService {
  /** Shows the system dialog if necessary, then reads the position. Never rejects. */
  requestPosition(): Promise<LocationResult>;
  /** Reads the position without showing a dialog. Never rejects. */
  getPosition(): Promise<LocationResult>;
}

/** Every method rejects when the store is unreadable or full. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface Keychain {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface LinkService {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  base64: string;
}

/** Both methods resolve when the user dismisses the share sheet. */
export interface ShareService {
  shareText(text: string): Promise<void>;
  shareFile(file: OutgoingFile): Promise<void>;
}

export interface PickedFile {
  name: string;
  /** Null when the file's provider does not report a size. */
  sizeBytes: number | null;
  readBase64(): Promise<string>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickSpreadsheet(): Promise<PickedFile | null>;
}
