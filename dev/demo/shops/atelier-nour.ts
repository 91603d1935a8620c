import type { DemoShop } from '../demo-shop';

export const atelierNour: DemoShop = {
  name: 'Atelier Nour',
  associationName: 'Association Argile et Fleur d’Oranger',
  description:
    'Nous sommes neuf à tourner, émailler et peindre dans une cour de Nabeul, à l’ombre d’un bigaradier. Nos motifs viennent des vieux carreaux de la ville : bleu cobalt, jaune citron et vert olive. Chaque pièce passe deux fois au four avant de partir chez vous.',
  lat: 36.46,
  lng: 10.73,
  governorate: 'Nabeul',
  iban: 'TN5908000000000000000161',
  shippingMillimes: 7_000,
  contact: 'atelier.nour@example.com',
  products: [
    {
      title: 'Vase à deux anses en céramique de Nabeul',
      category: 'pottery',
      priceMillimes: 89_000,
      stock: 14,
      description:
        'Vase tourné en faïence blanche, puis peint à main levée de fleurs cobalt, jaunes et vertes. Il mesure 34 cm de haut et son intérieur émaillé garde l’eau des bouquets. Lavez-le à la main, à l’eau tiède.',
      pictures: ['nabeul-vase', 'nabeul-vase-detail', 'nabeul-vase-setting'],
    },
    {
      title: 'Grand plat aux poissons peint à la main',
      category: 'pottery',
      priceMillimes: 54_000,
      stock: 18,
      description:
        'Trois poissons porte-bonheur tournent au fond de ce plat en céramique de 32 cm. Son émail convient au couscous comme aux fruits, et deux trous au dos permettent de l’accrocher. Il passe au lave-vaisselle.',
      pictures: ['fish-plate'],
    },
    {
      title: 'Trois bols à lablabi émaillés',
      category: 'pottery',
      priceMillimes: 45_500,
      stock: 24,
      description:
        'Un bol bleu, un jaune et un vert, chacun avec sa frise tracée au pinceau. En céramique épaisse de 16 cm de diamètre, ils gardent longtemps la soupe au chaud. Ils s’empilent et passent au lave-vaisselle.',
      pictures: ['glazed-bowls'],
    },
    {
      title: 'Cruche modelée, façon poterie de Sejnane',
      category: 'pottery',
      priceMillimes: 62_000,
      stock: 10,
      description:
        'Cruche montée sans tour, polie au coquillage et décorée à l’ocre rouge et au jus de lentisque. Elle mesure 28 cm et se prête aux fleurs séchées. La terre n’est pas émaillée : un chiffon sec suffit.',
      pictures: ['sejnane-jug'],
    },
    {
      title: 'Tableau de six carreaux de faïence',
      category: 'home_decor',
      priceMillimes: 78_000,
      stock: 9,
      description:
        'Six carreaux peints un à un, dont les rosaces se rejoignent comme sur les murs d’un patio. Le cadre en hêtre mesure 24 × 34 cm et arrive avec son attache. Nettoyez-le avec une éponge humide.',
      pictures: ['tile-panel'],
    },
  ],
};
