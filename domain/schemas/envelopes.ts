/** The shapes that wrap every list and every error. */
import { z } from 'zod';

import { ERROR_CODES, FIELD_CODES } from '../errors';
import { LIMITS } from '../limits';
import { queryNumber } from './fields';

export const pageQuery = z.object({
  cursor: z.string().max(200).optional(),
  limit: queryNumber(z.int().min(1).max(LIMITS.page.max)).default(LIMITS.page.standard),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const errorReply = z.object({
  code: z.enum(ERROR_CODES),
  message: z.string(),
  fields: z.record(z.string(), z.enum(FIELD_CODES)).optional(),
});
export type ErrorReply = z.output<typeof errorReply>;
