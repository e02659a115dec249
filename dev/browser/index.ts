/** The browser entry: the shipped app, with stand-ins for what a browser lacks or shares between tabs. */
import './phone-frame.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { Root } from '@/app/root';
import { socketRealtime } from '@/lib/alerts/socket';
import { socketPushGateway } from '@/lib/alerts/socket-push';
import type { DeviceServices } from '@/lib/device/types';

import { downloads } from './downloads';
import { browserNotifications } from './notifications';
import { OutlineMap } from './outline-map';
import { tabPhotoFiles } from './photo-files';
import { tabStorage } from './storage';

const apiUrl = process.env.EXPO_PUBLIC_PREVIEW_API ?? location.origin;
const realtime = socketRealtime(apiUrl);

const device: DeviceServices = {
  apiUrl,
  // `?no-map` is an Android build without a Maps key.
  Map: new URLSearchParams(location.search).has('no-map') ? undefined : OutlineMap,
  secrets: tabStorage,
  storage: tabStorage,
  notifications: browserNotifications,
  photoFiles: tabPhotoFiles,
  sharedFiles: downloads,
  realtime,
  push: socketPushGateway(realtime),
  setColorScheme(scheme) {
    document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
  },
};

registerRootComponent(() => createElement(Root, { device }));
