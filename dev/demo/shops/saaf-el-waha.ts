import type { DemoShop } from '../demo-shop';

export const saafElWaha: DemoShop = {
  name: 'سعف الواحة',
  associationName: 'جمعية ضفائر النخيل بقابس',
  description:
    'ورشتنا في قلب واحة شنني بقابس، حيث نجمع السعف ونجفّفه تحت الشمس. نضفره شرائط طويلة ثم نخيط منها القفاف والحقائب، ونصنع من الحلفاء قطعًا للبيت. لا نستعمل إلا الإبرة والخيط والصبر.',
  lat: 33.87,
  lng: 10.07,
  governorate: 'Gabes',
  iban: 'TN5908000000000000000161',
  shippingMillimes: 8_500,
  products: [
    {
      title: 'قفة من سعف النخيل بكرات الصوف',
      category: 'bags',
      priceMillimes: 42_000,
      stock: 22,
      description:
        'قفة متينة للسوق والبحر، مضفورة من سعف النخيل ومطرّزة بالصوف الملوّن. عرضها 48 سم وارتفاعها 30 سم، ومقبضاها مكسوّان بالجلد. تُمسح بقطعة قماش مبللة وتُجفّف في الظل.',
      pictures: ['palm-basket'],
    },
    {
      title: 'حقيبة مستديرة من السعف بحزام جلدي',
      category: 'bags',
      priceMillimes: 49_000,
      stock: 14,
      description:
        'ضفيرة واحدة تدور من الوسط إلى الحافة، مع حزام كتف وقفل من الجلد. قطرها 24 سم وهي مبطّنة بالقطن. تُحفظ بعيدًا عن الرطوبة.',
      pictures: ['round-palm-bag'],
    },
    {
      title: 'ثلاثة أطباق حائطية من الحلفاء',
      category: 'home_decor',
      priceMillimes: 66_000,
      stock: 7,
      description:
        'أطباق من الحلفاء الملفوفة بخيوط ملوّنة، تُعلّق على الحائط أو يُقدَّم فيها الخبز. أقطارها 40 و30 و24 سم. تُنظّف بفرشاة جافة.',
      pictures: ['halfa-plates'],
    },
    {
      title: 'مروحة سعف تقليدية',
      category: 'gifts',
      priceMillimes: 12_500,
      stock: 35,
      description:
        'مروحة الصيف كما عرفناها في بيوت جدّاتنا، من سعف مصبوغ ومقبض من الجريد. طولها 40 سم. رشّها بقليل من الماء لتبقى ليّنة.',
      pictures: ['palm-fan'],
    },
    {
      title: 'ثريّا من الحلفاء المضفورة',
      category: 'home_decor',
      priceMillimes: 95_000,
      stock: 1,
      description:
        'غطاء مصباح من الحلفاء ينشر ضوءًا دافئًا من بين ضفائره. قطره 42 سم، ويصلك مع سلك طوله متر ونصف. يُستعمل مع مصباح لا يسخن ويُنفض عنه الغبار بفرشاة.',
      pictures: ['halfa-lamp'],
    },
  ],
};
