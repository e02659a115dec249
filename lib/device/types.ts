/** What the app needs from the device that it runs on. The entry point hands these in. */
import type { ComponentType } from 'react';
import type { ColorSchemeName } from 'react-native';

import type { MapProps } from './map';
import type { PushGateway, Realtime } from './realtime';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** `blocked` can be undone only in the phone's settings. */
export type Permission = 'granted' | 'askable' | 'blocked';

export interface SystemNotifications {
  permission: () => Promise<Permission>;
  askPermission: () => Promise<void>;
  show: (notification: { id: string; title: string; body: string; link: string }) => Promise<void>;
  /** Also reports the tap that started the app. */
  onTap: (listener: (tap: { id: string; link: string }) => void) => () => void;
  dismissAll: () => Promise<void>;
}

/** Draft photos, kept where the system will not clear them. */
export interface PhotoFiles {
  keep: (name: string, sourceUri: string) => Promise<void>;
  uriOf: (name: string) => Promise<string>;
  /** Any local photo, in the form that an upload takes. */
  read: (uri: string) => Promise<Blob>;
  remove: (name: string) => Promise<void>;
  /** Spares the photos with these names. */
  removeAll: (spared?: string[]) => Promise<void>;
}

/** Files that the person keeps or sends on, through the system's share sheet. */
export interface SharedFiles {
  shareJson: (name: string, json: string) => Promise<void>;
  /** Removes the app's own copies. */
  removeAll: () => Promise<void>;
}

export interface DeviceServices {
  apiUrl: string;
  /** Absent in a build that cannot show maps. */
  Map: ComponentType<MapProps> | undefined;
  secrets: KeyValueStorage;
  storage: KeyValueStorage;
  notifications: SystemNotifications;
  photoFiles: PhotoFiles;
  sharedFiles: SharedFiles;
  realtime: Realtime;
  push: PushGateway;
  /** Makes the keyboard and the system's dialogs light or dark. */
  setColorScheme: (scheme: ColorSchemeName) => void;
}
