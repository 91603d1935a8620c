/** How a user stands to one order or project. */
export const parties = ['buyer', 'seller', 'moderator'] as const;
export type Party = (typeof parties)[number];

/** One row of a transition table. Whatever no row allows is refused. */
export interface Move<Action, Facts extends { status: string }> {
  action: Action;
  by: readonly Party[];
  from: readonly Facts['status'][];
  onlyIf?: (facts: Facts) => boolean;
}

export function allowedActions<Action, Facts extends { status: string }>(
  moves: Move<Action, Facts>[],
  facts: Facts,
  party: Party,
): Action[] {
  return moves
    .filter(
      ({ by, from, onlyIf }) =>
        by.includes(party) && from.includes(facts.status) && (onlyIf?.(facts) ?? true),
    )
    .map(({ action }) => action);
}
