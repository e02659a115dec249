import { spawnSync } from 'node:child_process';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, test } from '@jest/globals';

test.each(['', 'http://racord.example'])('a release export refuses the address "%s"', (address) => {
  const output = join(tmpdir(), `racord-refused-${process.pid}`);
  const { status, stderr } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'android', '--output-dir', output],
    {
      encoding: 'utf8',
      env: { EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: address },
    },
  );
  expect(stderr).toContain('A release build needs EXPO_PUBLIC_API_URL');
  expect(status).toBe(1);
});
