import {z} from 'zod';

export const pageQuerySchema = z.object({
  offset: z.coerce.number().int().min(0).max(100_000_000).default(0),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export type Page<Item> = {items: Item[]; nextOffset: number | null};

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{items: z.ZodArray<Item>; nextOffset: z.ZodNullable<z.ZodInt>}> {
  return z.object({items: z.array(itemSchema), nextOffset: z.int().nullable()});
}

/** `readRows` is asked for one row more than the page holds, which shows whether another page follows. */
export function readPage<Item>(
  {offset, limit}: PageQuery,
  readRows: (range: PageQuery) => Item[],
): Page<Item> {
  const rows = readRows({offset, limit: limit + 1});
  return {
    items: rows.slice(0, limit),
    nextOffset: rows.length > limit ? offset + limit : null,
  };
}
