import type { Note } from '@yedina/contract/note';
import type { TFunction } from 'i18next';

/** A ready phrase in the reader's language, then the writer's own words as they were written. */
export function noteWords({ phrase, text }: Note, t: TFunction): string {
  return [phrase && t(`notes.${phrase}`), text].filter(Boolean).join('\n');
}

export function describeLatestNote(notes: Note[], t: TFunction): string | undefined {
  const latest = notes.at(-1);
  return latest && `${t(`notes.from_${latest.author}`)}.\n${noteWords(latest, t)}`;
}
