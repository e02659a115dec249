/** Taps on a system notification, or on the link in an alert's mail. */
import { Linking } from 'react-native';
import { z } from 'zod';

import type { SystemNotifications } from '../device/types';
import { destinationOf } from '../routes';
import { createSavedStore } from '../saved-state';

export interface Tap {
  /** The alert's, if it is known. */
  id?: string;
  link: string;
}

const REMEMBERED = 100;

/**
 * Android keeps the tap that started a task, and reports it again each time that it brings the app
 * back from Recents. A new tap can be told from it, since the mail's page ends each link differently.
 */
const useFollowed = createSavedStore(
  {
    name: 'followed-taps',
    personal: false,
    version: 1,
    schema: z.object({ keys: z.array(z.string()) }),
  },
  { keys: [] },
);

const keyOf = ({ id, link }: Tap): string => id ?? link;

/** Reports each tap once, with the one that started the app, until the returned function is called. */
export function onAlertTap(system: SystemNotifications, listener: (tap: Tap) => void): () => void {
  let listening = true;

  function follow(tap: Tap): void {
    if (!listening || !destinationOf(tap.link)) return;
    useFollowed.setState(({ keys }) => ({ keys: [keyOf(tap), ...keys].slice(0, REMEMBERED) }));
    listener(tap);
  }

  function followIfNew(tap: Tap): void {
    if (!useFollowed.getState().keys.includes(keyOf(tap))) follow(tap);
  }

  const stopTaps = system.onTap(followIfNew);
  const links = Linking.addEventListener('url', ({ url }) => follow({ link: url }));
  void Linking.getInitialURL().then((link) => followIfNew({ link: link ?? '' }));
  return () => {
    listening = false;
    stopTaps();
    links.remove();
  };
}
