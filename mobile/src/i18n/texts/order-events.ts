import type { Texts } from '@yedina/contract/texts';

export const orderEvents = {
  placed: { fr: 'Commande passée', ar: 'سُجّل الطلب', en: 'Order placed' },
  reminded: { fr: 'Rappel envoyé', ar: 'أُرسل تذكير', en: 'Reminder sent' },
  paid: { fr: 'Paiement reçu', ar: 'تم الدفع', en: 'Payment received' },
  accepted: { fr: 'Acceptée par la boutique', ar: 'قَبِله المتجر', en: 'Accepted by the shop' },
  shipped: { fr: 'Colis expédié', ar: 'أُرسل الطرد', en: 'Parcel shipped' },
  delivered: { fr: 'Livraison confirmée', ar: 'تم تأكيد التسليم', en: 'Delivery confirmed' },
  rejected: { fr: 'Refusée par la boutique', ar: 'رفضه المتجر', en: 'Rejected by the shop' },
  cancelled_by_buyer: {
    fr: 'Annulée par l’acheteur',
    ar: 'ألغاه المشتري',
    en: 'Cancelled by the buyer',
  },
  cancelled_by_seller: {
    fr: 'Annulée par la boutique',
    ar: 'ألغاه المتجر',
    en: 'Cancelled by the shop',
  },
  cancelled_by_moderator: {
    fr: 'Annulée par un modérateur',
    ar: 'ألغاه مشرف',
    en: 'Cancelled by a moderator',
  },
  cancelled_by_system: {
    fr: 'Annulée automatiquement',
    ar: 'أُلغي تلقائيا',
    en: 'Cancelled automatically',
  },
  out_of_stock: {
    fr: 'Annulée : stock insuffisant',
    ar: 'أُلغي: الكمية المتوفرة غير كافية',
    en: 'Cancelled: not enough stock',
  },
  lapsed: {
    fr: 'Annulée : non payée à temps',
    ar: 'أُلغي: لم يُدفع في الأجل',
    en: 'Cancelled: not paid in time',
  },
  shop_closed: {
    fr: 'Annulée : boutique fermée',
    ar: 'أُلغي: المتجر مغلق',
    en: 'Cancelled: the shop closed',
  },
  late_transfer: {
    fr: 'Virement reçu après l’annulation',
    ar: 'وصول التحويل بعد الإلغاء',
    en: 'Transfer received after cancellation',
  },
  problem_reported: {
    fr: 'Problème signalé par l’acheteur',
    ar: 'أبلغ المشتري عن مشكلة',
    en: 'Problem reported by the buyer',
  },
  problem_closed: {
    fr: 'Signalement clôturé par un modérateur',
    ar: 'أغلق المشرف البلاغ',
    en: 'Report closed by a moderator',
  },
  code_spent: {
    fr: 'Annulée : code expiré ou déjà payé',
    ar: 'أُلغي: انتهت صلاحية الرمز أو سبق الدفع به',
    en: 'Cancelled: the code had expired or was already paid',
  },
} as const satisfies Texts;
