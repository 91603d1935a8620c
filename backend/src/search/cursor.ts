import { z } from 'zod';
import { parseInput } from '../errors/parse-input';

/** How far a search has got: with which spelling, in which part of the text, and after which row. */
export interface SearchPlace {
  spelling: 'typed' | 'corrected';
  within: 'title' | 'rest' | 'anything';
  after: string;
}

const cursorSchema = z.object({
  cursor: z
    .string()
    .transform((cursor) => cursor.split('.'))
    .pipe(
      z.tuple([z.enum(['typed', 'corrected']), z.enum(['title', 'rest', 'anything']), z.string()]),
    ),
});

export function readSearchCursor(cursor: string): SearchPlace {
  const [spelling, within, after] = parseInput(cursorSchema, { cursor }).cursor;
  return { spelling, within, after };
}

export function writeSearchCursor({ spelling, within, after }: SearchPlace): string {
  return [spelling, within, after].join('.');
}
