import { isAllowed, REQUEST_STATUSES, TRANSITIONS } from '@racord/domain/transitions';
import { expect, test } from 'vitest';

import { requestBody, times } from '../support/api';
import { hoursFromNow } from '../support/places';
import { serverForTests } from '../support/server';

const server = await serverForTests();

/** The spec's rules, written apart from the table that they check. */
const ALLOWED = {
  'open edit client': 'open',
  'open apply installer': 'open',
  'open withdraw installer': 'open',
  'open accept client': 'assigned',
  'open cancel client': 'cancelled',
  'open cancel system': 'cancelled',
  'open expire system': 'expired',
  'assigned complete client': 'completed',
  'assigned cancel client': 'cancelled',
  'assigned cancel system': 'cancelled',
  'completed review client': 'completed',
};

const STEPS_TO = {
  open: [],
  assigned: ['accept'],
  completed: ['accept', 'complete'],
  cancelled: ['cancel'],
  expired: [],
};

test.each(REQUEST_STATUSES)(
  'every action by every actor on a request that is %s',
  async (status) => {
    const [applicant, newcomer] = await times(2, () => server.installer());
    for (const action of Object.keys(TRANSITIONS)) {
      for (const actor of ['client', 'installer', 'system']) {
        const cell = `${status} ${action} ${actor}`;
        expect(isAllowed(action, actor, status), cell).toBe(cell in ALLOWED);
        if (actor === 'system' || action === 'expire') continue;

        server.setTime(undefined);
        const client = await server.client();
        const request = await client.postRequest();
        const application = await applicant.apply(request);
        const path = `/requests/${request.id}`;
        const calls = {
          edit: ['PUT', path, requestBody({ windowEnd: hoursFromNow(48) })],
          apply: ['POST', `${path}/applications`, { message: 'Vin' }],
          withdraw: ['POST', `/applications/${application.id}/withdraw`],
          accept: ['POST', `${path}/accept`, { applicationId: application.id }],
          complete: ['POST', `${path}/complete`],
          cancel: ['POST', `${path}/cancel`],
          review: ['POST', `${path}/review`, { stars: 5 }],
        };
        for (const step of STEPS_TO[status]) await client.call(...calls[step]);
        if (status === 'expired') server.setTime(request.windowEnd);

        const user = actor === 'client' ? client : action === 'apply' ? newcomer : applicant;
        const reply = await user.call(...calls[action]);
        const hasRole = Object.keys(ALLOWED).some((allowed) =>
          allowed.endsWith(`${action} ${actor}`),
        );
        expect(cell in ALLOWED ? [200, 201] : [hasRole ? 409 : 403], cell).toContain(reply.status);
        expect((await client.get(path)).status, cell).toBe(ALLOWED[cell] ?? status);
      }
    }
  },
);
