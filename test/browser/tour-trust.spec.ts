import { caller } from '../support/api';
import { signInOperator } from '../support/console';
import { tour } from '../support/tour';

tour('reporting, blocking and a suspension', async ({ server, openPhone, w, visit }) => {
  const installer = await server.installer({ displayName: 'Constantin-Alexandru Țurcanu' });
  const client = await server.client();
  await server.assignedJob(client, installer);
  const name = 'Constantin-Alexandru Țurcanu';

  const phone = await openPhone({ user: client });
  await visit(phone, [
    ['report-choice', [name, w.report.orBlock], w.block.hint],
    ['report', [w.report.title.installer], w.report.reason],
  ]);
  await phone.inView(phone.page.getByRole('radio')).nth(1).click();
  await visit(phone, [
    ['report-sent', [w.report.send], w.report.whatNext],
    ['block', [w.block.title.installer], w.block.keep],
    ['blocks', [w.block.yes, w.tabs.account, w.block.list], w.block.undo],
    ['blocks-empty', [w.block.undo], w.block.empty],
    ['notices-empty', [w.common.back, w.notices.title], w.notices.empty],
  ]);

  const operator = await signInOperator(server);
  const reason = 'Ai cerut avans de la trei clienți și nu te-ai prezentat la niciunul.';
  await operator.decide('suspend', installer.id, { reason });
  await visit(phone, [
    ['notice-strip', [w.common.back], w.notices.unread],
    ['notices', [w.notices.unread], w.notices.isNew],
  ]);

  const { token } = await server.guest.post('/auth/login', {
    email: installer.email,
    password: installer.password,
  });
  const suspended = await openPhone({ user: { ...caller(server.url, token), token } });
  await visit(suspended, [['suspended', [], RegExp(reason)]]);

  await server.installer();
  const guest = await openPhone();
  await visit(guest, [
    [
      'report-guest',
      [w.welcome.browse, 'Ion Instalatorul', w.report.title.installer],
      w.report.onWeb,
    ],
  ]);
});
