import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns';
import { users } from './companies';

/** One row per phone number, which is stored only as an HMAC. */
export const otpChallenges = pgTable(
  'otp_challenges',
  {
    phoneHash: text().primaryKey(),
    /** Null once the code is used or the number is locked. */
    codeHash: text(),
    expiresAt: instant().notNull(),
    wrongTryCount: integer().notNull().default(0),
    lockedUntil: instant(),
    recentSendTimes: instant().array().notNull().default([]),
    recentFailureTimes: instant().array().notNull().default([]),
  },
  (table) => [index().on(table.expiresAt)],
);

/** One signed-in device. Revoking a session deletes its row. */
export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** The refresh token that was presented last. Only it and its successors are valid. */
    lastUsedTokenHash: text(),
    pushToken: text().unique(),
    refreshedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.refreshedAt)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    predecessorHash: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.sessionId), index().on(table.createdAt)],
);
