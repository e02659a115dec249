import { beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { AndroidImportance } from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { Root } from '@/app/root';
import { phoneNotifications } from '@/lib/device/phone-notifications';
import { phonePhotoFiles } from '@/lib/device/phone-photo-files';
import { phoneSecrets } from '@/lib/device/phone-secrets';
import { openInMaps } from '@/lib/requests/map-link';

import { API_URL, serve } from './support/network';
import { notificationCentre } from './support/notification-centre';
import { keepSignedIn, launch, moveApp, quit, settle } from './support/phone';
import { alertAbout, newRequest, newSession, startOf } from './support/replies';
import { localRealtime, scriptedPush } from './support/scripted-alerts';

const device = {
  apiUrl: API_URL,
  secrets: phoneSecrets,
  storage: AsyncStorage,
  notifications: phoneNotifications,
  photoFiles: phonePhotoFiles,
  realtime: localRealtime(),
  push: scriptedPush(),
  setColorScheme: () => undefined,
};
const request = newRequest();
let alert;
let callsTo;

const idsSentTo = (route) => callsTo(route).flatMap(({ body }) => JSON.parse(body).ids ?? []);

async function deliverAlert(appState) {
  await moveApp(appState);
  await act(async () => device.push.deliver([alert]));
  await settle();
}

beforeEach(async () => {
  const session = newSession('installer');
  alert = alertAbout(request);
  callsTo = serve({
    ...startOf(session),
    'POST /notifications/delivered': null,
    'POST /notifications/read': null,
    [`GET /requests/${request.id}`]: request,
  });
  await keepSignedIn(session);
  await launch(Root, { device });
  await settle();
});

test('a ready connection registers the device, and after the first also reloads the open list', async () => {
  for (const count of [1, 2]) {
    await act(async () => device.realtime.emit({ type: 'ready' }));
    await settle();
    expect(device.push.register).toHaveBeenCalledTimes(count);
    expect(callsTo('GET /requests/open')).toHaveLength(count);
  }
});

test('with no socket the bell loads by itself, and a late connection reloads the list', async () => {
  expect(callsTo('GET /notifications')).toHaveLength(0);
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(callsTo('GET /notifications')).toHaveLength(1);
  await act(async () => device.realtime.emit({ type: 'ready' }));
  await settle();
  expect(callsTo('GET /requests/open')).toHaveLength(2);
});

test('in front, an alert is a banner and no notification', async () => {
  await deliverAlert('active');
  expect(screen.getByText(request.title)).toBeOnTheScreen();
  expect(notificationCentre.tray).toEqual([]);
  expect(idsSentTo('POST /notifications/delivered')).toEqual([alert.id]);
});

test('in the background, an alert is one notification, however often it comes', async () => {
  await deliverAlert('background');
  expect(idsSentTo('POST /notifications/delivered')).toEqual([alert.id]);
  await deliverAlert('background');
  expect(notificationCentre.tray).toMatchObject([
    {
      content: {
        title: 'New request near you',
        body: 'Burst pipe\nSanitary · Cluj-Napoca · 2.4 km',
      },
    },
  ]);
});

test('a notification says that a request is urgent, and one that is no longer news gets none', async () => {
  const stale = { ...alertAbout(request), isNews: false };
  await moveApp('background');
  await act(async () => device.push.deliver([{ ...alert, urgent: true }, stale]));
  await settle();
  expect(notificationCentre.tray).toMatchObject([
    { content: { title: 'Urgent · New request near you' } },
  ]);
  expect(idsSentTo('POST /notifications/delivered')).toEqual([alert.id, stale.id]);
});

const REFUSALS = Object.entries({
  'the permission refused': { status: 'denied' },
  ...(Platform.OS === 'android' && {
    'the channel turned off': { channel: { importance: AndroidImportance.NONE } },
  }),
});

test.each(REFUSALS)('with %s, an alert is left for e-mail', async (_name, settings) => {
  Object.assign(notificationCentre, settings);
  await deliverAlert('background');
  expect(notificationCentre.tray).toEqual([]);
  expect(idsSentTo('POST /notifications/delivered')).toEqual([]);
});

test('tapping a notification opens its request and marks it read', async () => {
  await deliverAlert('background');
  await moveApp('active');
  await act(async () => notificationCentre.tap(notificationCentre.tray[0]));
  expect(await screen.findByText(request.description)).toBeOnTheScreen();
  expect(idsSentTo('POST /notifications/read')).toEqual([alert.id]);
});

test('a tap that starts the app opens the request, at that start only', async () => {
  await deliverAlert('background');
  await quit();
  notificationCentre.tap(notificationCentre.tray[0]);
  await launch(Root, { device });
  expect(await screen.findByText(request.description)).toBeOnTheScreen();

  await quit();
  await launch(Root, { device });
  await settle();
  expect(idsSentTo('POST /notifications/read')).toEqual([alert.id]);
  expect(screen.queryByText(request.description)).toBeNull();
});

test("a mail's link is followed in each new Activity, but not when Recents hands it over again", async () => {
  const opened = [];
  for (const visit of ['first', 'first', 'second', 'first']) {
    await quit();
    Linking.getInitialURL.mockResolvedValueOnce(`racord://requests/${request.id}?visit=${visit}`);
    await launch(Root, { device });
    await settle();
    opened.push(screen.queryByText(request.description) !== null);
  }
  expect(opened).toEqual([true, false, true, false]);
});

test("a pin goes to the platform's own kind of map link", () => {
  Linking.openURL.mockResolvedValueOnce(true);
  openInMaps({ lat: 46.77, lng: 23.6 }, 'Morii 3 & 5');
  const links = {
    ios: 'https://maps.apple.com/?ll=46.77,23.6&q=Morii%203%20%26%205',
    android: 'geo:46.77,23.6?q=46.77,23.6',
  };
  expect(Linking.openURL).toHaveBeenCalledWith(links[Platform.OS]);
});
