/** Shows each alert once, and tells the server, which mails the ones that nobody saw. */
import { alertPath } from '@racord/domain/alerts';
import type { Alert } from '@racord/domain/schemas/alerts';
import { formatsFor } from '@racord/domain/wording/format';
import { focusManager } from '@tanstack/react-query';
import { z } from 'zod';

import { reportShown } from '../api/alerts';
import { addToBanner } from '../banner';
import { serverNow } from '../clock';
import type { SystemNotifications } from '../device/types';
import { currentLanguage, i18n } from '../i18n';
import { createSavedStore } from '../saved-state';
import { describeAlert } from './describe';

const REMEMBERED = 300;

/** Saved, because an alert whose report was lost comes again after a restart. */
const useShown = createSavedStore(
  {
    name: 'shown-alerts',
    personal: true,
    version: 1,
    schema: z.object({ ids: z.array(z.string()) }),
  },
  { ids: [] },
);

function notifySystem(system: SystemNotifications, alert: Alert): Promise<void> {
  const format = formatsFor(currentLanguage());
  const { headline, isUrgent } = describeAlert(i18n.t, alert, serverNow());
  return system.show({
    id: alert.id,
    title: isUrgent ? `${i18n.t('urgent')} · ${headline}` : headline,
    body: `${format.requestTitle(alert)}\n${format.alertFacts(alert)}`,
    link: alertPath(alert),
  });
}

export async function presentAlerts(system: SystemNotifications, alerts: Alert[]): Promise<void> {
  const canShow = focusManager.isFocused() || (await system.permission()) === 'granted';
  if (!canShow) return;

  const { ids } = useShown.getState();
  const fresh = alerts.filter(({ id, isNews }) => isNews && !ids.includes(id));
  if (fresh.length > 0) {
    useShown.setState({ ids: [...fresh.map(({ id }) => id), ...ids].slice(0, REMEMBERED) });
    if (focusManager.isFocused()) addToBanner(fresh);
    else await Promise.all(fresh.map((alert) => notifySystem(system, alert)));
  }
  await reportShown(alerts.map(({ id }) => id));
}
