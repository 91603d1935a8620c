import type { Locale } from '@yedina/contract/locale';
import type { RefusalCode } from '../locales/refusals';
import { translate, type TextValues } from '../locales/translate';

/** A message for each refused field, to be worded once the reader's language is known. */
export type FieldMessages = Record<string, (locale: Locale) => string>;

/** A request that the rules turn down. Thrown inside a transaction, it also undoes it. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly values: TextValues = {},
    readonly fields?: FieldMessages,
  ) {
    super(code);
  }
}

export function fieldMessage(code: RefusalCode, values?: TextValues): FieldMessages[string] {
  return (locale) => translate(locale, `refusals.${code}`, values);
}

export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new Refusal('not_found');
  return row;
}
