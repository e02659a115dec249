/** Fills an empty database through the server's own operations, so that every screen has something. */
import type { Category } from '@racord/domain/categories';
import { periodOfDays } from '@racord/domain/inactive-periods';
import { findCounty } from '@racord/domain/places/register';
import type { InstallerInput } from '@racord/domain/schemas/installers';
import { postInput } from '@racord/domain/schemas/requests';
import { inBucharest } from '@racord/domain/time';
import { presetWindow } from '@racord/domain/window';
import sql from 'sql-template-tag';

import { setInactivePeriods } from '../../server/src/availability/inactive-periods';
import { addFavourite } from '../../server/src/favourites/queries';
import { markOpened } from '../../server/src/matching/candidates';
import { storePhoto } from '../../server/src/photos/store-photo';
import type { Caller } from '../../server/src/platform/routes';
import { inTransaction, type Scope } from '../../server/src/platform/services';
import {
  acceptApplication,
  cancelRequest,
  completeRequest,
} from '../../server/src/requests/client-actions';
import { apply } from '../../server/src/requests/installer-actions';
import { postRequest } from '../../server/src/requests/post-request';
import { expireRequests } from '../../server/src/requests/timed-actions';
import { writeReview } from '../../server/src/reviews/write-review';
import { Population } from './population';
import { keepSamplesPublished, SAMPLE_LOGINS, SAMPLE_TOWN, SamplePeople } from './sample-people';
import { addSampleReports } from './sample-reports';

const JOBS = {
  leak: [
    'sanitary',
    'Țeavă spartă sub chiuvetă',
    'Curge de azi-dimineață. Am oprit apa de la robinetul principal.',
  ],
  boiler: [
    'thermal',
    'Centrala pierde presiune',
    'Scade sub 1 bar în câteva ore și se oprește cu eroare.',
  ],
  radiator: [
    'thermal',
    'Înlocuit două calorifere',
    'Caloriferele noi sunt cumpărate. Apartament la etajul 3.',
  ],
  drain: [
    'sanitary',
    'Scurgere înfundată la cadă',
    'Apa se duce foarte greu. Soluția de desfundat nu a ajutat.',
  ],
  tap: ['sanitary', 'Montat baterie de duș', 'Bateria veche picură și vreau una cu termostat.'],
  tank: ['sanitary', 'Rezervorul WC curge', 'Rezervor încastrat. Apa curge continuu în vas.'],
} satisfies Record<string, [Category, title: string, description: string]>;

const VILLAGE = findCounty('CJ')?.aliases.find(({ name }) => name === 'Luna de Sus');

const COMMENTS = [
  'A venit la ora promisă și a lăsat curat.',
  'Lucrare bună, la prețul stabilit.',
  'Mi-a explicat tot și a terminat repede.',
  null,
];
const MESSAGES = [
  'Pot ajunge mâine dimineață. Prețul include manopera.',
  'Sunt în zonă după-amiază și am piesele în mașină.',
  'Ajung într-o oră. Sună-mă să-mi spui ce fel de țeavă este.',
  'Prețul nu include materialele. Dau un an garanție.',
];

async function fill(scope: Scope): Promise<void> {
  const population = new Population(1);
  const { helpers, number } = population.faker;
  const people = new SamplePeople(scope, population);
  const daysAgo = (days: number): Scope => ({
    ...scope,
    now: new Date(scope.now.getTime() - days * 86_400_000),
  });
  const local = (fields: Partial<InstallerInput>, email?: string): Promise<Caller> =>
    people.installer(
      {
        ...population.pin(SAMPLE_TOWN),
        categories: ['thermal', 'sanitary'],
        radiusKm: 25,
        ...fields,
      },
      email,
    );

  const client = await people.account('client', SAMPLE_LOGINS.client);
  const installer = await local({ kind: 'person' }, SAMPLE_LOGINS.installer);
  const company = await local(
    { kind: 'company', categories: ['thermal', 'sanitary', 'ventilation'] },
    SAMPLE_LOGINS.company,
  );
  const inactive = await local({}, SAMPLE_LOGINS.inactive);
  const neighbour = await local({ categories: ['thermal', 'sanitary', 'renewable'] });
  const newcomer = await local({});
  for (let made = 0; made < 500; made++) await people.installer();

  /** Posts a request and has each applicant apply. With `assign`, the first of them gets the job. */
  async function post(
    at: Scope,
    owner: Caller,
    job: keyof typeof JOBS,
    applicants: Caller[],
    { assign = false, urgent = false, place = SAMPLE_TOWN, photoIds = [] as string[] } = {},
  ): Promise<string> {
    const [category, title, description] = JOBS[job];
    const where = {
      ...population.pin(place),
      locality: place?.locality,
      address: 'Strada Exemplului 12',
    };
    const id = await postRequest(
      at,
      owner.id,
      postInput.parse({
        category,
        title,
        description,
        photoIds,
        ...where,
        urgent,
        ...presetWindow(urgent ? 'asap' : 'thisWeek', at.now),
      }),
    );
    const applications = [];
    const messages = helpers.shuffle(MESSAGES);
    for (const applicant of applicants) {
      await markOpened(at, applicant.id, id);
      applications.push(
        await apply(at, applicant.id, id, {
          message: messages.pop() ?? '',
          priceEstimateRon: number.int({ min: 3, max: 12 }) * 50,
        }),
      );
    }
    if (assign && applications[0])
      await acceptApplication(at, owner.id, id, { applicationId: applications[0].id });
    return id;
  }

  for (let days = 120; days > 30; days -= 4) {
    const at = daysAgo(days);
    const author = await people.account('client');
    const id = await post(
      at,
      author,
      helpers.objectKey(JOBS),
      [helpers.arrayElement([installer, company, inactive, neighbour])],
      { assign: true },
    );
    await completeRequest(at, author.id, id);
    await writeReview(at, author.id, id, {
      stars: helpers.arrayElement([4, 5, 5]),
      comment: helpers.arrayElement(COMMENTS),
    });
  }

  await post(daysAgo(25), client, 'tank', []);
  await expireRequests(daysAgo(16));
  await cancelRequest(
    daysAgo(12),
    client.id,
    await post(daysAgo(12), client, 'drain', [installer]),
    'changed_mind',
  );
  await completeRequest(
    daysAgo(6),
    client.id,
    await post(daysAgo(7), client, 'radiator', [company, installer], { assign: true }),
  );
  await post(daysAgo(0.2), client, 'boiler', [installer, neighbour], { assign: true });
  const photo = await storePhoto(scope, client.id, new URL('sample-photo.png', import.meta.url));
  await post(daysAgo(0.1), client, 'tap', [], { place: VILLAGE });
  await post(daysAgo(0.05), await people.account('client'), 'drain', [installer]);
  await post(daysAgo(0.02), client, 'leak', [company, neighbour, newcomer], {
    urgent: true,
    photoIds: [photo.id],
  });

  for (const { id } of [inactive, installer]) await addFavourite(scope, client.id, id);
  await setInactivePeriods(scope, inactive.id, [
    periodOfDays(undefined, inBucharest(scope.now).plus({ days: 14 })),
  ]);
  await scope.db.run(
    sql`UPDATE notifications SET delivered = true, read = created_at < ${daysAgo(1).now}`,
  );
}

export async function prepareSamples(scope: Scope): Promise<void> {
  if (!(await scope.db.first(sql`SELECT FROM profiles LIMIT 1`))) await inTransaction(scope, fill);
  await keepSamplesPublished(scope);
  await inTransaction(scope, addSampleReports);
}
