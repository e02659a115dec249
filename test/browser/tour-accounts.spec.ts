import { tour } from '../support/tour';

const LONG_ADDRESS = 'ana-maria.constantinescu-popescu@instalatii-termice.example';

tour('signing up and in', async ({ server, openPhone, w, visit }) => {
  const { back } = w.common;
  const phone = await openPhone();
  await visit(phone, [
    ['guest-requests', [w.welcome.browse, w.tabs.requests], w.auth.needed],
    ['account-guest', [w.tabs.account], w.auth.signInHint],
    ['help', [w.help.title, /^(Cine îmi|Who sees)/], /alerte@racord/],
    ['about', [back, w.about.title], /1\.\d+\.\d+/],
    ['sign-up-role', [back, w.auth.signUp], w.auth.roleQuestion],
  ]);
  await phone.tap(w.auth.role.client.title);
  await phone.fill({ [w.auth.email]: 'ana@gmial.com' });
  await visit(phone, [
    ['sign-up-details', [w.auth.signUp], w.field.required],
    ['terms', [w.account.terms], /alerte@racord/],
    ['privacy', [back, w.account.privacy], /alerte@racord/],
    ['sign-in', [back, back, back, w.auth.signIn], w.auth.welcomeBack],
    ['password-forgot', [w.password.forgot], w.password.forgotHint],
  ]);

  await (await server.client({ email: LONG_ADDRESS })).postRequest();
  await server.nextCode(LONG_ADDRESS);
  await phone.fill({ [w.auth.email]: LONG_ADDRESS });
  await visit(phone, [['password-reset', [w.password.sendCode], w.password.new]]);
  await phone.fill({
    [w.email.code]: await server.nextCode(LONG_ADDRESS),
    [w.password.new]: crypto.randomUUID(),
  });
  await visit(phone, [['password-reset-phone', [w.password.change], w.password.phone]]);
});

tour('the account', async ({ server, openPhone, w, visit }) => {
  const { back } = w.common;
  const user = await server.client({ email: LONG_ADDRESS });
  await server.nextCode(LONG_ADDRESS);
  await visit(await openPhone({ user }), [
    ['account', [w.tabs.account], w.account.edit],
    ['account-edit', [w.account.edit], w.account.name],
    ['email-change', [back, w.email.change], w.email.changeHint],
    ['password-change', [back, w.password.change], w.password.changeHint],
    ['sign-out', [back, w.account.signOut.yes], w.account.signOut.title],
    ['delete-account', [w.common.notNow, w.account.delete.yes], w.account.delete.title],
  ]);
  await visit(await openPhone({ user: await server.installer() }), [
    ['email-confirm', [w.tabs.account, w.email.confirm], w.email.ifLater],
  ]);
});
