import type { Texts } from '@yedina/contract/texts';

/** Short texts that stand in for data in an answer. */
export const wordTexts = {
  unnamedUser: { fr: 'Membre', ar: 'عضو', en: 'Member' },
  formerUser: { fr: 'Ancien utilisateur', ar: 'مستخدم سابق', en: 'Former user' },
  inPersonSale: { fr: 'Achat sur place', ar: 'شراء على عين المكان', en: 'In-person purchase' },
  paymentDescription: {
    fr: 'Commande {{reference}} · {{shop}}',
    ar: 'الطلب {{reference}} · {{shop}}',
    en: 'Order {{reference}} · {{shop}}',
  },
} satisfies Texts;
