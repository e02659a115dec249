/** What every form gets from `components/ui`, tried on a short screen and in a sheet. */
import { expect, test } from '../support/browser';

const SHORT = { width: 360, height: 360 };

test('Next leads through the fields, and each blocked press shows its error', async ({
  openPhone,
}) => {
  const phone = await openPhone({ viewport: SHORT });
  await phone.tap(/Sign in/);
  const [email, password] = [phone.labelled('E-mail'), phone.labelled('Password')];
  await expect(email).toHaveAttribute('enterkeyhint', 'next');
  await expect(password).toHaveAttribute('enterkeyhint', 'done');
  await email.fill('nobody@example.com');
  await email.press('Enter');
  await expect(password).toBeFocused();

  const error = phone.text('Fill this in.');
  for (let press = 0; press < 2; press++) {
    await phone.text('Welcome back').scrollIntoViewIfNeeded();
    await expect(error).not.toBeInViewport();
    await phone.tap('Sign in');
    await expect(error).toBeInViewport({ ratio: 1 });
  }

  await password.fill(crypto.randomUUID());
  await phone.control(/Forgot/).scrollIntoViewIfNeeded();
  await phone.tap('Sign in');
  await expect(phone.text(/e-mail or.* password/i)).toBeInViewport({ ratio: 1 });
});

test('a toast covers neither the field nor the main button', async ({ server, openPhone }) => {
  const user = await server.installer();
  const request = await (await server.client()).postRequest();
  await user.post('/notifications/read');
  const phone = await openPhone({ viewport: { width: 360, height: 440 } });

  async function expectUncovered(field, button) {
    await phone.tap(button);
    await expect(phone.control('Retry')).toBeInViewport({ ratio: 1 });
    await expect(phone.labelled(field)).toBeInViewport({ ratio: 1 });
    const [above, toast, below] = await Promise.all(
      [
        phone.labelled(field),
        phone.inView(phone.page.getByRole('alert')),
        phone.control(button),
      ].map((part) => part.boundingBox()),
    );
    expect(above.y + above.height).toBeLessThanOrEqual(toast.y);
    expect(toast.y + toast.height).toBeLessThanOrEqual(below.y);
  }

  await phone.refuse('POST /auth/login');
  await phone.tap(/Sign in/);
  await phone.fill({ 'E-mail': user.email, Password: user.password });
  await expectUncovered('Password', 'Sign in');

  await phone.refuse('POST /requests/:id/applications');
  await phone.tap('Retry', request.title, 'Apply');
  await phone.fill({ Message: 'On my way' });
  await phone.labelled(/price/i).fill('100');
  await expectUncovered(/price/i, /^Send/);
});

test('in a sheet too, a blocked press brings its error into view', async ({
  server,
  openPhone,
}) => {
  const user = await server.installer();
  const request = await (await server.client()).postRequest();
  await user.post('/notifications/read');
  const phone = await openPhone({ user, viewport: SHORT });
  await phone.tap(request.title, 'Apply');
  await phone.labelled(/price/i).fill('a lot');
  await phone.fill({ Message: 'On my way' });
  const error = phone.inView(phone.page.getByRole('alert'));
  for (let press = 0; press < 2; press++) {
    await phone.text('Message').scrollIntoViewIfNeeded();
    await expect(error).not.toBeInViewport();
    await phone.tap('Send application');
    await expect(error).toBeInViewport({ ratio: 1 });
  }
});
