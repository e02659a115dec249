/** Checks what `expo export --source-maps` and the server build wrote, before anyone ships it. */
import { spawnSync } from 'node:child_process';
import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

const TOOLING = /^(dev|test|bench)\//;
const MOST_BYTECODE = 6_000_000;
/** Four faces of Geist and one icon set. */
const FONTS = 5;

interface Export {
  fileMetadata: Record<string, { bundle: string; assets: { ext: string }[] }>;
}

const readJson = async (path: string): Promise<unknown> => JSON.parse(await readFile(path, 'utf8'));

function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function checkSources(bundle: string, base: string, entry: string): Promise<void> {
  const { sources } = (await readJson(`${bundle}.map`)) as { sources: string[] };
  const files = sources.map((source) => join(base, source));
  if (!files.includes(entry)) fail(`${bundle}: its source map does not list ${entry}.`);
  for (const file of files) if (TOOLING.test(file)) fail(`${bundle} holds ${file}.`);
}

await checkSources('server/dist/main.js', 'server/dist', 'server/src/main.ts');

// It reads its settings only once every module has loaded.
const { stderr } = spawnSync(process.execPath, ['server/dist/main.js'], {
  env: {},
  encoding: 'utf8',
});
if (!stderr.includes('DATABASE_URL is missing'))
  fail(`The server's bundle does not start:\n${stderr}`);

const { fileMetadata } = (await readJson('dist/metadata.json')) as Export;
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const path = join('dist', bundle);
  await checkSources(path, '.', 'index.ts');
  const { size } = await stat(path);
  const fonts = assets.filter(({ ext }) => ext === 'ttf').length;
  console.log(`${platform}: ${size} bytes of bytecode, ${fonts} fonts`);
  if (size > MOST_BYTECODE) fail(`${platform}: the bytecode is over ${MOST_BYTECODE} bytes.`);
  if (fonts !== FONTS) fail(`${platform}: expected ${FONTS} fonts.`);
}
