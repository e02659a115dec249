import { VERSION_HEADER } from '@racord/domain/connection';
import type { onRequestHookHandler } from 'fastify';

import { Refusal } from './errors';

const byVersion = new Intl.Collator('en', { numeric: true });

/** A call that names no version is not the app's, and is served. */
export function refuseOldApps(oldestServed: string): onRequestHookHandler {
  return (request, _reply, done) => {
    const version = request.headers[VERSION_HEADER.toLowerCase()];
    const isTooOld = version && byVersion.compare(String(version), oldestServed) < 0;
    done(isTooOld ? new Refusal('update_required') : undefined);
  };
}
