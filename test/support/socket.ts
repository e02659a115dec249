import { once } from 'node:events';

import { WebSocket } from 'ws';

import { eventually } from './surroundings';

export async function openSocket(url, options = {}) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`, options);
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(String(data))));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  const received = (type) => frames.filter((frame) => frame.type === type);
  return {
    socket,
    frames,
    closed,
    received,
    next: (type, nth = 0) => eventually(() => received(type)[nth]),
  };
}

export async function signedInSocket(url, { token }, options?) {
  const phone = await openSocket(url, options);
  phone.socket.send(JSON.stringify({ type: 'auth', token }));
  await phone.next('ready');
  return phone;
}
