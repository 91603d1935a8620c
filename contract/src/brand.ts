/** Yedina's mark, a khomsa in a medina door, for the app, its web pages and its documents. */
export const mark = {
  viewBox: '0 0 100 120',
  arch: 'M14 120V80C7 72 4 63 4 53 4 28 27 10 50 0 73 10 96 28 96 53 96 63 93 72 86 80V120Z',
  hand: 'M33.5 68V42a5 5 0 0 1 10 0V60h1.5V34a5 5 0 0 1 10 0V60h1.5V42a5 5 0 0 1 10 0V68C69 63 74 61.5 79 64 73.5 68 73.5 75 71.5 82 68.5 93 60 99 50 99 40 99 31.5 93 28.5 82 26.5 75 26.5 68 21 64 26 61.5 31 63 33.5 68Z',
  diamond: 'M50 70 58 79.5 50 89 42 79.5Z',
} as const;

export function markSvg(archColour: string, handColour: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${mark.viewBox}" aria-hidden="true"><path d="${mark.arch}" fill="${archColour}"/><path d="${mark.hand}" fill="${handColour}"/><path d="${mark.diamond}" fill="${archColour}"/></svg>`;
}
