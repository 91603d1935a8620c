import { describeProblem } from '@yedina/contract/problems';
import type { z } from 'zod';
import { Refusal, type FieldMessages } from './refusal';

const mostFieldsNamed = 100;

/** The value as the schema reads it, or a refusal that names each faulty field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  // A request without a body says the same as an empty one.
  const result = schema.safeParse(input ?? {}, { reportInput: true });
  if (result.success) return result.data;

  const fields: FieldMessages = {};
  for (const issue of result.error.issues.slice(0, mostFieldsNamed)) {
    fields[issue.path.join('.')] ??= (locale): string => describeProblem(issue, locale);
  }
  throw new Refusal('invalid_input', {}, fields);
}
