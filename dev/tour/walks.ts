import type { Visit } from './visit';
import { walkAsArtisan, walkAsNewArtisan } from './walks/artisan';
import { walkAsGuest } from './walks/guest';
import { walkAsModerator } from './walks/moderator';
import { walkAsShopper } from './walks/shopper';

/** In this order, on one demo: each finds what those before it left. */
export const walks: Record<string, (visit: Visit) => Promise<void>> = {
  guest: walkAsGuest,
  shopper: walkAsShopper,
  'new-artisan': walkAsNewArtisan,
  artisan: walkAsArtisan,
  moderator: walkAsModerator,
};
