import type { Texts } from '@yedina/contract/texts';

export const tabs = {
  Home: { fr: 'Accueil', ar: 'الرئيسية', en: 'Home' },
  Orders: { fr: 'Commandes', ar: 'الطلبات', en: 'Orders' },
  Settings: { fr: 'Réglages', ar: 'الإعدادات', en: 'Settings' },
  Dashboard: { fr: 'Atelier', ar: 'ورشتي', en: 'Dashboard' },
  Products: { fr: 'Produits', ar: 'المنتجات', en: 'Products' },
  Desk: { fr: 'Modération', ar: 'الإشراف', en: 'Queues' },
  Nearby: { fr: 'À côté', ar: 'بالقرب مني', en: 'Nearby' },
  Scan: { fr: 'Scanner', ar: 'مسح الرمز', en: 'Scan' },
  Qr: { fr: 'QR', ar: 'رمز QR', en: 'QR' },
  Projects: { fr: 'Projets', ar: 'المشاريع', en: 'Projects' },
  Certificates: { fr: 'Certificats', ar: 'الشهادات', en: 'Certificates' },
} as const satisfies Texts;
