import type { DemoShop } from '../demo-shop';
import { atelierNour } from './atelier-nour';
import { darEnnesri } from './dar-ennesri';
import { ghorza } from './ghorza';
import { laVoliereBleue } from './la-voliere-bleue';
import { perleEtBurin } from './perle-et-burin';
import { saafElWaha } from './saaf-el-waha';
import { sadaKairouan } from './sada-kairouan';
import { veinesDOlivier } from './veines-d-olivier';

/** The order matters: the demo's history and reviews name shops and products by their place. */
export const demoShops: DemoShop[] = [
  atelierNour,
  sadaKairouan,
  perleEtBurin,
  saafElWaha,
  veinesDOlivier,
  ghorza,
  laVoliereBleue,
  darEnnesri,
];
