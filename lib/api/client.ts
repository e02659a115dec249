/** The one place that talks HTTP. */
import type { ErrorReply } from '@racord/domain/schemas/envelopes';
import { onlineManager } from '@tanstack/react-query';

import { CallFailure } from './failure';

interface Connection {
  url: string;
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
}

let connection: Connection;

export function connectApi(given: Connection): void {
  connection = given;
}

function queryString(query: Query): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value ?? []].flat().map((one) => `${name}=${encodeURIComponent(one)}`),
  );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

export async function call<Reply = undefined>(
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  { query = {}, body, headers, signal, timeoutMs = 15_000 }: CallOptions = {},
): Promise<Reply> {
  if (!onlineManager.isOnline()) throw new CallFailure('offline');
  const token = connection.token();
  const isForm = body instanceof FormData;
  const attempt = new AbortController();
  const timer = setTimeout(() => attempt.abort(), timeoutMs);
  signal?.addEventListener('abort', () => attempt.abort());

  let refusal: Partial<ErrorReply>;
  try {
    const response = await fetch(connection.url + path + queryString(query), {
      method,
      signal: attempt.signal,
      body: isForm ? body : JSON.stringify(body),
      headers: {
        ...(body && !isForm && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    const reply: unknown = response.status === 204 ? undefined : JSON.parse(text);
    if (response.ok) return reply as Reply;
    refusal = reply as Partial<ErrorReply>;
  } catch {
    throw new CallFailure('no_answer');
  } finally {
    clearTimeout(timer);
  }
  if (refusal.code === 'not_signed_in' && token) connection.onTokenRefused(token);
  throw new CallFailure(refusal.code ?? 'unavailable', refusal.fields);
}
