/** Milliseconds, like `Date`, so that a time survives the round trip through a page cursor. */
export const instant = { withTimezone: true, precision: 3 } as const;
