import { customType, timestamp, uuid } from 'drizzle-orm/pg-core';

export const ownId = () => uuid().primaryKey().defaultRandom();

/** Times have no default: they come from the injected clock. */
export const moment = () => timestamp({ withTimezone: true, precision: 3 });

export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });
export const searchVector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** Text that sorts alphabetically in every script. */
export const collatedText = customType<{ data: string }>({
  dataType: () => 'text COLLATE "und-x-icu"',
});
