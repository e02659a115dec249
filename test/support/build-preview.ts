import { once } from 'node:events';
import { readdirSync, statSync, utimesSync } from 'node:fs';
import { join } from 'node:path';

import { runExpo } from '../../dev/server/expo';

const BUILT = 'dev/dist/index.html';
const FOLDERS = ['app', 'assets', 'components', 'context', 'dev/browser', 'domain', 'hooks', 'lib'];
const SETTINGS = [
  'package-lock.json',
  'babel.config.js',
  'dev/app.config.js',
  'dev/metro.config.js',
];

const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;
const filesIn = (folder) =>
  readdirSync(folder, { recursive: true }).map((name) => join(folder, name));

/** Builds the app for the browser, unless nothing that goes into it has changed. */
export default async function buildPreview() {
  const sources = [...SETTINGS, ...FOLDERS.flatMap(filesIn)];
  if (sources.every((path) => changedAt(path) < changedAt(BUILT))) return;
  const startedAt = new Date();
  const [code] = await once(runExpo('dev', ['export', '--platform', 'web']), 'exit');
  if (code !== 0) throw new Error('The browser build failed.');
  // An edit made during the build may not be in it.
  utimesSync(BUILT, startedAt, startedAt);
}
