import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { notes } from '../db/note.schema';

export type NoteSubject = { orderId: string } | { projectId: string };

export async function insertNote(
  transaction: Transaction,
  note: typeof notes.$inferInsert,
): Promise<void> {
  await transaction.insert(notes).values(note);
}

export function countNotesBy(
  transaction: Transaction,
  authorId: string,
  subject: NoteSubject,
): Promise<number> {
  const isOnSubject =
    'orderId' in subject
      ? eq(notes.orderId, subject.orderId)
      : eq(notes.projectId, subject.projectId);
  return transaction.$count(notes, and(eq(notes.authorId, authorId), isOnSubject));
}
