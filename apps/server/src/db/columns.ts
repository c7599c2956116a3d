import { customType, uuid } from 'drizzle-orm/pg-core';
import type { IsPrimaryKey, NotNull, HasDefault } from 'drizzle-orm';
import type { PgUUIDBuilderInitial } from 'drizzle-orm/pg-core';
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
