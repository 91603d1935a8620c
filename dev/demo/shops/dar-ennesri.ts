import type { DemoShop } from '../demo-shop';

export const darEnnesri: DemoShop = {
  name: 'دار النسري',
  associationName: 'جمعية قطرة وزهرة بزغوان',
  description:
    'عند سفح جبل زغوان نقطف زهر النسري كل ربيع ونقطّره في قطّار من النحاس. وفي بقية السنة نصنع الصابون بزيت الزيتون، ونصبّ الشموع في أوانٍ من الفخار نشكّلها بأيدينا. نغلّف كل طلب كما نغلّف هدية.',
  lat: 36.4,
  lng: 10.14,
  governorate: 'Zaghouan',
  iban: 'TN5917000000000000000233',
  shippingMillimes: 6_500,
  contact: 'dar.ennesri@example.com',
  products: [
    {
      title: 'صندوق هدايا «ربيع زغوان»',
      category: 'gifts',
      priceMillimes: 69_000,
      stock: 25,
      description:
        'صندوق خشبي فيه قارورة ماء نسري وقطعتا صابون وشمعة من شمع النحل. مقاسه 22 في 28 سم ويصلك جاهزًا للإهداء. يُحفظ في مكان بارد وجاف.',
      pictures: ['gift-box'],
    },
    {
      title: 'صابون بزيت الزيتون، ثلاث قطع',
      category: 'gifts',
      priceMillimes: 21_000,
      stock: 40,
      description:
        'ثلاث قطع مصنوعة على البارد: بالنسري، وبالإكليل، وبالحليب والعسل. تزن كل قطعة 100 غرام وتجفّ ستة أسابيع قبل بيعها. اتركها تجفّ بعد كل استعمال لتدوم أطول.',
      pictures: ['olive-soaps'],
    },
    {
      title: 'شمعة بالياسمين في إناء فخار',
      category: 'home_decor',
      priceMillimes: 27_500,
      stock: 16,
      description:
        'شمعة من شمع النحل بعطر الياسمين، مصبوبة في إناء من الفخار قطره 10 سم. تشتعل نحو 35 ساعة. قصّ الفتيل قبل كل إشعال، واحتفظ بالإناء بعد أن تنتهي.',
      pictures: ['clay-candle'],
    },
    {
      title: 'مبخرة فخار بغطاء مخرّم',
      category: 'pottery',
      priceMillimes: 33_000,
      stock: 7,
      description:
        'مبخرة من الفخار المطلي بالأخضر والأصفر، يتصاعد البخور من ثقوب قبّتها. ارتفاعها 20 سم. ضع قليلًا من الرمل تحت الفحم، ولا تنظّفها حتى تبرد.',
      pictures: ['incense-burner'],
    },
    {
      title: 'ماء النسري المقطّر',
      category: 'gifts',
      priceMillimes: 24_000,
      stock: 20,
      description:
        'ماء زهر النسري من قطاف هذا الربيع، يعطّر القهوة وكعك الورقة. نعبّئه في فاشكة من الزجاج سعتها نصف لتر. يُحفظ بعيدًا عن الضوء، وفي الثلاجة بعد فتحه.',
      pictures: ['eglantine-water'],
    },
  ],
};
