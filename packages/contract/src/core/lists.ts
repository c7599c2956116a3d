import { z } from 'zod';
import { wholeNumberParam } from './fields';
import { LIMITS } from './limits';

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
  total: number;
  /** True when there are more than `total`, because counting stops at `LIMITS.countedTotal`. */
  total_capped: boolean;
}

const pageFields = { next_cursor: z.string().nullable(), total: z.int(), total_capped: z.boolean() };

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item> } & typeof pageFields> {
  return z.object({ items: z.array(item), ...pageFields });
}

export const pageQuery = z.object({
  cursor: z.string().max(1000).optional(),
  limit: wholeNumberParam(1, LIMITS.maxPageSize).default(LIMITS.pageSize),
});
export type PageQuery = z.output<typeof pageQuery>;

/** A short list that always arrives whole. */
export function wholeList<Item>(items: Item[]): Page<Item> {
  return { items, next_cursor: null, total: items.length, total_capped: false };
}
