import { certificateTexts } from '@yedina/contract/certificate-texts';
import { openMatterTexts } from '@yedina/contract/deletion-texts';
import { categoryNames } from '@yedina/contract/product';
import { account } from './texts/account';
import { cart } from './texts/cart';
import { certificates } from './texts/certificates';
import { checkout } from './texts/checkout';
import { common } from './texts/common';
import { favourites } from './texts/favourites';
import { inbox } from './texts/inbox';
import { market } from './texts/market';
import { moderator } from './texts/moderator';
import { money } from './texts/money';
import { nearby } from './texts/nearby';
import { nextSteps } from './texts/next-steps';
import { notes } from './texts/notes';
import { orderEvents } from './texts/order-events';
import { orderMoves } from './texts/order-moves';
import { orders } from './texts/orders';
import { payouts } from './texts/payouts';
import { photos } from './texts/photos';
import { places } from './texts/places';
import { privacy } from './texts/privacy';
import { products } from './texts/products';
import { projects } from './texts/projects';
import { qr } from './texts/qr';
import { refunds } from './texts/refunds';
import { reviews } from './texts/reviews';
import { scan } from './texts/scan';
import { search } from './texts/search';
import { seller } from './texts/seller';
import { settings } from './texts/settings';
import { shopForm } from './texts/shop-form';
import { states } from './texts/states';
import { tabs } from './texts/tabs';
import { voice } from './texts/voice';

/** Every text of the app: `t('cart.title')` reads `title` in `texts/cart.ts`. */
export const areas = {
  categories: categoryNames,
  certificate: certificateTexts,
  openMatters: openMatterTexts,
  account,
  cart,
  certificates,
  checkout,
  common,
  favourites,
  inbox,
  market,
  moderator,
  money,
  nearby,
  nextSteps,
  notes,
  orderEvents,
  orderMoves,
  orders,
  payouts,
  photos,
  places,
  privacy,
  products,
  projects,
  qr,
  refunds,
  reviews,
  scan,
  search,
  seller,
  settings,
  shopForm,
  states,
  tabs,
  voice,
};
