import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns';
import { users } from './companies';

export const fileKind = pgEnum('file_kind', ['image', 'pdf', 'drawing']);
export type FileKind = (typeof fileKind.enumValues)[number];

export const files = pgTable(
  'files',
  {
    id: primaryId(),
    uploadedBy: uuid().references(() => users.id),
    name: text().notNull(),
    kind: fileKind().notNull(),
    contentType: text().notNull(),
    sizeBytes: integer().notNull(),
    /** False until a record refers to the file. */
    isAttached: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.uploadedBy),
    index('files_unattached')
      .on(table.createdAt)
      .where(sql`not ${table.isAttached}`),
  ],
);
