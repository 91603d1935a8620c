import { noteAuthors, readyPhrases } from '@yedina/contract/note';
import { sql } from 'drizzle-orm';
import { bigint, check, index, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { orders } from './order.schema';
import { projects } from './project.schema';
import { users } from './user.schema';

export const noteAuthorEnum = pgEnum('note_author', noteAuthors);
export const readyPhraseEnum = pgEnum('ready_phrase', readyPhrases);

export const notes = pgTable(
  'notes',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    orderId: uuid().references(() => orders.id, { onDelete: 'cascade' }),
    projectId: uuid().references(() => projects.id, { onDelete: 'cascade' }),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    author: noteAuthorEnum().notNull(),
    text: text(),
    phrase: readyPhraseEnum(),
    createdAt: timestamp(instant).notNull(),
  },
  (table) => [
    check('notes_have_one_subject', sql`num_nonnulls(${table.orderId}, ${table.projectId}) = 1`),
    check('notes_say_something', sql`num_nonnulls(${table.text}, ${table.phrase}) > 0`),
    index('notes_by_order').on(table.orderId),
    index('notes_by_project').on(table.projectId),
  ],
);
export type NoteRow = typeof notes.$inferSelect;
