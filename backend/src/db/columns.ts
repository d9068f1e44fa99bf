import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` column that is read and written as an ISO 8601 string, as the API sends it. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  // PostgreSQL refuses offsets beyond 15:59, which ISO 8601 allows.
  toDriver: (value) => new Date(value).toISOString(),
  fromDriver: (value) => new Date(value).toISOString(),
});

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
