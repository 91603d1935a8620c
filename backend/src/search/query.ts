import { glossary } from './glossary';
import { plainWords, stemOf, typoKeysOf } from './words';

/** One thing asked for. A product has to match every term, each in any of its ways. */
export interface Term {
  stem: string;
  /** As typed, if it is the last word and so perhaps unfinished. */
  beginning?: string;
  /** Too many words are one letter from a shorter one, or begin like it, for any guess to be good. */
  isLongEnoughToGuess?: boolean;
}

const mostTerms = 8;
const smallWords = new Set(
  plainWords(
    'à au aux avec d de des du en et l la le les pour un une an and for in of the with من في على مع و',
  ),
);

function meaningfulWords(text: string): string[] {
  const words = plainWords(text);
  const meaningful = words.filter((word) => !smallWords.has(word));
  return meaningful.length > 0 ? meaningful : words;
}

/** Each name in the glossary, as stems joined by spaces, with all the names of the same thing. */
const namesakes = new Map<string, string[]>();
for (const line of glossary) {
  const names = line.split(',').map((name) => meaningfulWords(name).map(stemOf).join(' '));
  for (const name of names) namesakes.set(name, [...(namesakes.get(name) ?? []), ...names]);
}

const glossaryWords = [...namesakes.keys()].filter((name) => !name.includes(' '));
const glossaryWordsByTypo = new Map<string, string[]>();
for (const word of glossaryWords) {
  for (const key of typoKeysOf(word))
    glossaryWordsByTypo.set(key, [...(glossaryWordsByTypo.get(key) ?? []), word]);
}

export function termsOf(text: string): Term[] {
  const words = meaningfulWords(text).slice(0, mostTerms);
  const terms: Term[] = [];
  for (const [index, word] of words.entries()) {
    const stem = stemOf(word);
    const beginning = index === words.length - 1 ? word : undefined;
    const pair = `${terms.at(-1)?.stem} ${stem}`;
    if (namesakes.has(pair)) terms.splice(-1, 1, { stem: pair });
    else terms.push({ stem, beginning, isLongEnoughToGuess: word.length >= 4 });
  }
  return terms;
}

/** `catalogueWords` are real words near the terms. Given them, each term also forgives a typo. */
export function toTsQuery(terms: Term[], catalogueWords?: string[]): string {
  const clauses = terms.map((term) => {
    const meant = [term.stem];
    if (term.isLongEnoughToGuess) meant.push(...completionsOf(term));
    if (term.isLongEnoughToGuess && catalogueWords) meant.push(...nearWords(term, catalogueWords));
    const names = new Set(meant.flatMap((word) => namesakes.get(word) ?? word));
    // Words hold letters and digits alone, so none can be read as an operator.
    const ways = [...names].map((name) => name.replaceAll(' ', ' & '));
    return `(${[...ways, ...(term.beginning ? [`${term.beginning}:*`] : [])].join(' | ')})`;
  });
  return clauses.join(' & ');
}

function completionsOf({ stem, beginning }: Term): string[] {
  if (!beginning || namesakes.has(stem)) return [];
  return glossaryWords.filter((word) => word.startsWith(beginning));
}

function nearWords({ stem }: Term, catalogueWords: string[]): string[] {
  const keys = typoKeysOf(stem);
  return [
    ...keys.flatMap((key) => glossaryWordsByTypo.get(key) ?? []),
    ...catalogueWords.filter((word) => typoKeysOf(word).some((key) => keys.includes(key))),
  ];
}
