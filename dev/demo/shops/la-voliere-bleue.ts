import type { DemoShop } from '../demo-shop';

export const laVoliereBleue: DemoShop = {
  name: 'La Volière Bleue',
  associationName: 'Association Souffle et Marteau',
  description:
    'Entre La Marsa et Sidi Bou Saïd, notre atelier réunit trois métiers : le fil de fer, le verre soufflé et le cuivre. On y entend les marteaux le matin et le four l’après-midi. Tout notre verre vient de bouteilles collectées dans le quartier.',
  lat: 36.88,
  lng: 10.32,
  governorate: 'Tunis',
  iban: 'TN5908000000000000000161',
  shippingMillimes: 9_500,
  products: [
    {
      title: 'Cage de Sidi Bou Saïd blanche et bleue',
      category: 'home_decor',
      priceMillimes: 135_000,
      stock: 9,
      description:
        'Chaque volute de cette cage décorative est courbée à la pince, puis fixée sur un socle en bois peint. Elle mesure 55 cm et accueille une plante ou une guirlande. Gardez-la à l’abri de la pluie.',
      pictures: ['birdcage'],
    },
    {
      title: 'Carafe et deux verres en verre soufflé',
      category: 'home_decor',
      priceMillimes: 74_000,
      stock: 13,
      description:
        'Soufflés à la bouche dans du verre recyclé turquoise, ils gardent leurs petites bulles. La carafe contient un litre et chaque verre 20 cl. Réservez-les aux boissons fraîches et lavez-les à la main.',
      pictures: ['glass-carafe'],
    },
    {
      title: 'Lanterne en cuivre ajouré',
      category: 'home_decor',
      priceMillimes: 158_000,
      stock: 4,
      description:
        'Des centaines de jours percés au poinçon laissent passer la lumière d’une bougie. La lanterne mesure 40 cm et s’ouvre par une petite porte en arc. Du citron et du sel ravivent le cuivre.',
      pictures: ['copper-lantern'],
    },
    {
      title: 'Zazoua en cuivre martelé',
      category: 'gifts',
      priceMillimes: 48_000,
      stock: 15,
      description:
        'La petite cafetière du café arabe, martelée dans une feuille de cuivre et étamée à l’intérieur. Elle contient 35 cl, soit quatre tasses. Chauffez-la à feu doux et lavez-la sans éponge abrasive.',
      pictures: ['copper-coffee-pot'],
    },
    {
      title: 'Mrach en verre soufflé et laiton',
      category: 'gifts',
      priceMillimes: 64_000,
      stock: 1,
      description:
        'Cet aspersoir parfume d’eau de fleur d’oranger le café et les mains des invités. Sa panse en verre grenat est peinte à l’or et son col de laiton se dévisse. Haut de 26 cm, il se rince à l’eau claire.',
      pictures: ['glass-sprinkler'],
    },
  ],
};
