import { once } from 'node:events';

import { runExpo } from '../../dev/server/expo';

export default async function buildPreview() {
  const [code] = await once(runExpo('dev', ['export', '--platform', 'web']), 'exit');
  if (code !== 0) throw new Error('The browser build failed.');
}
