import type { Texts } from '@yedina/contract/texts';

/** Plain-language drafts that describe what the code does. An operator has a lawyer read them. */
export const legalTexts = {
  privacy: { fr: 'Vos données', ar: 'الخصوصية', en: 'Privacy' },
  terms: { fr: 'Conditions d’utilisation', ar: 'شروط الاستعمال', en: 'Terms of use' },

  operatorHeading: { fr: 'Qui sommes-nous', ar: 'من نحن', en: 'Who we are' },
  operator: {
    fr: 'Yedina est géré par {{name}}. Pour toute question, écrivez à {{contact}}.',
    ar: 'تدير {{name}} تطبيق يدينا. لأي سؤال، راسلنا على {{contact}}.',
    en: 'Yedina is run by {{name}}. With any question, write to {{contact}}.',
  },
  keptHeading: { fr: 'Ce que nous gardons', ar: 'ما نحتفظ به', en: 'What we keep' },
  kept: {
    fr: 'De Google ou Facebook : votre nom, votre photo et votre e-mail. Nous n’y publions jamais rien. Nous gardons aussi vos réglages, favoris, commandes, adresses de livraison, projets, messages et avis, et pour un vendeur sa boutique et son compte bancaire. Nous ne demandons rien sur le handicap de quiconque et ne voyons jamais votre carte.',
    ar: 'من Google أو Facebook: اسمك وصورتك وبريدك الإلكتروني، ولا ننشر هناك شيئا أبدا. نحتفظ أيضا بإعداداتك ومفضلتك وطلباتك وعناوين التوصيل ومشاريعك ورسائلك وتقييماتك، وللبائع بمتجره وحسابه البنكي. لا نسأل عن إعاقة أي شخص، ولا نرى بطاقتك البنكية أبدا.',
    en: 'From Google or Facebook: your name, photo and e-mail. We never post anything there. We also keep your settings, favourites, orders, delivery addresses, projects, notes and reviews, and for a seller the shop and its bank account. We ask nothing about anyone’s disability, and never see your card.',
  },
  seenHeading: { fr: 'Qui voit quoi', ar: 'من يرى ماذا', en: 'Who sees what' },
  seen: {
    fr: 'Une commande ou un projet n’est visible que de ses deux parties et des modérateurs. Un compte bancaire n’est montré qu’à qui doit y verser de l’argent. Un avis porte un prénom et une initiale. Le repère d’une boutique est arrondi à environ 1 km. Pour un paiement en ligne, le service de paiement reçoit votre nom, votre e-mail et votre téléphone. Nous ne vendons aucune donnée et n’affichons aucune publicité.',
    ar: 'لا يرى الطلب أو المشروع إلا طرفاه والمشرفون. لا يظهر الحساب البنكي إلا لمن عليه الدفع إليه. يحمل التقييم الاسم الأول وحرفا من اللقب. يُقرَّب مكان المتجر إلى نحو كيلومتر. عند الدفع الإلكتروني تتلقى خدمة الدفع اسمك وبريدك وهاتفك. لا نبيع أي بيانات ولا نعرض إعلانات.',
    en: 'An order or a project is seen only by its two parties and by moderators. A bank account is shown only to whoever must pay into it. A review carries a first name and an initial. A shop’s pin is rounded to about 1 km. For an online payment, the payment service receives your name, e-mail and phone. We sell no data and show no advertising.',
  },
  phoneHeading: { fr: 'Sur votre téléphone', ar: 'في هاتفك', en: 'On your phone' },
  phone: {
    fr: 'Votre position sert à trouver les ateliers proches, et n’est pas conservée. Le lieu de prise de vue est effacé de vos photos. La dictée et la lecture à voix haute passent par les services de votre téléphone : votre voix ne nous parvient pas. Vous pouvez refuser chaque autorisation et continuer.',
    ar: 'يُستعمل موقعك للعثور على الورشات القريبة ولا يُحفظ. يُمحى مكان التصوير من صورك. الإملاء والقراءة بصوت عالٍ تتم عبر خدمات هاتفك، ولا يصلنا صوتك. يمكنك رفض أي إذن ومواصلة الاستعمال.',
    en: 'Your location is used to find nearby workshops, and is not kept. The place where a photo was taken is erased from it. Dictation and read-aloud use your phone’s own services: your voice does not reach us. You can refuse each permission and carry on.',
  },
  deletionHeading: { fr: 'Supprimer votre compte', ar: 'حذف حسابك', en: 'Deleting your account' },
  deletion: {
    fr: 'La suppression est immédiate et définitive. Votre profil, vos photos, vos messages et votre boutique disparaissent, et vos avis deviennent anonymes. Les commandes non payées sont annulées. Vos achats payés continuent ; vos ventes non expédiées sont annulées et remboursées. Pour la comptabilité, les commandes, avec leur adresse, leur projet, leurs paiements et leur certificat, sont gardées 10 ans puis effacées. Un compte bancaire et un contact restent tant qu’une somme est due.',
    ar: 'الحذف فوري ونهائي. يُمحى ملفك وصورك ورسائلك ومتجرك، وتصبح تقييماتك بلا اسم. تُلغى الطلبات غير المدفوعة. تتواصل مشترياتك المدفوعة، وتُلغى مبيعاتك غير المرسلة وتُعاد مبالغها. لأغراض المحاسبة تُحفظ الطلبات بعناوينها ومشاريعها ودفعاتها وشهاداتها 10 سنوات ثم تُمحى. يبقى حساب بنكي ووسيلة تواصل ما دام هناك مبلغ مستحق.',
    en: 'Deletion is immediate and final. Your profile, photos, notes and shop go, and your reviews become anonymous. Unpaid orders are cancelled. Your paid purchases carry on; your unshipped sales are cancelled and refunded. For accounting, orders, with their address, project, payments and certificate, are kept for 10 years and then erased. A bank account and a contact stay for as long as money is owed.',
  },
  rightsHeading: { fr: 'Vos droits', ar: 'حقوقك', en: 'Your rights' },
  rights: {
    fr: 'Vous pouvez demander à voir ou à corriger vos données, ou vous opposer à leur usage, en écrivant à {{contact}}. Vous pouvez aussi saisir l’INPDP, l’autorité tunisienne de protection des données.',
    ar: 'يمكنك طلب الاطلاع على بياناتك أو تصحيحها أو الاعتراض على استعمالها بمراسلة {{contact}}. ويمكنك أيضا التوجه إلى الهيئة الوطنية لحماية المعطيات الشخصية.',
    en: 'You can ask to see or correct your data, or object to its use, by writing to {{contact}}. You can also turn to the INPDP, Tunisia’s data protection authority.',
  },

  serviceHeading: { fr: 'Ce que fait Yedina', ar: 'ما يقدّمه يدينا', en: 'What Yedina does' },
  service: {
    fr: 'Yedina vous met en relation avec des artisans et des ateliers d’associations de personnes handicapées. Vous achetez à la boutique, qui reçoit la totalité du prix.',
    ar: 'يربطك يدينا بحرفيين وورشات تابعة لجمعيات الأشخاص ذوي الإعاقة. أنت تشتري من المتجر، وهو يتلقى الثمن كاملا.',
    en: 'Yedina connects you with artisans and workshops from associations of people with disabilities. You buy from the shop, which receives the whole price.',
  },
  buyingHeading: { fr: 'Acheter', ar: 'الشراء', en: 'Buying' },
  buying: {
    fr: 'Le total affiché, livraison comprise, est celui que vous payez. Une commande non payée est annulée après 7 jours. Si la boutique ne répond pas en 7 jours, vous pouvez annuler. Un colis compte comme livré quand vous le confirmez, ou 14 jours après son envoi.',
    ar: 'المجموع المعروض، مع التوصيل، هو ما تدفعه. يُلغى الطلب غير المدفوع بعد 7 أيام. إن لم يردّ المتجر خلال 7 أيام يمكنك الإلغاء. يُعتبر الطرد مسلَّما عندما تؤكد ذلك، أو بعد 14 يوما من إرساله.',
    en: 'The total shown, shipping included, is what you pay. An unpaid order is cancelled after 7 days. If the shop does not answer in 7 days, you can cancel. A parcel counts as delivered when you confirm it, or 14 days after it was sent.',
  },
  problemsHeading: {
    fr: 'En cas de problème',
    ar: 'عند حدوث مشكلة',
    en: 'When something goes wrong',
  },
  problems: {
    fr: 'Une commande refusée ou annulée est remboursée en entier : par nous si elle a été payée en ligne, par la boutique si elle l’a été par virement. Avant la livraison, signalez tout problème depuis la commande. Après, écrivez à la boutique ou à {{contact}}. Vos droits de consommateur, dont la rétractation, restent entiers.',
    ar: 'يُعاد مبلغ الطلب المرفوض أو الملغى كاملا: منّا إن دُفع إلكترونيا، ومن المتجر إن دُفع بتحويل. قبل التسليم أبلغ عن أي مشكلة من صفحة الطلب، وبعده راسل المتجر أو {{contact}}. تبقى حقوقك كمستهلك، ومنها حق العدول، محفوظة.',
    en: 'A rejected or cancelled order is refunded in full: by us if it was paid online, by the shop if by transfer. Before delivery, report any problem from the order. Afterwards, write to the shop or to {{contact}}. Your rights as a consumer, withdrawal included, are unaffected.',
  },
  sellingHeading: { fr: 'Vendre', ar: 'البيع', en: 'Selling' },
  selling: {
    fr: 'Un modérateur vérifie chaque boutique. Vendez seulement ce que vous fabriquez, et décrivez-le fidèlement. L’argent payé en ligne vous est versé après la livraison ; un virement vous arrive directement.',
    ar: 'يتحقق مشرف من كل متجر. بِع ما تصنعه فقط، وصِفه بأمانة. يُحوَّل إليك المال المدفوع إلكترونيا بعد التسليم، أما التحويل البنكي فيصلك مباشرة.',
    en: 'A moderator verifies each shop. Sell only what you make, and describe it truthfully. Money paid online is sent to you after delivery; a transfer reaches you directly.',
  },
  businessHeading: { fr: 'Entreprises', ar: 'المؤسسات', en: 'Businesses' },
  business: {
    fr: 'Un devis est le prix total, livraison comprise. Un certificat d’impact atteste un achat, sans effet juridique ou fiscal. Il devient nul si la commande est refusée ou annulée.',
    ar: 'عرض السعر هو الثمن الكامل مع التوصيل. تثبت شهادة الأثر عملية شراء دون أثر قانوني أو جبائي، وتصبح لاغية إذا رُفض الطلب أو أُلغي.',
    en: 'A quote is the whole price, delivery included. An impact certificate attests a purchase, with no legal or tax effect. It becomes void if the order is rejected or cancelled.',
  },
  conductHeading: { fr: 'Respect', ar: 'الاحترام', en: 'Respect' },
  conduct: {
    fr: 'Insultes, tromperie et contenus illégaux sont interdits. Un modérateur peut masquer un avis ou un produit, et suspendre une boutique.',
    ar: 'يُمنع السبّ والغش والمحتوى المخالف للقانون. يمكن للمشرف إخفاء تقييم أو منتج، وإيقاف متجر.',
    en: 'Insults, deceit and illegal content are forbidden. A moderator can hide a review or a product, and suspend a shop.',
  },
} satisfies Texts;
