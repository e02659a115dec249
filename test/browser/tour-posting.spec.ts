import { LONG_TITLE } from '../support/busy-town';
import { CLUJ } from '../support/places';
import { tour } from '../support/tour';

const startsWith = (words) => new RegExp(`^${words.split(/[({]/)[0]}`);

tour('a guest writes a request', async ({ openPhone, w, visit }) => {
  const { text, place, window, summary, account, contact } = w.draft;
  const phone = await openPhone({
    geolocation: { latitude: CLUJ.lat, longitude: CLUJ.lng, accuracy: 900 },
  });
  const ofEnd = (words) => startsWith(words.replace('{{label}}', window.end));
  await visit(phone, [
    ['welcome', [], w.welcome.text],
    ['draft-category', [w.welcome.post], w.draft.category.title],
    ['draft-description', [w.category.sanitary, w.commonJobs.sanitary.burst], w.danger.leak.title],
  ]);
  await phone.fill({ [text.titleLabel]: LONG_TITLE, [text.description]: 'Miroase a gaz.' });
  await phone.addPhotos(['tan'], w.photos);
  await visit(phone, [
    ['draft-danger', [], w.photos.waiting],
    ['pin-map', [w.common.next, w.places.usePosition], startsWith(w.position.rough)],
    ['draft-place', [w.places.pinConfirm], place.locality],
    ['draft-window', [w.common.next], window.custom],
    ['draft-sign-up', [window.preset.asap], account.title],
    ['draft-sign-in', [account.signIn, contact.other], contact.name],
  ]);
  // Sets the clock's hand level. At a slant, axe takes its knob's box for the next number's ground.
  await phone.tap(summary.when, ofEnd(window.hourOf), window.typeHour);
  const hours = phone.inView(phone.page.locator('input')).first();
  await hours.clear();
  await hours.fill('15');
  await phone.tap(w.common.save);
  await visit(phone, [
    ['hour-picker', [ofEnd(window.hourOf)], window.typeHour],
    ['day-picker', [w.common.back, ofEnd(window.dayOf)], '28'],
  ]);
});

tour('a client posts on a bad line', async ({ server, openPhone, w, visit }) => {
  const { text, place, window, summary, inDoubt, posted, discard } = w.draft;
  await server.installer();
  const user = await server.client();
  await user.postRequest();
  const phone = await openPhone({ user });
  const { drain, toilet } = w.commonJobs.sanitary;
  await phone.tap(w.tabs.post, w.category.sanitary, drain);
  await phone.fill({ [text.description]: 'Apa stă în chiuvetă de ieri.' });
  await visit(phone, [
    ['draft-summary', [w.common.next, place.previous, window.preset.asap], /km/],
  ]);

  const question = /idempotencyKey=/;
  await phone.page.route(question, (call) => call.abort());
  await phone.cutReply('POST /requests');
  await visit(phone, [['draft-in-doubt', [summary.post], inDoubt.title]]);
  await phone.tap(drain, toilet, w.common.next);
  await phone.page.unroute(question);
  await visit(phone, [
    ['draft-posted', [], posted.title],
    ['draft-discard', [discard.yes], discard.title],
  ]);
});
