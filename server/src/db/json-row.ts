import { Column, is, sql, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

/** The text that a `moment` column is read as. */
const isoText = (column: Column): SQL =>
  sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/**
 * Selects fields as one JSON object. For a page of wide rows, parsing that costs the server much less than
 * having Drizzle map each field.
 */
export function jsonRow<Fields extends Record<string, Column | SQL>>(
  fields: Fields,
): SQL<SelectResultFields<Fields>> {
  const pairs = Object.entries(fields).map(([name, field]) => {
    const isMoment = is(field, Column) && field.getSQLType().startsWith('timestamp');
    return sql`${sql.raw(`'${name}'`)}, ${isMoment ? isoText(field) : field}`;
  });
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}
