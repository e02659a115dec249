import { expect, test } from '@jest/globals';
import { CANCEL_REASONS, REQUEST_STATUSES } from '@racord/domain/standing';
import { openActions, REQUEST_ACTIONS } from '@racord/domain/transitions';

import { requestStates } from '@/lib/i18n/ro/request-states';
import { progressOf } from '@/lib/requests/progress';
import { applicationBadge, resolveRequest, stepUnderWay } from '@/lib/requests/state';

const WINDOW_END = '2027-03-01T18:00:00.000Z';
const BEFORE = new Date('2027-03-01T17:59:59Z');
const AFTER = new Date(WINDOW_END);
const APPLICATION_OF = { assignee: 'accepted', applicant: 'rejected' };

/** The reply that the server would give this party, with its actions from the real table. */
function reply(party, status, changes = {}) {
  const wasAssigned = status === 'assigned' || status === 'completed';
  const {
    own = APPLICATION_OF[party],
    hasAssignee = wasAssigned,
    fits = true,
    ...fields
  } = changes;
  const flags = { backedOut: false, reviewed: false, declined: false, ...fields };
  const standing = { party, status, hasAssignee, fits, isListed: true, ...flags };
  const views = { owner: 'owner', assignee: wasAssigned && !flags.backedOut ? 'contact' : 'area' };
  return {
    view: views[party] ?? 'area',
    status,
    title: 'Burst pipe',
    windowEnd: WINDOW_END,
    cancelReason: null,
    urgent: true,
    opened: true,
    actions: openActions({ ...standing, hasPendingApplication: own === 'pending' }),
    assignedInstallerId: hasAssignee ? 'someone' : null,
    applications: hasAssignee ? [{ status: 'accepted', installer: { phone: '+40733111222' } }] : [],
    myApplication: own ? { status: own } : null,
    clientPhone: '+40722123456',
    ...flags,
  };
}

const summary = ({ badge, heading = '-', buttons, more }) =>
  `${badge} / ${heading} / ${buttons.join() || '-'} / ${more.join() || '-'}`;

const because = (cancelReason, title = 'Burst pipe') => ({ cancelReason, title });

// prettier-ignore
const CASES = [
  ['owner', 'open', {}, 'open / - / - / edit,cancel'],
  ['owner', 'open', { now: AFTER }, 'expired / expired / repost / -'],
  ['owner', 'assigned', {}, 'assigned / installerChosen / call / complete,replace,cancel'],
  ['owner', 'assigned', { now: AFTER }, 'awaitsOutcome / windowEnded / complete,replace / call,cancel'],
  ['owner', 'assigned', { backedOut: true }, 'backedOut / installerBackedOut / replace / complete,cancel'],
  ['owner', 'completed', {}, 'awaitsReview / awaitsReview / review / -'],
  ['owner', 'completed', { reviewed: true }, 'completed / reviewed / - / -'],
  ['owner', 'completed', { hasAssignee: false }, 'completed / completedInstallerLeft / - / -'],
  ['owner', 'cancelled', because('changed_mind'), 'cancelled / cancelled / repost / -'],
  ['owner', 'cancelled', because('no_show'), 'cancelled / cancelledNoShow / replace / -'],
  ['owner', 'cancelled', { ...because('backed_out'), backedOut: true }, 'cancelled / cancelledBackedOut / replace / -'],
  ['owner', 'cancelled', because('backed_out'), 'cancelled / cancelled / replace / -'],
  ['owner', 'cancelled', because('account_deleted'), 'cancelled / cancelledInstallerLeft / replace / -'],
  ['owner', 'cancelled', because('removed'), 'cancelled / cancelledByOperator / repost / -'],
  ['owner', 'cancelled', because('removed', ''), 'cancelled / removed / - / -'],
  ['candidate', 'open', { opened: false }, 'new / - / apply,decline / -'],
  ['candidate', 'open', { declined: true }, 'open / declined / apply,undo_decline / -'],
  ['candidate', 'open', { fits: false }, 'open / cannotApply / decline / -'],
  ['candidate', 'assigned', {}, 'taken / taken / - / -'],
  ['applicant', 'open', { own: 'pending' }, 'pending / applied / revise,withdraw / -'],
  ['applicant', 'open', { own: 'pending', now: AFTER }, 'expired / expired / - / -'],
  ['applicant', 'open', { own: 'withdrawn' }, 'withdrawn / withdrawn / - / -'],
  ['applicant', 'open', {}, 'rejected / rejected / - / -'],
  ['applicant', 'assigned', { backedOut: true }, 'rejected / taken / - / -'],
  ['applicant', 'cancelled', because('changed_mind'), 'cancelled / clientChangedMind / - / -'],
  ['applicant', 'cancelled', because('found_elsewhere'), 'cancelled / clientFoundElsewhere / - / -'],
  ['applicant', 'cancelled', because('no_show'), 'cancelled / cancelled / - / -'],
  ['applicant', 'cancelled', because('account_deleted'), 'cancelled / cancelled / - / -'],
  ['applicant', 'cancelled', because('account_deleted', ''), 'cancelled / clientLeft / - / -'],
  ['assignee', 'assigned', { now: AFTER }, 'accepted / yours / call / back_out'],
  ['assignee', 'assigned', { backedOut: true }, 'backedOut / youBackedOut / - / -'],
  ['assignee', 'completed', {}, 'completed / completed / - / -'],
  ['assignee', 'cancelled', because('no_show'), 'cancelled / youDidNotCome / - / -'],
  ['owner', 'cancelled', because('flooded'), 'cancelled / cancelled / repost / -'],
  ['owner', 'paused', { actions: ['resume', 'cancel'] }, 'unknown / unknown / - / cancel'],
  ['applicant', 'open', { own: 'shortlisted', actions: ['withdraw'] }, 'unknown / unknown / - / withdraw'],
];

