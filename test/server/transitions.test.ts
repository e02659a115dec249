import { expect, test } from 'vitest';

import { requestBody, times } from '../support/api';
import { BRASOV, hoursFromNow } from '../support/places';
import { serverForTests } from '../support/server';

const server = await serverForTests();

/** The spec's rules, written apart from the table that they check: state, party and action. */
const ALLOWED = {
  'open owner edit': 'open',
  'open owner accept': 'assigned',
  'open owner cancel': 'cancelled',
  'open candidate apply': 'open',
  'open candidate decline': 'open',
  'open decliner apply': 'open',
  'open decliner undo_decline': 'open',
  'open chosen revise': 'open',
  'open chosen withdraw': 'open',
  'open rival revise': 'open',
  'open rival withdraw': 'open',
  'assigned owner complete': 'completed',
  'assigned owner cancel': 'cancelled',
  'assigned chosen back_out': 'backedOut',
  'backedOut owner complete': 'completedWithoutThem',
  'backedOut owner cancel': 'cancelled',
  'completed owner review': 'completed',
  'completedWithoutThem owner review': 'completedWithoutThem',
};

/** These succeed and change nothing, so that a retry is harmless. */
const ALREADY_DONE = [
  'open candidate undo_decline',
  'open decliner decline',
  'backedOut chosen back_out',
];

const STATES = {
  open: { status: 'open', steps: [] },
  assigned: { status: 'assigned', steps: ['owner accept'] },
  backedOut: { status: 'assigned', steps: ['owner accept', 'chosen back_out'] },
  completed: { status: 'completed', steps: ['owner accept', 'owner complete'] },
  completedWithoutThem: {
    status: 'completed',
    steps: ['owner accept', 'chosen back_out', 'owner complete'],
  },
  cancelled: { status: 'cancelled', steps: ['owner accept', 'owner cancel'] },
  expired: { status: 'expired', steps: [] },
};

const PRIVATE = { lat: 46.771234, contactName: 'Bunica Maria', contactPhone: '+39 312 345 6789' };
const SECRETS = /Ascunsă|46\.771234|Bunica|3123456789|722123456/;

const callsOn = (requestId, applicationId) => {
  const path = `/requests/${requestId}`;
  return {
    edit: ['PUT', path, requestBody({ ...PRIVATE, windowEnd: hoursFromNow(48) })],
    accept: ['POST', `${path}/accept`, { applicationId }],
    complete: ['POST', `${path}/complete`],
    cancel: ['POST', `${path}/cancel`],
    review: ['POST', `${path}/review`, { stars: 5 }],
    apply: ['POST', `${path}/applications`, { message: 'Vin' }],
    decline: ['POST', `${path}/decline`],
    undo_decline: ['DELETE', `${path}/decline`],
    revise: ['PUT', `/applications/${applicationId}`, { message: 'Altă oră' }],
    withdraw: ['POST', `/applications/${applicationId}/withdraw`],
    back_out: ['POST', `${path}/back-out`],
  };
};
const ACTIONS = Object.keys(callsOn());

async function requestIn(state, people) {
  server.setTime(undefined);
  await server.query('DELETE FROM allowances');
  const request = await people.owner.postRequest(PRIVATE);
  const applications = {
    chosen: await people.chosen.apply(request),
    rival: await people.rival.apply(request),
  };
  const act = (party, action) =>
    people[party].call(
      ...callsOn(request.id, (applications[party] ?? applications.chosen).id)[action],
    );
  for (const step of ['decliner decline', ...STATES[state].steps])
    expect((await act(...step.split(' '))).status, step).toBeLessThan(300);
  if (state === 'expired') server.setTime(request.windowEnd);
  return { act, seenBy: (party) => people[party].call('GET', `/requests/${request.id}`) };
}

function refusalOf(party, action, state) {
  const isClient = party === 'owner' || party === 'otherClient';
  const isClientsAction = Object.keys(ALLOWED).some((cell) => cell.endsWith(`owner ${action}`));
  if (isClient !== isClientsAction) return 403;
  if (party === 'otherClient' || party === 'farAway') return 404;
  if (['revise', 'withdraw'].includes(action) && !['chosen', 'rival'].includes(party)) return 404;
  return action === 'back_out' && STATES[state].status === 'assigned' ? 403 : 409;
}

test.each(Object.keys(STATES))(
  'every action by every party on a request that is %s',
  async (state) => {
    const [owner, otherClient] = await times(2, () => server.client());
    const [chosen, rival, candidate, decliner] = await times(4, () => server.installer());
    const farAway = await server.installer(BRASOV);
    const people = { owner, otherClient, chosen, rival, candidate, decliner, farAway };
    let request = await requestIn(state, people);

    for (const party of Object.keys(people)) {
      const { status, body } = await request.seenBy(party);
      if (party === 'otherClient' || party === 'farAway') expect(status).toBe(404);
      else
        expect(body.actions, party).toEqual(
          ACTIONS.filter((action) => `${state} ${party} ${action}` in ALLOWED),
        );

      for (const action of ACTIONS) {
        const cell = `${state} ${party} ${action}`;
        const reply = await request.act(party, action);
        if (cell in ALLOWED || ALREADY_DONE.includes(cell))
          expect(reply.status, cell).toBeLessThan(300);
        else expect(reply.status, cell).toBe(refusalOf(party, action, state));

        const after = ALLOWED[cell] ?? state;
        const views = await Promise.all(Object.keys(people).map(request.seenBy));
        expect(views[0].body.status, cell).toBe(STATES[after].status);
        expect(
          Object.keys(people).filter((_, index) => SECRETS.test(JSON.stringify(views[index].body))),
          `who sees the address after ${cell}`,
        ).toEqual(['assigned', 'completed'].includes(after) ? ['owner', 'chosen'] : ['owner']);
        if (cell in ALLOWED) request = await requestIn(state, people);
      }
    }
  },
);
