import type { Locale } from './locale';

/** One text in the three languages, side by side so that none can be left out. */
export type Text = Record<Locale, string>;

/** A text that depends on a count, in every plural form that each language has. */
export interface CountedText {
  fr: Record<'one' | 'other', string>;
  ar: Record<'zero' | 'one' | 'two' | 'few' | 'many' | 'other', string>;
  en: Record<'one' | 'other', string>;
}

export type Texts = Record<string, Text | CountedText>;

/** What i18next's types need in order to check keys and their `{{values}}`. */
export type Resources<Areas extends Record<string, Texts>> = {
  [Area in keyof Areas]: {
    [Key in keyof Areas[Area]]: Areas[Area][Key]['en'] extends { other: infer Plural }
      ? Plural
      : Areas[Area][Key]['en'];
  };
};
