/** Everything that the app needs from the device. The entry point hands in an implementation. */
import type { ComponentType } from 'react';

import type { DisplayLocale } from '@/domain/formatter';
import type { Coordinates } from '@/domain/types';

export type PermissionState = 'granted' | 'undetermined' | 'denied';

export interface DevicePermission {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
}

/** A write of one key is atomic. A call with several keys is not. */
export interface KeyValueStorage {
  listKeys: () => Promise<readonly string[]>;
  /** One value per key, in the order of `keys`. */
  readValues: (keys: readonly string[]) => Promise<(string | null)[]>;
  writeValues: (entries: [key: string, value: string][]) => Promise<void>;
  removeValues: (keys: readonly string[]) => Promise<void>;
}

export interface SecureStore {
  readSecret: (key: string) => Promise<string | null>;
  writeSecret: (key: string, value: string) => Promise<void>;
  deleteSecret: (key: string) => Promise<void>;
}

export interface DeviceLocale extends DisplayLocale {
  currencyCode: string | null;
  timeZone: string;
}

export interface Network {
  fetch: (request: Request, init: { signal: AbortSignal }) => Promise<Response>;
  createSocket: (url: string) => WebSocket;
  /** Calls `listener` with the current state, then on each change. Returns the unsubscriber. */
  watchConnection: (listener: (isConnected: boolean) => void) => () => void;
}

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called repeatedly for as long as a code is in view. */
  onScan: (code: string) => void;
}

export interface Camera extends DevicePermission {
  ScannerView: ComponentType<ScannerViewProps>;
}

export interface Location extends DevicePermission {
  /** Resolves to null without permission or a fix. */
  readCoordinates: () => Promise<Coordinates | null>;
}

export type PhotoSource = 'camera' | 'library';

/** Photo files on the device, by photo id. */
export interface PhotoFiles {
  /** Returns the temporary URIs of downsized JPEGs, or none if the user cancels. */
  pickPhotos: (source: PhotoSource, maxCount: number) => Promise<string[]>;
  /** Moves a picked photo to where it survives a restart. */
  storePhoto: (photoId: string, temporaryUri: string) => Promise<void>;
  getPhotoUri: (photoId: string) => Promise<string>;
  /** Resolves to null if the file is gone. */
  readPhoto: (photoId: string) => Promise<Blob | null>;
  deletePhoto: (photoId: string) => Promise<void>;
  /** Removes the cached copies of photos that were viewed from the server. */
  clearCache: () => Promise<void>;
}

export interface DeviceServices {
  storage: KeyValueStorage;
  secureStore: SecureStore;
  locale: DeviceLocale;
  network: Network;
  camera: Camera;
  location: Location;
  photoFiles: PhotoFiles;
  sharePdf: (html: string, fileName: string) => Promise<void>;
  playHaptic: (outcome: 'success' | 'error') => void;
  openSystemSettings: () => Promise<void>;
}
