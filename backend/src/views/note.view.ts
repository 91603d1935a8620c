import type { Note } from '@yedina/contract/note';
import type { NoteRow } from '../db/note.schema';

export function toNote({ author, text, phrase, createdAt }: NoteRow): Note {
  return { author, text, phrase, createdAt: createdAt.toISOString() };
}
