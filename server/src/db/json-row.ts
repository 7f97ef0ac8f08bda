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
  const columns = Object.entries(fields).map(([name, field]) => {
    const isMoment = is(field, Column) && field.getSQLType().startsWith('timestamp');
    return sql`${isMoment ? isoText(field) : field} as ${sql.identifier(name)}`;
  });
  // Quicker than json_build_object, which looks up the type of every key in every row.
  return sql`(select to_json(fields) from (select ${sql.join(columns, sql`, `)}) fields)`;
}
