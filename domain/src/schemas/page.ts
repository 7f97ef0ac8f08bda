import * as z from 'zod/mini';
import { LIMITS } from '../limits';
import { because } from './fields';

export const pageQuery = z.object({
  cursor: z.optional(z.string().check(z.maxLength(300, because('cursor_invalid')))),
  limit: z._default(
    z.pipe(z.coerce.number(), z.int().check(z.minimum(1), z.maximum(LIMITS.page))),
    LIMITS.defaultPage,
  ),
});
export type PageQuery = z.output<typeof pageQuery>;

export function pageOf<Item extends z.ZodMiniType>(
  item: Item,
): z.ZodMiniObject<{ items: z.ZodMiniArray<Item>; nextCursor: z.ZodMiniNullable<z.ZodMiniString<string>> }> {
  return z.object({ items: z.array(item), nextCursor: z.nullable(z.string()) });
}