test.each(CASES)('%s, %s, %j', (party, status, { now = BEFORE, ...changes }, expected) => {
  expect(summary(resolveRequest(reply(party, status, changes), now))).toBe(expected);
});

test('those cases reach every badge and heading', () => {
  const reached = (column) => new Set(CASES.map((row) => row.at(-1).split(' / ')[column]));
  expect(reached(0)).toEqual(new Set(Object.keys(requestStates.status)));
  expect(reached(1)).toEqual(new Set(['-', ...Object.keys(requestStates.heading)]));
});

test('in every standing, the steps shown are exactly those that the server allows', () => {
  const choices = {
    party: ['owner', 'candidate', 'applicant', 'assignee'],
    status: REQUEST_STATUSES,
    cancelReason: [null, ...CANCEL_REASONS],
    own: ['pending', 'rejected', 'withdrawn'],
    ...Object.fromEntries(
      ['backedOut', 'reviewed', 'declined', 'hasAssignee', 'fits'].map((flag) => [
        flag,
        [false, true],
      ]),
    ),
  };
  const standings = Object.entries(choices).reduce(
    (rows, [name, values]) =>
      rows.flatMap((row) => values.map((value) => ({ ...row, [name]: value }))),
    [{}],
  );
  const wrong = standings.filter(({ party, status, own, ...changes }) => {
    const request = reply(party, status, party === 'applicant' ? { own, ...changes } : changes);
    const { buttons, more } = resolveRequest(request, BEFORE);
    const shown = [...buttons, ...more].filter((step) => REQUEST_ACTIONS.includes(step));
    // Accept stands on each application.
    const allowed = request.actions.filter((action) => action !== 'accept');
    return shown.sort().join() !== allowed.sort().join();
  });
  expect([standings.length, wrong]).toEqual([13_440, []]);
});

test('an application says that its request fell through, and urgency ends with the request', () => {
  const seen = (status, own) => {
    const state = resolveRequest(reply('owner', status), BEFORE);
    return [applicationBadge({ status: own }, state), state.isUrgent];
  };
  expect(seen('assigned', 'rejected')).toEqual(['rejected', true]);
  expect(seen('cancelled', 'accepted')).toEqual(['cancelled', false]);
  expect(seen('expired', 'rejected')).toEqual(['expired', false]);
  expect(seen('cancelled', 'withdrawn')).toEqual(['withdrawn', false]);
  expect(seen('open', 'shortlisted')).toEqual(['unknown', true]);
  expect(resolveRequest(reply('applicant', 'assigned'), BEFORE).isUrgent).toBe(false);
});

test('a sheet closes with its step, or goes on to the one that follows', () => {
  const stateOf = (...given) => resolveRequest(reply(...given), BEFORE);
  expect(stepUnderWay('cancel', stateOf('owner', 'cancelled'))).toBeUndefined();
  expect(stepUnderWay('complete', stateOf('owner', 'completed'))).toBe('review');
  expect(stepUnderWay('apply', stateOf('applicant', 'open', { own: 'pending' }))).toBe('revise');
});

test('progress counts an applicant as having opened the request, and names a silence', () => {
  const posted = { createdAt: WINDOW_END, notifiedCount: 2, openedCount: 0, declinedCount: 0 };
  const after = (minutes, changes) =>
    progressOf({ ...posted, applications: [], ...changes }, new Date(+AFTER + minutes * 60_000));
  expect(after(0, { applications: [{ status: 'pending' }] })).toEqual({
    counts: { alerted: 2, opened: 1, pending: 1 },
  });
  const silences = [
    after(14, { urgent: true }),
    after(15, { urgent: true }),
    after(239),
    after(240),
    after(0, { declinedCount: 2 }),
    after(0, { notifiedCount: 0 }),
  ].map(({ silence }) => silence);
  expect(silences).toEqual(['early', 'tooLong', 'early', 'tooLong', 'allDeclined', 'nobodyFits']);
});
