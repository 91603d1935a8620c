import type { DemoShop } from '../demo-shop';

export const veinesDOlivier: DemoShop = {
  name: 'Veines d’Olivier',
  associationName: 'Association Les Copeaux de Sfax',
  description:
    'Nous travaillons le bois des oliviers de Sfax qui ne donnent plus de fruits. Il sèche deux ans sous notre hangar avant de passer au tour et à la gouge. Nos sept tourneurs suivent son veinage, si bien qu’aucune pièce ne ressemble à une autre.',
  lat: 34.76,
  lng: 10.74,
  governorate: 'Sfax',
  iban: 'TN5917000000000000000233',
  shippingMillimes: 8_000,
  contact: 'veines.olivier@example.com',
  products: [
    {
      title: 'Mortier et pilon en bois d’olivier',
      category: 'gifts',
      priceMillimes: 39_000,
      stock: 20,
      description:
        'Tourné dans un seul bloc, ce mortier est assez lourd pour l’ail, le carvi et le tabel. Il mesure 14 cm de diamètre et son pilon 18 cm. Rincez-le sans le laisser tremper, puis huilez-le de temps en temps.',
      pictures: ['olive-mortar'],
    },
    {
      title: 'Planche à découper en bois d’olivier',
      category: 'home_decor',
      priceMillimes: 47_000,
      stock: 17,
      description:
        'Une planche épaisse qui garde le contour de la branche, pour découper ou pour servir. Elle mesure environ 42 × 22 cm et se suspend par un lacet de cuir. Lavez-la à la main et séchez-la debout.',
      pictures: ['olive-board'],
    },
    {
      title: 'Saladier en olivier et ses couverts',
      category: 'home_decor',
      priceMillimes: 112_000,
      stock: 2,
      description:
        'Saladier de 28 cm creusé dans la souche, là où le veinage est le plus serré. Il est fini à la cire d’abeille, comme ses deux couverts. Évitez le lave-vaisselle.',
      pictures: ['olive-bowl'],
    },
    {
      title: 'Couffin cadeau, quatre ustensiles de cuisine',
      category: 'gifts',
      priceMillimes: 52_000,
      stock: 9,
      description:
        'Deux cuillères, une spatule et une fourchette en olivier de 30 cm, poncées jusqu’à être douces en main. Nous les offrons dans un petit couffin de palme noué d’un ruban. Une goutte d’huile par mois suffit à les entretenir.',
      pictures: ['olive-utensils'],
    },
    {
      title: 'Pot à miel et sa cuillère',
      category: 'gifts',
      priceMillimes: 34_500,
      stock: 12,
      description:
        'Pot rond en bois d’olivier, avec son couvercle et sa cuillère à rainures. Haut de 12 cm, il contient 250 g de miel. Lavez-le à l’eau tiède et essuyez-le aussitôt.',
      pictures: ['olive-honey-pot'],
    },
  ],
};
