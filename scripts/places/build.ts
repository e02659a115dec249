/** `npm run places`: writes the bundled place data from the installed packages. */

import { writeFileSync } from 'node:fs';

import { buildBorder } from './border';
import { buildOutlines } from './outlines';
import { packCounties } from './pack';
import { buildUnits } from './units';

function write(path: string, json: string): void {
  writeFileSync(new URL(`../../${path}`, import.meta.url), `${json}\n`);
  console.log(`${path}: ${Math.round(Buffer.byteLength(json) / 1000)} KB`);
}

// A county on each line, so that a diff shows which ones changed.
const counties = packCounties(buildUnits()).map((county) => JSON.stringify(county));

write('domain/places/counties.json', `[\n${counties.join(',\n')}\n]`);
write('domain/places/border.json', JSON.stringify(buildBorder()));
write('dev/browser/county-outlines.json', JSON.stringify(buildOutlines()));
