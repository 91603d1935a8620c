import { z } from 'zod';
import { textSchema, timestampSchema } from './fields';
import { limits } from './limits';
import { problem } from './problems';

/** Sent by name, so that each side reads them in its own language. */
export const readyPhrases = [
  'write_only',
  'when',
  'ships_soon',
  'needs_more_time',
  'confirm_address',
  'transfer_made',
  'thanks',
] as const;
export type ReadyPhrase = (typeof readyPhrases)[number];

export const noteAuthors = ['buyer', 'seller'] as const;

export const noteSchema = z.object({
  author: z.enum(noteAuthors),
  text: z.string().nullable(),
  phrase: z.enum(readyPhrases).nullable(),
  createdAt: timestampSchema,
});
export type Note = z.infer<typeof noteSchema>;

export const noteTextSchema = textSchema(1, limits.reasonLength);

export const newNoteSchema = z
  .object({ text: noteTextSchema.optional(), phrase: z.enum(readyPhrases).optional() })
  .refine(({ text, phrase }) => text !== undefined || phrase !== undefined, {
    ...problem('required'),
    path: ['text'],
  });
export type NewNote = z.infer<typeof newNoteSchema>;
