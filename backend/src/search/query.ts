import { glossary, trueOfEverything } from './glossary';
import { isOneSlipApart } from './typos';
import { plainWords, stemOf } from './words';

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

/** Each as its stems, joined by spaces. */
function namesIn(line: string): string[] {
  return line.split(',').map((name) => meaningfulWords(name).map(stemOf).join(' '));
}

/** Each name in the glossary, with all the names of the same thing. */
const namesakes = new Map<string, string[]>();
for (const names of [...glossary, ...trueOfEverything].map(namesIn)) {
  for (const name of names) namesakes.set(name, [...(namesakes.get(name) ?? []), ...names]);
}

const glossaryWords = [...namesakes.keys()].filter((name) => !name.includes(' '));
const idleNames = new Set(trueOfEverything.flatMap(namesIn));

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
  const telling = terms.filter(({ stem }) => !idleNames.has(stem));
  return telling.length > 0 ? telling : terms;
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
  // "Bague" is a ring, even when only bags are on sale.
  if (namesakes.has(stem)) return [];
  return [...glossaryWords, ...catalogueWords].filter((word) => isOneSlipApart(stem, word));
}
