/** To two decimals; 0 when nobody has rated. */
export function averageRating(rated: { starsTotal: number; ratingCount: number }): number {
  return rated.ratingCount === 0
    ? 0
    : Math.round((100 * rated.starsTotal) / rated.ratingCount) / 100;
}
