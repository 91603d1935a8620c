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
    ar: 'مشتريات مدفوعة ستُسلَّم ولن يمكنك تتبّعها: {{number}}.',
    en: 'Paid purchases, which will be delivered but which you can no longer track: {{number}}.',
  },
  salesToRefund: {
    fr: 'Ventes non expédiées, qui seront annulées et remboursées : {{number}}. Si vous avez reçu un virement, c’est à vous de le rembourser.',
    ar: 'مبيعات لم تُرسل، وسيتم إلغاؤها وإرجاع مبالغها: {{number}}. إن وصلك مبلغ بتحويل فعليك إرجاعه.',
    en: 'Unshipped sales, which will be cancelled and refunded: {{number}}. If you received a transfer, you must refund it yourself.',
  },
  openProjects: {
    fr: 'Projets sans commande, qui seront retirés : {{number}}.',
    ar: 'مشاريع بلا طلب ستُسحب: {{number}}.',
    en: 'Projects with no order, which will be withdrawn: {{number}}.',
  },
  owedMillimes: {
    fr: 'On vous doit {{number, money}}. Cette somme vous sera quand même versée.',
    ar: 'لك مبلغ {{number, money}}، وسيُصرف لك رغم حذف الحساب.',
    en: 'You are owed {{number, money}}. It will still be sent to you.',
  },
} as const satisfies Texts;

type ToldMatter = keyof typeof openMatterTexts;

export function mattersToTell(matters: OpenMatters): ToldMatter[] {
  return (Object.keys(openMatterTexts) as ToldMatter[]).filter((name) => matters[name] > 0);
}
