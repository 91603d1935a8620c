import type { Texts } from './texts';

/** The words of the PDF that the phone renders, and of the page that vouches for it. */
export const certificateTexts = {
  title: { fr: 'Certificat d’impact', ar: 'شهادة أثر', en: 'Impact certificate' },
  number: { fr: 'Numéro', ar: 'الرقم', en: 'Number' },
  issuedOn: { fr: 'Date du paiement', ar: 'تاريخ الدفع', en: 'Date of payment' },
  buyer: { fr: 'Acheteur', ar: 'المشتري', en: 'Buyer' },
  workshop: { fr: 'Atelier', ar: 'الورشة', en: 'Workshop' },
  association: { fr: 'Association', ar: 'الجمعية', en: 'Association' },
  amount: { fr: 'Montant payé', ar: 'المبلغ المدفوع', en: 'Amount paid' },
  pieces: { fr: 'Pièces', ar: 'عدد القطع', en: 'Pieces' },
  disclaimer: {
    fr: 'Ce certificat atteste un achat. Ce n’est pas une facture, et il n’a aucun effet juridique ou fiscal.',
    ar: 'تثبت هذه الشهادة عملية شراء. ليست فاتورة، وليس لها أي مفعول قانوني أو جبائي.',
    en: 'This certificate confirms a purchase. It is not an invoice, and it has no legal or tax effect.',
  },
} as const satisfies Texts;
