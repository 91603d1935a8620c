import type { DemoShop } from '../demo-shop';

export const sadaKairouan: DemoShop = {
  name: 'سدى القيروان',
  associationName: 'جمعية خيوط الأسوار للنسيج',
  description:
    'نحن اثنتا عشرة نسّاجة نعمل في دار قديمة قرب أسوار القيروان. نغزل الصوف ونصبغه بالفوّة والنيلة وقشر الرمان، ثم ننسجه على النول عقدةً بعد عقدة. تعلّمنا الرسوم من أمهاتنا، وتضيف إليها كل واحدة منا لمستها.',
  lat: 35.68,
  lng: 10.1,
  governorate: 'Kairouan',
  iban: 'TN5917000000000000000233',
  shippingMillimes: 12_000,
  contact: 'sada@example.com',
  products: [
    {
      title: 'زربية قيروانية من الصوف معقودة باليد',
      category: 'textiles',
      priceMillimes: 680_000,
      stock: 8,
      description:
        'زربية من الصوف الخالص يتوسطها محراب أحمر وتحيط به حواشٍ زرقاء وعاجية. مقاسها 100 في 150 سم، ويستغرق نسجها ستة أسابيع. تُكنس في اتجاه الوبر وتُبعد عن الشمس المباشرة.',
      pictures: ['kairouan-rug', 'kairouan-rug-detail'],
    },
    {
      title: 'مخدة مرقوم بشراريب',
      category: 'home_decor',
      priceMillimes: 58_000,
      stock: 16,
      description:
        'وجهها مرقوم من الصوف بمعيّنات ملوّنة، وظهرها من القطن بسحّاب مخفي. مقاسها 45 في 45 سم وتصلك بحشوتها. يُغسل الغلاف باليد بماء بارد.',
      pictures: ['margoum-cushion'],
    },
    {
      title: 'فوطة حمّام من القطن المخطط',
      category: 'textiles',
      priceMillimes: 29_500,
      stock: 30,
      description:
        'فوطة خفيفة من القطن بخطوط بيضاء وأهداب معقودة باليد، تصلح للحمّام والبحر. مقاسها متر في مترين وتجفّ بسرعة. تُغسل في الآلة على 30 درجة وتزداد نعومة مع كل غسلة.',
      pictures: ['striped-fouta'],
    },
    {
      title: 'حقيبة كليم بمقبضين من الجلد',
      category: 'bags',
      priceMillimes: 84_000,
      stock: 11,
      description:
        'ننسج قطعة الكليم على قياس الحقيبة، ثم نبطّنها بالقطن ونركّب لها مقبضين من الجلد. مقاسها 38 في 36 سم وفيها جيب داخلي. تُنظّف بفرشاة ناعمة.',
      pictures: ['kilim-tote'],
    },
    {
      title: 'نسيج حائطي «شمس السباسب»',
      category: 'textiles',
      priceMillimes: 125_000,
      stock: 8,
      description:
        'شمس تغيب خلف التلال، منسوجة من صوف مصبوغ بالنباتات ومعلّقة على غصن زيتون. عرضه 45 سم وطوله 70 سم مع الأهداب. يكفي نفضه برفق من حين إلى آخر.',
      pictures: ['wall-weaving'],
    },
  ],
};
