import type { DemoShop } from '../demo-shop';

export const ghorza: DemoShop = {
  name: 'غرزة وجلد',
  associationName: 'جمعية إبرة الورد بأريانة',
  description:
    'تجمع ورشتنا في أريانة أربعة من صنّاع الجلد وست مطرّزات حول طاولة واحدة. نقصّ الجلد المدبوغ بالنباتات ونخيطه باليد، ونطرّز بالحرير ورد أريانة وياسمينها. نصنع قطعًا قليلة تدوم سنوات.',
  lat: 36.87,
  lng: 10.19,
  governorate: 'Ariana',
  iban: 'TN5903000000000000000315',
  shippingMillimes: 6_000,
  contact: 'ghorza@example.com',
  products: [
    {
      title: 'حقيبة كتف من الجلد مطرّزة بالياسمين',
      category: 'bags',
      priceMillimes: 148_000,
      stock: 10,
      description:
        'حقيبة من جلد البقر بلون العسل، مخيطة باليد وعلى غطائها غصن ياسمين مطرّز. مقاسها 24 في 21 سم وحزامها قابل للتعديل. تُدهن بمرهم الجلد مرتين في السنة.',
      pictures: ['leather-satchel'],
    },
    {
      title: 'بلغة جلد مطرّزة',
      category: 'gifts',
      priceMillimes: 55_000,
      stock: 18,
      description:
        'بلغة صفراء من جلد الماعز الليّن، مطرّزة بخيط الحرير ونعلها مخيط باليد. تناسب المقاسين 38 و39. تُمسح بقطعة قماش جافة.',
      pictures: ['leather-balgha'],
    },
    {
      title: 'حقيبة سهرة من المخمل بتطريز ذهبي',
      category: 'bags',
      priceMillimes: 72_000,
      stock: 5,
      description:
        'حقيبة صغيرة من المخمل الأخضر، مطرّزة بالخيط الذهبي والعدس على طريقة كسوة العروس. مقاسها 24 في 16 سم ولها سلسلة رفيعة. تُحفظ في كيسها القطني.',
      pictures: ['velvet-clutch'],
    },
    {
      title: 'جبة من الكتان مطرّزة بالحرير',
      category: 'textiles',
      priceMillimes: 265_000,
      stock: 2,
      description:
        'جبة صيفية واسعة من الكتان الأزرق، يستغرق تطريز صدرها عشرة أيام. مقاسها موحّد وطولها 125 سم. تُغسل باليد وتُكوى على ظهر القماش.',
      pictures: ['linen-jebba'],
    },
    {
      title: 'مفرش طاولة مطرّز بورد أريانة',
      category: 'textiles',
      priceMillimes: 88_000,
      stock: 0,
      description:
        'مفرش مستدير من الكتان الأبيض، عليه إكليل من الورد وحافته مطرّزة بالإبرة. قطره 90 سم. يُغسل بماء فاتر ويُكوى وهو رطب.',
      pictures: ['rose-tablecloth'],
    },
  ],
};
