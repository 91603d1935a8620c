import type { DemoShop } from '../demo-shop';

export const perleEtBurin: DemoShop = {
  name: 'Perle et Burin',
  associationName: 'Association L’Établi de la Médina',
  description:
    'Notre établi se trouve au fond d’une impasse de la médina de Tunis, à deux pas du souk des orfèvres. À cinq, nous découpons, ciselons et sertissons des bijoux en argent inspirés des anciennes parures de mariée. Nous les faisons assez légers pour être portés tous les jours.',
  lat: 36.8,
  lng: 10.17,
  governorate: 'Tunis',
  iban: 'TN5903000000000000000315',
  shippingMillimes: 0,
  contact: 'perle.burin@example.com',
  products: [
    {
      title: 'Pendentif khomsa en argent et corail',
      category: 'jewelry',
      priceMillimes: 118_000,
      stock: 15,
      description:
        'Khomsa en argent 925 ornée de filigrane, avec un cabochon de corail au creux de la paume. Elle mesure 4 cm et se porte sur sa chaîne de 50 cm. Un chiffon doux lui rend son éclat.',
      pictures: ['khomsa-pendant'],
    },
    {
      title: 'Boucles d’oreilles croissant à perles de corail',
      category: 'jewelry',
      priceMillimes: 86_000,
      stock: 12,
      description:
        'Deux croissants d’argent ciselé, d’où pendent cinq gouttes de corail. Chaque boucle mesure 5 cm et ne pèse que 4 g. Gardez ces bijoux à l’écart du parfum.',
      pictures: ['crescent-earrings'],
    },
    {
      title: 'Bracelet large en argent ciselé',
      category: 'jewelry',
      priceMillimes: 195_000,
      stock: 2,
      description:
        'Bracelet en argent 925 gravé de losanges au burin et serti de corail. Il est large de 3 cm, pour un diamètre intérieur de 6,5 cm. Rangez-le dans sa pochette pour qu’il ne ternisse pas.',
      pictures: ['silver-bangle'],
    },
    {
      title: 'Fibule khlel, collection Bijoux de mariée',
      category: 'jewelry',
      priceMillimes: 98_000,
      stock: 6,
      description:
        'La fibule qui retenait le drapé des mariées ferme aujourd’hui un châle ou un manteau. Elle est en argent gravé, rehaussé d’émail et de corail, et mesure 9 cm. Essuyez-la à sec.',
      pictures: ['silver-fibula'],
    },
    {
      title: 'Collier de corail à trois rangs',
      category: 'jewelry',
      priceMillimes: 340_000,
      stock: 0,
      description:
        'Trois rangs de perles de corail enfilées sur soie, avec un petit poisson d’argent en pendentif. Le rang le plus court mesure 42 cm. Retirez-le avant la baignade et rangez-le à plat.',
      pictures: ['coral-necklace'],
    },
  ],
};
