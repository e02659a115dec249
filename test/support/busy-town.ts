import { picture, times } from './api';
import { CLUJ, northOf } from './places';

export const LONG_NAME = 'Instalații Termice și Sanitare Constantinescu-Brâncoveanu și Asociații';
export const LONG_TITLE =
  'Centrala termică pierde presiune și se oprește noaptea, cu eroare pe afișaj';

/** Long names, photos, reviews and a request in each status, for the tours. */
export async function busyTown(server) {
  const installer = await server.installer({
    ...northOf(CLUJ, 1),
    categories: ['thermal', 'sanitary'],
  });
  const firm = await server.installer({
    displayName: LONG_NAME,
    kind: 'company',
    companyName: LONG_NAME,
    categories: ['sanitary', 'renewable', 'post_install_repair'],
    ...northOf(CLUJ, 4),
  });
  await installer.put('/me/schedule', {
    slots: [1, 2].flatMap((weekday) =>
      [480, 840].map((startMin) => ({ weekday, startMin, endMin: startMin + 240 })),
    ),
  });
  await server.rate(installer, [5, 4, 5]);
  const client = await server.client();
  const photoIds = await times(
    2,
    async (index) =>
      (await client.upload(await picture(['tan', 'silver'][index]).jpeg().toBuffer())).id,
  );
  await server.completedJob(client, installer, { title: 'Gata' });
  await server.assignedJob(client, installer, { title: 'Calorifer rece' });
  await firm.apply(await client.postRequest({ title: LONG_TITLE, photoIds }), {
    priceEstimateRon: 1250,
  });
  await client.put(`/favourites/${firm.id}`);
  await server.query('UPDATE notifications SET delivered = true');
  return { installer, firm, client };
}
