/** What to look a word up by: any two that are one slip apart have one of these in common. */
export function typoKeysOf(word: string): string[] {
  const letters = [...word];
  if (letters.length < 3) return [word];
  return [word, ...letters.map((_, index) => letters.toSpliced(index, 1).join(''))];
}

/** A slip is one letter that is wrong, missing or extra, or two neighbours swapped. */
export function isOneSlipApart(typed: string, meant: string): boolean {
  if (typed !== '' && typed[0] === meant[0]) return isOneSlipApart(typed.slice(1), meant.slice(1));
  const swapped = `${typed.charAt(1)}${typed.charAt(0)}${typed.slice(2)}`;
  return (
    typed.slice(1) === meant.slice(1) ||
    typed === meant.slice(1) ||
    typed.slice(1) === meant ||
    swapped === meant
  );
}
