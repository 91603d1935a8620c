import { allowedActions, type Move, type Party } from '@yedina/contract/moves';
import { Refusal } from '../errors/refusal';
import type { Account } from '../repositories/user.repository';

export interface Sides {
  buyerId: string;
  sellerId: string;
}

/** To anyone else the order or project does not exist. A moderator who bought is only its buyer. */
export function partyOf({ buyerId, sellerId }: Sides, user: Account): Party {
  if (buyerId === user.id) return 'buyer';
  if (sellerId === user.id) return 'seller';
  if (user.role === 'moderator') return 'moderator';
  throw new Refusal('not_found');
}

/** Tells "not yours to do" from "not now". */
export function requireMove<Action, Facts extends { status: string }>(
  moves: Move<Action, Facts>[],
  facts: Facts,
  action: Action,
  party: Party,
): void {
  if (!moves.some((move) => move.action === action && move.by.includes(party)))
    throw new Refusal('not_allowed');
  if (!allowedActions(moves, facts, party).includes(action)) throw new Refusal('wrong_status');
}
