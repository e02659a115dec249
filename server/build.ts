/** Bundles the server with `domain/`, so that it runs on its production dependencies alone. */
import { build } from 'esbuild';

import manifest from './package.json';

await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  sourcemap: true,
  platform: 'node',
  target: 'node20.19',
  format: 'esm',
  external: Object.keys(manifest.dependencies),
});
