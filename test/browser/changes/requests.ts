import { expect } from '@playwright/test';

const MESSAGE = 'Pot veni azi.';

/** A request, taken through these steps, and open on the phone of its `client` or its `installer`. */
async function atRequest({ server, openPhone }, side, ...steps) {
  const people = { installer: await server.installer(), client: await server.client() };
  const request = await people.client.postRequest();
  const path = `/requests/${request.id}`;
  let applicationId;
  for (const step of steps) {
    if (step === 'apply')
      applicationId = (await people.installer.apply(request, { priceEstimateRon: 35 })).id;
    else await people.client.post(`${path}/${step}`, { applicationId });
  }
  const user = people[side];
  await user.post('/notifications/read');
  const phone = await openPhone({ user });
  const group = { accept: ['Assigned'], complete: ['Closed'] }[steps.at(-1)] ?? [];
  const tabs =
    side === 'client' ? ['Requests', ...group] : steps.includes('accept') ? ['Applications'] : [];
  await phone.tap(...tabs, request.title);
  const holds = (fields) => async () =>
    expect((await people.client.get('/requests/mine')).items).toMatchObject([fields].flat());
  return { ...people, phone, holds };
}

export const requestChanges = [
  {
    name: 'posting',
    route: 'POST /requests',
    async reach({ server, openPhone }) {
      const installer = await server.installer();
      const phone = await openPhone({ user: await server.client() });
      await phone.describeJob();
      await phone.goToSummary();
      async function edit() {
        await phone.tap('Burst pipe');
        await phone.fill({ Title: 'Two pipes' });
        await phone.tap('Continue');
      }
      const stored = async () =>
        expect(await installer.alerts()).toMatchObject([{ title: 'Two pipes' }]);
      return { phone, button: 'Post request', edit, shows: '1 installer was alerted', stored };
    },
  },
  {
    name: 'editing a request',
    route: 'PUT /requests/:id',
    async reach(world) {
      const { phone, holds } = await atRequest(world, 'client');
      await phone.tap('Edit request', 'Țeavă spartă în baie');
      await phone.fill({ Title: 'Two pipes' });
      await phone.tap('Continue');
      return {
        phone,
        button: 'Save changes',
        shows: '1 installer was alerted',
        stored: holds({ title: 'Two pipes' }),
      };
    },
  },
  {
    name: 'accepting',
    route: 'POST /requests/:id/accept',
    async reach(world) {
      const { phone, holds } = await atRequest(world, 'client', 'apply');
      await phone.tap('Accept');
      await phone.see('Accept this offer?');
      return {
        phone,
        button: 'Accept',
        shows: 'You have chosen your installer',
        stored: holds({ status: 'assigned' }),
      };
    },
  },
  {
    name: 'completing',
    route: 'POST /requests/:id/complete',
    async reach(world) {
      const { phone, holds } = await atRequest(world, 'client', 'apply', 'accept');
      await phone.tap('Mark as completed');
      await phone.see('Is the job done?');
      return {
        phone,
        button: 'Mark as completed',
        shows: 'How was the job?',
        stored: holds({ status: 'completed' }),
      };
    },
  },
  {
    name: 'cancelling',
    route: 'POST /requests/:id/cancel',
    async reach(world) {
      const { phone, holds } = await atRequest(world, 'client');
      await phone.tap('Cancel request', 'I changed my mind');
      return {
        phone,
        button: 'Cancel request',
        edit: () => phone.tap('I found help elsewhere'),
        shows: 'The request was cancelled',
        stored: holds({ cancelReason: 'found_elsewhere' }),
      };
    },
  },
  {
    name: 'reviewing',
    route: 'POST /requests/:id/review',
    async reach(world) {
      const { phone, installer } = await atRequest(world, 'client', 'apply', 'accept', 'complete');
      await phone.tap('Leave a review', '2 stars');
      const stored = async () =>
        expect(await installer.get(`/installers/${installer.id}`)).toMatchObject({
          ratingAvg: 5,
          ratingCount: 1,
        });
      return {
        phone,
        button: 'Send review',
        edit: () => phone.tap('5 stars'),
        shows: 'You have reviewed this job.',
        stored,
      };
    },
  },
  ...[
    { name: 'applying', route: 'POST /requests/:id/applications', opener: 'Apply', steps: [] },
    {
      name: 'correcting an application',
      route: 'PUT /applications/:id',
      opener: 'Edit application',
      steps: ['apply'],
    },
  ].map(({ opener, steps, ...change }) => ({
    ...change,
    async reach(world) {
      const { phone, holds } = await atRequest(world, 'installer', ...steps);
      const ask = (price) =>
        phone.fill({ Message: MESSAGE, 'Price estimate in lei (optional)': price });
      await phone.tap(opener);
      await ask('100');
      const stored = holds({
        applications: [{ priceEstimateRon: 450, revision: steps.length + 1 }],
      });
      return {
        phone,
        button: 'Send application',
        edit: () => ask('450'),
        shows: '450 lei',
        stored,
      };
    },
  })),
  {
    name: 'withdrawing',
    route: 'POST /applications/:id/withdraw',
    async reach(world) {
      const { phone, holds } = await atRequest(world, 'installer', 'apply');
      await phone.tap('Withdraw');
      await phone.see('Withdraw your application?');
      const stored = holds({ applications: [{ status: 'withdrawn' }] });
      return { phone, button: 'Withdraw', shows: 'You withdrew your application', stored };
    },
  },
  {
    name: 'declining',
    route: 'POST /requests/:id/decline',
    async reach(world) {
      const { phone, holds } = await atRequest(world, 'installer');
      await phone.see('Approximate area');
      const shows = /^(You hid this request|The request is hidden\.)$/;
      return { phone, button: 'Not for me', shows, stored: holds({ declinedCount: 1 }) };
    },
  },
  {
    name: 'undoing a decline',
    route: 'DELETE /requests/:id/decline',
    async reach({ server, openPhone }) {
      const user = await server.installer();
      const request = await (await server.client()).postRequest();
      await user.post(`/requests/${request.id}/decline`);
      const phone = await openPhone({ user });
      await phone.tap('Notifications', request.title);
      const stored = async () => expect((await user.get('/requests/open')).items).toHaveLength(1);
      return { phone, button: 'Show it again', shows: 'Not for me', stored };
    },
  },
  {
    name: 'backing out',
    route: 'POST /requests/:id/back-out',
    async reach(world) {
      const { phone, client } = await atRequest(world, 'installer', 'apply', 'accept');
      await phone.tap("I can't come");
      await phone.see('Give up this job?');
      const stored = async () =>
        expect(await client.alertTypes()).toEqual(['installer_backed_out', 'new_application']);
      return {
        phone,
        button: "I can't come",
        shows: 'You are no longer going to this job',
        stored,
      };
    },
  },
  {
    name: 'marking all as read',
    route: 'POST /notifications/read',
    async reach({ server, openPhone }) {
      const user = await server.installer();
      const { title } = await (await server.client()).postRequest();
      const phone = await openPhone({ user });
      await phone.tap('Close', 'Notifications, 1 unread');
      async function stored() {
        await expect(phone.control('Mark all as read')).toHaveCount(0);
        expect((await user.get('/notifications')).unreadCount).toBe(0);
      }
      return { phone, button: 'Mark all as read', shows: title, stored };
    },
  },
];
