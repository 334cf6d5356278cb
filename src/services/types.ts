import type { AxiosInstance } from 'axios';
import type { HostInstance } from 'react-native';

import type { Billing } from './billing';

export type Unsubscribe = () => void;

/** Callers pass fewer than 1,000 keys a call, which is SQLite's parameter limit on older Android versions. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Stores all of `entries` or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export type SecretName = 'sessionToken' | 'deviceId';

/** The keychain. On iOS its contents survive a reinstall. */
export interface SecretStorage {
  getSecret(name: SecretName): Promise<string | null>;
  setSecret(name: SecretName, value: string): Promise<void>;
  removeSecret(name: SecretName): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on each change; null means unknown. */
  subscribe(listener: (isConnected: boolean | null) => void): Unsubscribe;
}

export interface ExportFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readText(): Promise<string>;
}

export interface Files {
  /** Writes `file` to a temporary directory and returns its URL. */
  writeExportFile(file: ExportFile): Promise<string>;
  removeExportFiles(): Promise<void>;
  /** Resolves to null when the writer cancels the picker. */
  pickFile(): Promise<PickedFile | null>;
}

export interface Share {
  shareFiles(fileUrls: string[]): Promise<'shared' | 'cancelled'>;
  shareText(message: string): Promise<void>;
}

export interface DeviceInfo {
  appVersion: string;
}

export interface SoftwareKeyboard {
  isVisible(): boolean;
  subscribe(listener: () => void): Unsubscribe;
}

export interface ScreenReader {
  announceMessage(message: string): void;
  focusElement(element: HostInstance): void;
}

/** Addresses from build configuration. */
export interface Links {
  privacyPolicyUrl: string;
  termsOfUseUrl: string;
  storeListingUrl: string;
  manageSubscriptionUrl: string;
}

/** Everything that the phone provides. Each entry point hands its own implementations to `App`. */
export interface Services {
  keyValueStorage: KeyValueStorage;
  secretStorage: SecretStorage;
  connectivity: Connectivity;
  files: Files;
  share: Share;
  deviceInfo: DeviceInfo;
  keyboard: SoftwareKeyboard;
  screenReader: ScreenReader;
  billing: Billing;
  httpClient: AxiosInstance;
  links: Links;
}
