import type { Texts } from '@yedina/contract/texts';

/** Plain-language drafts that describe what the code does. An operator has a lawyer read them. */
export const legalTexts = {
  privacy: { fr: 'Vos données', ar: 'الخصوصية', en: 'Privacy' },
  terms: { fr: 'Conditions d’utilisation', ar: 'شروط الاستعمال', en: 'Terms of use' },

  operatorHeading: { fr: 'Qui sommes-nous ?', ar: 'من نحن', en: 'Who we are' },
  operator: {
    fr: 'Yedina est géré par {{name}}. Pour toute question, écrivez à {{contact}}.',
    ar: 'تدير {{name}} تطبيق يدينا. لأي سؤال، يمكنك مراسلتنا على {{contact}}.',
    en: 'Yedina is run by {{name}}. If you have a question, write to {{contact}}.',
  },
  keptHeading: { fr: 'Ce que nous gardons', ar: 'ما نحتفظ به', en: 'What we keep' },
  kept: {
    fr: 'De Google ou Facebook, nous gardons votre nom, votre photo et votre e-mail. Nous n’y publions jamais rien. Nous gardons aussi vos réglages, favoris, commandes, adresses de livraison, projets, messages et avis. Si vous vendez, nous gardons les informations de votre boutique et son RIB. Nous ne posons aucune question sur le handicap et ne voyons jamais votre carte bancaire.',
    ar: 'من Google أو Facebook، نحتفظ باسمك وصورتك وبريدك الإلكتروني، ولا ننشر هناك شيئا أبدا. نحتفظ أيضا بإعداداتك ومفضلتك وطلباتك وعناوين التوصيل ومشاريعك ورسائلك وتقييماتك. إن كان لك متجر فنحتفظ بمعلوماته ورقم حسابه البنكي. لا نسأل عن إعاقة أي شخص، ولا نرى بطاقتك البنكية أبدا.',
    en: 'From Google or Facebook, we keep your name, photo and e-mail. We never post anything there. We also keep your settings, favourites, orders, delivery addresses, projects, messages and reviews. If you sell, we keep your shop’s information and bank details. We ask nothing about anyone’s disability, and never see your bank card.',
  },
  seenHeading: { fr: 'Qui voit quoi', ar: 'من يرى ماذا', en: 'Who sees what' },
  seen: {
    fr: 'Une commande ou un projet n’est visible que par l’acheteur, la boutique et les modérateurs. Un RIB n’est montré qu’à la personne qui doit y envoyer de l’argent. Un avis affiche un prénom et l’initiale du nom. Le repère d’une boutique est placé à environ 1 km près. Pour un paiement en ligne, le service de paiement reçoit votre nom, votre e-mail et votre numéro de téléphone. Nous ne vendons aucune donnée et n’affichons aucune publicité.',
    ar: 'لا يرى الطلب أو المشروع إلا المشتري والمتجر والمشرفون. لا يظهر رقم الحساب البنكي إلا لمن عليه إرسال مال إليه. يظهر التقييم بالاسم والحرف الأول من اللقب. مكان المتجر على الخريطة تقريبي، في حدود كيلومتر. عند الدفع الإلكتروني تتلقى خدمة الدفع اسمك وبريدك الإلكتروني ورقم هاتفك. لا نبيع أي معطيات ولا نعرض أي إشهار.',
    en: 'An order or a project is seen only by the buyer, the shop and moderators. Bank details are shown only to whoever must pay into that account. A review shows a first name and an initial. A shop’s pin is rounded to about 1 km. For an online payment, the payment service receives your name, e-mail and phone number. We sell no data and show no advertising.',
  },
  phoneHeading: { fr: 'Sur votre téléphone', ar: 'في هاتفك', en: 'On your phone' },
  phone: {
    fr: 'Votre position sert à trouver les ateliers proches, et n’est pas conservée. Le lieu de prise de vue est effacé de vos photos. La dictée et la lecture à voix haute passent par les services de votre téléphone : votre voix ne nous parvient pas. Vous pouvez refuser chaque autorisation et continuer.',
    ar: 'يُستعمل موقعك للعثور على الورشات القريبة ولا يُحفظ. يُحذف مكان التصوير من صورك. يتم الإملاء والقراءة بصوت عالٍ عبر خدمات هاتفك، ولا يصلنا صوتك. يمكنك رفض أي إذن ومواصلة الاستعمال.',
    en: 'Your location is used to find nearby workshops, and is not kept. The place where a photo was taken is erased from it. Dictation and read-aloud use your phone’s own services: your voice does not reach us. You can refuse each permission and carry on.',
  },
  deletionHeading: { fr: 'Supprimer votre compte', ar: 'حذف حسابك', en: 'Deleting your account' },
  deletion: {
    fr: 'La suppression est immédiate et définitive. Votre profil, vos photos, vos messages et votre boutique sont supprimés, et vos avis deviennent anonymes. Les commandes non payées sont annulées. Vos achats payés suivent leur cours. Vos ventes non expédiées sont annulées et remboursées. Pour la comptabilité, nous gardons les commandes 10 ans, avec leur adresse, leur projet, leurs paiements et leur certificat, puis nous les supprimons. Nous gardons aussi un RIB et un contact tant qu’une somme est due.',
    ar: 'الحذف فوري ونهائي. يُحذف ملفك الشخصي وصورك ورسائلك ومتجرك، وتصبح تقييماتك بلا اسم. تُلغى الطلبات غير المدفوعة. تبقى مشترياتك المدفوعة جارية. تُلغى مبيعاتك التي لم تُرسل ويتم إرجاع مبالغها. للمحاسبة، نحتفظ بالطلبات مدة 10 سنوات، مع عناوينها ومشاريعها ودفعاتها وشهاداتها، ثم نحذفها. ونحتفظ برقم الحساب البنكي ووسيلة تواصل ما دام هناك مبلغ لم يُدفع.',
    en: 'Deletion is immediate and final. Your profile, photos, messages and shop are deleted, and your reviews become anonymous. Unpaid orders are cancelled. Your paid purchases go ahead. Your unshipped sales are cancelled and refunded. For accounting, we keep orders for 10 years, with their address, project, payments and certificate, and then delete them. We also keep bank and contact details for as long as money is owed.',
  },
  rightsHeading: { fr: 'Vos droits', ar: 'حقوقك', en: 'Your rights' },
  rights: {
    fr: 'Vous pouvez demander à voir ou à corriger vos données, ou vous opposer à leur usage, en écrivant à {{contact}}. Vous pouvez aussi vous adresser à l’INPDP, l’Instance nationale de protection des données personnelles.',
    ar: 'يمكنك طلب الاطلاع على معطياتك أو تصحيحها أو الاعتراض على استعمالها بمراسلة {{contact}}. ويمكنك أيضا التوجه إلى الهيئة الوطنية لحماية المعطيات الشخصية.',
    en: 'You can ask to see or correct your data, or object to its use, by writing to {{contact}}. You can also turn to the INPDP, Tunisia’s data protection authority.',
  },

  serviceHeading: { fr: 'Ce que fait Yedina', ar: 'ما يقدّمه تطبيق يدينا', en: 'What Yedina does' },
  service: {
    fr: 'Yedina vous met en relation avec des artisans et des ateliers d’associations de personnes handicapées. Vous achetez à la boutique, qui reçoit la totalité du prix.',
    ar: 'يربطك تطبيق يدينا بحرفيين وورشات من جمعيات الأشخاص ذوي الإعاقة. يتم الشراء من المتجر، وهو يتلقى الثمن كاملا.',
    en: 'Yedina connects you with artisans and workshops from associations of people with disabilities. You buy from the shop, which receives the full price.',
  },
  buyingHeading: { fr: 'Acheter', ar: 'الشراء', en: 'Buying' },
  buying: {
    fr: 'Le total affiché, livraison comprise, est celui que vous payez. Une commande non payée est annulée après 7 jours. Si la boutique ne répond pas dans les 7 jours, vous pouvez annuler. Un colis est considéré comme livré quand vous le confirmez, ou 14 jours après son expédition.',
    ar: 'المجموع المعروض، باعتبار التوصيل، هو المبلغ المطلوب. يُلغى الطلب غير المدفوع بعد 7 أيام. إن لم يردّ المتجر خلال 7 أيام فيمكنك الإلغاء. يُعتبر الطرد مسلَّما عند تأكيدك استلامه، أو بعد 14 يوما من إرساله.',
    en: 'The total shown, shipping included, is what you pay. An unpaid order is cancelled after 7 days. If the shop does not answer within 7 days, you can cancel. A parcel counts as delivered when you confirm it, or 14 days after it was shipped.',
  },
  problemsHeading: {
    fr: 'En cas de problème',
    ar: 'عند حدوث مشكلة',
    en: 'When something goes wrong',
  },
  problems: {
    fr: 'Une commande refusée ou annulée est remboursée en entier : par nous si elle a été payée en ligne, par la boutique si elle a été payée par virement. Avant la livraison, signalez tout problème sur la page de la commande. Après, écrivez à la boutique ou à {{contact}}. Vous gardez tous vos droits de consommateur, dont le droit de rétractation.',
    ar: 'يتم إرجاع كامل مبلغ الطلب المرفوض أو الملغى: نتولى ذلك إن دُفع إلكترونيا، ويتولاه المتجر إن دُفع بتحويل. قبل التسليم، يمكنك الإبلاغ عن مشكلة من صفحة الطلب. بعد التسليم، يمكنك مراسلة المتجر أو {{contact}}. تبقى حقوق المستهلك محفوظة لك، ومنها حق العدول عن الشراء.',
    en: 'A rejected or cancelled order is refunded in full: by us if it was paid online, by the shop if it was paid by transfer. Before delivery, report any problem on the order’s page. Afterwards, write to the shop or to {{contact}}. You keep all your rights as a consumer, including the right to withdraw from a purchase.',
  },
  sellingHeading: { fr: 'Vendre', ar: 'البيع', en: 'Selling' },
  selling: {
    fr: 'Un modérateur vérifie chaque boutique. Vendez seulement ce que vous fabriquez, et décrivez-le fidèlement. L’argent payé en ligne vous est versé après la livraison. Un virement arrive directement sur votre compte bancaire.',
    ar: 'يتولى المشرف توثيق كل متجر. يجب أن تكون المنتجات من صنعك، وأن يكون وصفها صادقا. تُصرف لك المبالغ المدفوعة إلكترونيا بعد التسليم، أما التحويل البنكي فيصلك مباشرة.',
    en: 'A moderator verifies each shop. Sell only what you make, and describe it truthfully. Money paid online is sent to you after delivery; a transfer reaches you directly.',
  },
  businessHeading: { fr: 'Entreprises', ar: 'المؤسسات', en: 'Businesses' },
  business: {
    fr: 'Un devis indique le prix total, livraison comprise. Un certificat d’impact atteste un achat, sans effet juridique ou fiscal. Il n’est plus valide si la commande est refusée ou annulée.',
    ar: 'عرض السعر هو الثمن الجملي باعتبار التوصيل. تثبت شهادة الأثر عملية شراء، وليس لها مفعول قانوني أو جبائي. تصبح الشهادة لاغية إذا رُفض الطلب أو أُلغي.',
    en: 'A quote is the total price, shipping included. An impact certificate confirms a purchase, with no legal or tax effect. It becomes void if the order is rejected or cancelled.',
  },
  conductHeading: { fr: 'Respect', ar: 'الاحترام', en: 'Respect' },
  conduct: {
    fr: 'Insultes, tromperie et contenus illégaux sont interdits. Un modérateur peut masquer un avis ou un produit, et suspendre une boutique.',
    ar: 'يُمنع السبّ والغش والمحتوى المخالف للقانون. يمكن للمشرف إخفاء تقييم أو منتج، وإيقاف متجر.',
    en: 'Insults, deceit and illegal content are forbidden. A moderator can hide a review or a product, and suspend a shop.',
  },
} satisfies Texts;
