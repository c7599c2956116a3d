import { sql, type HasDefault, type IsPrimaryKey, type NotNull, type SQL } from 'drizzle-orm';
import { customType, uuid, type PgUUIDBuilderInitial } from 'drizzle-orm/pg-core';
import { v7 as newId } from 'uuid';

export { newId };

/** Instants are ISO strings everywhere above the database, as in the API. Milliseconds keep cursors exact. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

/** Ids made here grow with time, so rows of one millisecond still sort in the order that they were made. */
export function primaryId(): HasDefault<IsPrimaryKey<NotNull<PgUUIDBuilderInitial<''>>>> {
  return uuid().primaryKey().$defaultFn(newId);
}

/** SQL for `text` in lower case and without accents, so that "zoe" finds "Zoë". */
export function folded(text: SQL): SQL {
  return sql`lower(regexp_replace(normalize(${text}, nfkd), '[\u0300-\u036f]', '', 'g'))`;
}
