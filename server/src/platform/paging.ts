/** Keyset paging: a cursor holds the sort key of the last row, so no row is skipped or repeated. */
import type { Page, PageQuery } from '@racord/domain/schemas/envelopes';
import sql, { raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';

import { Refusal } from './errors';

export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (cursor === undefined) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('invalid_input', {
      message: 'cursor: invalid',
      fields: { cursor: 'invalid' },
    });
  }
}

/** `rows` holds one more than the limit when another page follows. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}

export interface Sequenced {
  seq: number;
}

const sequenceKey = z.int();

export const bySequence = ({ seq }: Sequenced): number => seq;

/** Ends a query's WHERE with one page of `table`'s rows, newest first. */
export function newestFirst(table: string, { cursor, limit }: PageQuery): Sql {
  const before = readCursor(cursor, sequenceKey) ?? Number.MAX_SAFE_INTEGER;
  const seq = raw(`${table}.seq`);
  return sql`AND ${seq} < ${before} ORDER BY ${seq} DESC LIMIT ${limit + 1}`;
}
