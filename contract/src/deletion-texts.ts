import type { OpenMatters } from './deletion';
import type { Texts } from './texts';

/** What the app, and the web page, say is still open on an account about to be deleted. */
export const openMatterTexts = {
  unpaidOrders: {
    fr: 'Commandes non payées, qui seront annulées : {{number}}.',
    ar: 'طلبات غير مدفوعة ستُلغى: {{number}}.',
    en: 'Unpaid orders, which will be cancelled: {{number}}.',
  },
  purchasesUnderWay: {
    fr: 'Achats payés, qui seront livrés sans que vous puissiez les suivre : {{number}}.',
    ar: 'مشتريات مدفوعة ستُسلَّم دون أن تتمكن من متابعتها: {{number}}.',
    en: 'Paid purchases, which will be delivered but that you cannot follow: {{number}}.',
  },
  salesToRefund: {
    fr: 'Ventes non expédiées, qui seront annulées et remboursées : {{number}}. Un virement reçu reste à rendre par vous.',
    ar: 'مبيعات لم تُرسل ستُلغى وتُعاد مبالغها: {{number}}. ما وصلك بتحويل يبقى عليك إعادته.',
    en: 'Unshipped sales, which will be cancelled and refunded: {{number}}. A transfer you received is still yours to give back.',
  },
  openProjects: {
    fr: 'Projets sans commande, qui seront retirés : {{number}}.',
    ar: 'مشاريع بلا طلب ستُسحب: {{number}}.',
    en: 'Projects with no order, which will be withdrawn: {{number}}.',
  },
  owedMillimes: {
    fr: 'On vous doit {{number, money}}. Ils vous seront versés quand même.',
    ar: 'لك مستحقات بمبلغ {{number, money}}، وستُحوَّل إليك رغم الحذف.',
    en: 'You are owed {{number, money}}. It will still be sent to you.',
  },
} as const satisfies Texts;

type ToldMatter = keyof typeof openMatterTexts;

export function mattersToTell(matters: OpenMatters): ToldMatter[] {
  return (Object.keys(openMatterTexts) as ToldMatter[]).filter((name) => matters[name] > 0);
}
