import type { Visit } from './visit';
import { walkAsArtisan, walkAsNewArtisan } from './walks/artisan';
import { walkAsBusiness } from './walks/business';
import { walkAtAFair } from './walks/fair';
import { walkAsGuest } from './walks/guest';
import { walkAsModerator } from './walks/moderator';
import { walkAsShopper } from './walks/shopper';
import { walkWebPages } from './walks/web-pages';

/** In this order, on one demo: each finds what those before it left. */
export const walks: Record<string, (visit: Visit) => Promise<void>> = {
  guest: walkAsGuest,
  shopper: walkAsShopper,
  'new-artisan': walkAsNewArtisan,
  artisan: walkAsArtisan,
  fair: walkAtAFair,
  business: walkAsBusiness,
  moderator: walkAsModerator,
  web: walkWebPages,
};
