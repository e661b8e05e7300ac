import { bigint, integer, timestamp, uuid } from 'drizzle-orm/pg-core';

export const id = () => uuid().primaryKey().defaultRandom();

/** Has no default, because every time comes from the server's `Clock`. */
export const moment = () => timestamp({ withTimezone: true, precision: 3 });

/** Order of insertion, for paging: two rows can share a millisecond. */
export const sequence = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();

/** Rises with every change, so that clients can drop an event that arrives late. */
export const revision = () => integer().notNull().default(1);
