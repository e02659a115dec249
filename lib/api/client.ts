/** The one place that talks HTTP. */
import { TIME_HEADER, VERSION_HEADER } from '@racord/domain/connection';
import type { ErrorReply } from '@racord/domain/schemas/envelopes';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

import { learnServerTime } from '../clock';
import { CallFailure } from './failure';
import { checkReachability, PATIENCE_MS, reportAnswer, watchReachability } from './reachability';

interface Connection {
  url: string;
  appVersion: string | undefined;
  token: () => string | undefined;
  onTokenRefused: (token: string) => void;
}

export type Query = Record<string, string | number | boolean | readonly string[] | undefined>;

interface CallOptions {
  query?: Query;
  body?: object;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** It goes on after its account has left the phone. */
  keepalive?: boolean;
}

const TIMEOUT_MS = 15_000;
const UPGRADE_REQUIRED = 426;
const PROXY_REFUSALS: Record<number, ErrorReply['code']> = { 413: 'too_large', 429: 'too_often' };

/** True once the server has said that it no longer serves this version. */
export const useUpdateRequired = create(() => false);

let connection: Connection;
const underWay = new Set<AbortController>();

/** A proxy in front of the server refuses with pages of its own. Any other page, such as a hotel's, throws. */
function readReply(status: number, text: string): unknown {
  if (status === 204 || status >= 500) return undefined;
  const code = PROXY_REFUSALS[status];
  return code && !text.startsWith('{') ? { code } : JSON.parse(text);
}

/** Rejects unless our server, or its proxy, answered. */
async function exchange(
  path: string,
  init: RequestInit,
  attempt = new AbortController(),
  timeoutMs = TIMEOUT_MS,
): Promise<{ status: number; reply: unknown }> {
  const sentAt = Date.now();
  const deadline = setTimeout(() => attempt.abort(), timeoutMs);
  try {
    const response = await fetch(connection.url + path, { ...init, signal: attempt.signal });
    const { status } = response;
    const reply = readReply(status, await response.text());
    const serverTime = response.headers.get(TIME_HEADER);
    if (serverTime) learnServerTime(Number(serverTime), sentAt);
    reportAnswer();
    return { status, reply };
  } finally {
    clearTimeout(deadline);
  }
}

export function connectApi(given: Connection): void {
  connection = given;
  watchReachability(() => exchange('/health', { method: 'GET' }));
}

/** Ends the calls of an account that has left the phone. They fail as `cancelled`. */
export function abortCalls(): void {
  for (const attempt of underWay) attempt.abort();
}

function queryString(query: Query): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value ?? []].flat().map((one) => `${name}=${encodeURIComponent(one)}`),
  );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

/** The address of one of the server's web pages. */
export const serverUrl = (path: string, query: Query): string =>
  connection.url + path + queryString(query);

export async function call<Reply = undefined>(
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  { query = {}, body, headers, signal, timeoutMs, keepalive }: CallOptions = {},
): Promise<Reply> {
  if (signal?.aborted) throw new CallFailure('cancelled');
  if (!onlineManager.isOnline()) throw new CallFailure('offline');
  const token = connection.token();
  const isUpload = body instanceof FormData;
  const init = {
    method,
    body: isUpload ? body : JSON.stringify(body),
    headers: {
      ...(body && !isUpload && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(connection.appVersion && { [VERSION_HEADER]: connection.appVersion }),
      ...headers,
    },
  };

  const attempt = new AbortController();
  signal?.addEventListener('abort', () => attempt.abort());
  if (!keepalive) underWay.add(attempt);
  // An upload is slow by nature, and would starve the check of its share of a weak line.
  const doubt = isUpload ? undefined : setTimeout(checkReachability, PATIENCE_MS);
  const answer = await exchange(path + queryString(query), init, attempt, timeoutMs).catch(
    () => undefined,
  );
  clearTimeout(doubt);
  underWay.delete(attempt);

  if (connection.token() !== token || signal?.aborted) throw new CallFailure('cancelled');
  if (!answer) {
    checkReachability();
    throw new CallFailure('no_answer');
  }
  if (answer.status < 400) return answer.reply as Reply;
  const { code = 'unavailable', fields } = (answer.reply ?? {}) as Partial<ErrorReply>;
  if (answer.status === UPGRADE_REQUIRED) useUpdateRequired.setState(true);
  if (code === 'not_signed_in' && token) connection.onTokenRefused(token);
  throw new CallFailure(code, fields);
}
