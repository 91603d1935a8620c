import type { Texts } from '@yedina/contract/texts';

export const products = {
  add: { fr: 'Ajouter un produit', ar: 'إضافة منتج', en: 'Add a product' },
  new: { fr: 'Nouveau produit', ar: 'منتج جديد', en: 'New product' },
  edit: { fr: 'Modifier le produit', ar: 'تعديل المنتج', en: 'Edit the product' },
  seeMine: { fr: 'Voir mes produits', ar: 'عرض منتجاتي', en: 'See my products' },
  emptyTitle: {
    fr: 'Tout commence par une photo',
    ar: 'كل شيء يبدأ بصورة',
    en: 'It all starts with a photo',
  },
  emptyMessage: {
    fr: 'Photographiez une de vos pièces, donnez-lui un nom et un prix.',
    ar: 'تكفي صورة لإحدى قطعك، مع اسمها وثمنها.',
    en: 'Photograph one of your pieces, then give it a name and a price.',
  },
  status_draft: { fr: 'Brouillon', ar: 'مسودة', en: 'Draft' },
  status_published: { fr: 'En vente', ar: 'معروض للبيع', en: 'For sale' },
  status_hidden: { fr: 'Masqué', ar: 'مخفي', en: 'Hidden' },
  status_moderated: {
    fr: 'Masqué par un modérateur',
    ar: 'أخفاه مشرف',
    en: 'Hidden by a moderator',
  },
  hiddenByModerator: {
    fr: 'Un modérateur a masqué ce produit : {{reason}}',
    ar: 'أخفى المشرف هذا المنتج: {{reason}}',
    en: 'A moderator hid this product: {{reason}}',
  },

  title: { fr: 'Nom du produit', ar: 'اسم المنتج', en: 'Title' },
  category: { fr: 'Catégorie', ar: 'الصنف', en: 'Category' },
  price: { fr: 'Prix', ar: 'الثمن', en: 'Price' },
  priceHelp: {
    fr: 'En dinars, par exemple 45,500.',
    ar: 'بالدينار، مثل 45,500.',
    en: 'In dinars, such as 45.500.',
  },
  stock: { fr: 'Pièces en stock', ar: 'الكمية المتوفرة', en: 'Pieces in stock' },
  description: {
    fr: 'Description (facultatif)',
    ar: 'الوصف (اختياري)',
    en: 'Description (optional)',
  },
  descriptionHelp: {
    fr: 'Matière, taille et couleurs : tout le monde ne voit pas la photo.',
    ar: 'المادة والمقاس والألوان، لمن لا يرى الصورة.',
    en: 'Material, size and colours: not everyone can see the photo.',
  },
  publish: { fr: 'Publier', ar: 'نشر', en: 'Publish' },
  published: {
    fr: 'Votre produit est en vente',
    ar: 'منتجك معروض للبيع',
    en: 'Your product is now for sale',
  },
  saveDraft: { fr: 'Enregistrer le brouillon', ar: 'حفظ كمسودة', en: 'Save as a draft' },
  saveHidden: { fr: 'Enregistrer sans publier', ar: 'حفظ دون نشر', en: 'Save without publishing' },
  hide: { fr: 'Retirer de la vente', ar: 'سحب من البيع', en: 'Remove from sale' },
  discard: { fr: 'Supprimer ce brouillon', ar: 'حذف هذه المسودة', en: 'Delete this draft' },
  discardChanges: {
    fr: 'Abandonner les modifications',
    ar: 'التخلي عن التعديلات',
    en: 'Discard the changes',
  },

  untitled: { fr: 'Sans nom', ar: 'بلا اسم', en: 'Untitled' },
  onThisPhone: { fr: 'À terminer', ar: 'غير مكتمل', en: 'Unfinished' },
  changesUnsent: {
    fr: 'Modifications non envoyées',
    ar: 'تعديلات لم تُرسل',
    en: 'Changes not sent',
  },
  waitingForNetwork: { fr: 'En attente d’envoi', ar: 'في انتظار الإرسال', en: 'Waiting to upload' },
  uploading: { fr: 'Envoi en cours', ar: 'جارٍ الإرسال', en: 'Uploading' },
  uploadingMessage: {
    fr: 'Si la connexion est coupée, rien n’est perdu.',
    ar: 'إن انقطع الاتصال فلن يضيع شيء.',
    en: 'If the connection drops, nothing is lost.',
  },
  earlierEdits: {
    fr: 'Des modifications de la dernière fois seront aussi enregistrées : {{fields}}. Vérifiez-les.',
    ar: 'ستُحفظ أيضا تعديلات من المرة السابقة: {{fields}}. يُرجى التثبت منها.',
    en: 'Changes from last time will be saved too: {{fields}}. Check them.',
  },
} as const satisfies Texts;
