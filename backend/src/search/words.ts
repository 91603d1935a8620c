import { plainDigits } from '@yedina/contract/typing';

const sameLetters: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ٱ: 'ا',
  ڨ: 'ق',
  ڤ: 'ق',
  گ: 'ق',
  ک: 'ك',
};
const longestWord = 30;

/** The words of a text without case, accents, vowel marks, letter variants or the Arabic article. */
export function plainWords(text: string): string[] {
  const plain = plainDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}|ـ/gu, '');
  const words = plain.match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.map((word) =>
    [...word]
      .slice(0, longestWord)
      .map((letter) => sameLetters[letter] ?? letter)
      .join('')
      // Twice, so that a word which itself begins like the article comes out the same with one.
      .replace(/^(?:[وبفك]?ال|لل)(?:ال)?(?=..)/, ''),
  );
}

/** What a word's singular, plural and feminine share. It need not be a word itself. */
export function stemOf(plainWord: string): string {
  return plainWord
    .replace(/(?<=..)(?:ات|ه)$/, '')
    .replace(/(?<=.[^e])aux$/, 'al')
    .replace(/(?<=...)[esx]+$/, '')
    .replace(/(?<=...)y$/, 'i');
}

/** What a text can be found by. Changing how words are folded means indexing every product again. */
export function searchWordsOf(...texts: string[]): string[] {
  // Arabic writes "and", "with" and "for" onto the next word, where each looks like a first letter.
  const words = plainWords(texts.join(' ')).flatMap((word) =>
    /^[وبل].../.test(word) ? [word, word.slice(1)] : word,
  );
  return [...new Set(words.map(stemOf))].toSorted();
}
