import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { fileForm, people, picture, times } from '../support/api';
import { startServerProcess } from '../support/server-process';
import { signedInSocket } from '../support/socket';
import { eventually, startSurroundings } from '../support/surroundings';

const MB = 1024 * 1024;
const FORM = 'multipart/form-data; boundary=x';
const FILE_START = '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';

const around = await startSurroundings();
const TMPDIR = await mkdtemp(join(tmpdir(), 'racord-uploads-'));
const server = await startServerProcess({
  ...around.settings,
  TMPDIR,
  NODE_OPTIONS: '--max-old-space-size=128',
});
const client = await people(server.url).client();

afterAll(async () => {
  await server.stop('SIGKILL');
  await around.stop();
  await rm(TMPDIR, { recursive: true });
});

const memoryMb = () => execFileSync('ps', ['-o', 'rss=', '-p', server.pid]) / 1024;
const waitingUploads = async () => (await readdir(TMPDIR)).filter((name) => name.endsWith('.jpg'));

/** Sends the start of a body and leaves the call open. */
function startCall(path, headers, start) {
  const call = request(server.url + path, {
    method: 'POST',
    headers: { authorization: `Bearer ${client.token}`, ...headers },
  });
  call.on('error', () => undefined).write(start);
  return call;
}

test.each([
  [
    'JSON of 1 GB',
    '/requests',
    { 'content-type': 'application/json', 'content-length': 1024 * MB },
    '{',
  ],
  ['endless JSON', '/requests', { 'content-type': 'application/json' }, ' '.repeat(65 * 1024)],
  [
    'an upload of 1 GB',
    '/photos',
    { 'content-type': FORM, 'content-length': 1024 * MB },
    FILE_START,
  ],
])('%s is refused before its end has been sent', async (_, path, headers, start) => {
  const call = startCall(path, headers, start);
  const [reply] = await once(call, 'response');
  call.destroy();
  expect(reply.statusCode).toBe(413);
});

test('an upload that does not state its length is dropped past the limit, not kept', async () => {
  const before = memoryMb();
  const call = startCall('/photos', { 'content-type': FORM }, FILE_START);
  const replied = once(call, 'response');
  const chunk = Buffer.alloc(MB);
  for (let sent = 0; sent < 400; sent++) await new Promise((done) => call.write(chunk, done));
  expect(memoryMb() - before).toBeLessThan(200);
  call.end('\r\n--x--\r\n');
  expect((await replied)[0].statusCode).toBe(413);
});

test('unfinished uploads wait on disk, and leave nothing there when cut', async () => {
  const before = memoryMb();
  const most = Buffer.alloc(10 * MB - 1);
  const calls = await times(60, async () => {
    const call = startCall('/photos', { 'content-type': FORM }, FILE_START);
    await new Promise((done) => call.write(most, done));
    return call;
  });
  await eventually(async () => (await waitingUploads()).length === calls.length);
  expect(memoryMb() - before).toBeLessThan(200);
  for (const call of calls) call.destroy();
  await eventually(async () => (await waitingUploads()).length === 0);
});

test('a small file that claims 3,600 megapixels is refused without being decoded', async () => {
  const jpeg = await picture().jpeg().toBuffer();
  const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  for (const side of [5, 7]) jpeg.writeUInt16BE(60_000, frame + side);
  expect((await client.call('POST', '/photos', fileForm(jpeg))).body.code).toBe('too_large');
});

test('a socket message is refused at 4 KB, before its last fragment', async () => {
  const { socket, closed } = await signedInSocket(server.url, client);
  socket.send(Buffer.alloc(4097), { fin: false });
  expect([1006, 1009]).toContain(await closed);
});
