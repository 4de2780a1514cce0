/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- Drizzle infers the column builder types. */
import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** 64 bits, because a 32-bit column overflows at ₹2.15 crore. */
export const paise = () => bigint({ mode: 'number' });

/** Has no default: every time comes from the injected clock. */
export const instant = () => timestamp({ withTimezone: true });

/** An increasing number, for references that people quote and for keyset paging. */
export const sequenceNumber = (startWith = 1) =>
  bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity({ startWith });
