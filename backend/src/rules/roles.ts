import type { Account } from '../repositories/user.repository';

/** Whether a user may see what a shop keeps from the public. */
export function isInsider(viewer: Account | null, shop: { ownerId: string }): boolean {
  return viewer?.id === shop.ownerId || viewer?.role === 'moderator';
}
