import { customType } from 'drizzle-orm/pg-core';

export const TIMESTAMP_TYPE = 'timestamp with time zone';

/** A `timestamptz` column that is read and written as an ISO 8601 string, as the API sends it. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => TIMESTAMP_TYPE,
  // PostgreSQL refuses offsets beyond 15:59, which ISO 8601 allows.
  toDriver: (value) => new Date(value).toISOString(),
  fromDriver: (value) => new Date(value).toISOString(),
});

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
