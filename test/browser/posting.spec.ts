import { expect, test } from '../support/browser';
import { BRASOV, CLUJ } from '../support/places';
import { requestsOf } from '../support/requests';

test('posting takes seven taps, asks for a missing phone, and takes six the second time', async ({
  server,
  openPhone,
}) => {
  const user = await server.client({ phone: undefined });
  const phone = await openPhone({ user });
  await phone.describeJob();
  await phone.goToSummary();
  await phone.fill({ Phone: '0722.123.456' });
  await phone.tap('Post request');
  await phone.see('Open');
  expect(phone.taps).toBe(7);

  await phone.tap('Back');
  phone.taps = 0;
  await phone.describeJob('Another');
  await phone.tap('Continue', 'Same as last time', 'Tomorrow');
  await phone.control('Post request').dblclick();
  await phone.see('Open', 'Another');
  expect(phone.taps + 1).toBe(6);
  expect(await requestsOf(user)).toMatchObject([
    { title: 'Another', ...CLUJ },
    { title: 'Burst pipe', ...CLUJ },
  ]);
});

test('a draft starts from the category and place chosen in Search, until it is written in', async ({
  server,
  openPhone,
}) => {
  const user = await server.client();
  const phone = await openPhone({ user, position: null });
  await phone.pickPlace('municipiul brasov', 'Brașov');
  await phone.tap('Thermal', 'Post');
  await phone.see('What needs doing?', 'Boiler service');
  await phone.tap('Back', 'Back', 'Thermal', 'Electrical', 'Post', 'Faulty socket');
  await expect(phone.labelled('Description')).toBeFocused();
  await phone.page.keyboard.type('In the kitchen');
  await phone.tap('Back', 'Back', 'Electrical', 'Water', 'Post', 'I am flexible', 'Post request');
  await phone.see('Open');
  const [request] = await requestsOf(user);
  expect(request).toMatchObject({
    category: 'electrical',
    title: 'Faulty socket',
    description: 'In the kitchen',
    city: BRASOV.city,
    urgent: false,
  });
  const days = (Date.parse(request.windowEnd) - Date.parse(request.windowStart)) / 86_400_000;
  expect(days).toBeCloseTo(30, 0);
});

test('a smell of gas gets advice and 112 at once, a leak the valve, and neither blocks posting', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({
    user: await server.client(),
    viewport: { width: 360, height: 740 },
  });
  await phone.tap('Post', 'Thermal');
  await phone.fill({ Title: 'Service my gas boiler', Description: 'It is leaking water' });
  await phone.see('Water leaking? Close the main valve');
  await expect(phone.control(/^(Call 112|Boiler service)$/)).toHaveCount(0);
  await phone.fill({ Description: 'Si miroase a gaz' });
  await expect(phone.text('Smell of gas? Get out now')).toBeInViewport();
  await expect(phone.control('Call 112')).toBeInViewport();
  await phone.tap('Call 112');
  await expect.poll(() => phone.page.evaluate('dialled')).toEqual(['tel:112']);
  await phone.goToSummary();
  await phone.see(
    'Smell of gas? Get out now',
    /^Urgent: today, .* – tomorrow, .* \(Romanian time\)$/,
  );
  await phone.tap('Post request');
  await phone.see('Open', 'Urgent');
});

test('after a no-show, three taps cancel and post again, although both replies are cut', async ({
  server,
  openPhone,
}) => {
  const [absent, other] = [await server.installer(), await server.installer()];
  const user = await server.client();
  const job = await server.assignedJob(user, absent, {
    contactName: 'Mama',
    contactPhone: '+39 312 345 6789',
  });
  await server.query(
    `UPDATE requests SET window_start = now() - interval '5 hours', window_end = now() - interval '1 hour'`,
  );
  const phone = await openPhone({ user, path: `/#requests/${job.id}` });
  await phone.cutReply('POST /requests/:id/cancel');
  await phone.cutReply('POST /requests');
  await phone.tap('Find someone else', 'As soon as possible');
  await phone.see(/^Posting cancels the earlier request/, /^1 installer will be alerted/);
  await phone.tap('Post request');
  await phone.see('Open', '1 installer was alerted');
  expect(phone.taps).toBe(3);
  expect(await requestsOf(user)).toMatchObject([
    {
      status: 'open',
      urgent: true,
      address: job.address,
      contactPhone: '+393123456789',
      leftOutInstallerIds: [absent.id],
    },
    { status: 'cancelled', cancelReason: 'no_show' },
  ]);
  expect(await other.alertTypes()).toEqual(['new_request_nearby', 'new_request_nearby']);
  expect((await absent.alertTypes())[0]).toBe('request_cancelled');
});
