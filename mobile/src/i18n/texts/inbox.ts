import type { Texts } from '@yedina/contract/texts';

export const inbox = {
  title: { fr: 'Boîte de réception', ar: 'صندوق الوارد', en: 'Inbox' },
  unreadCount: {
    fr: 'non lus : {{number}}',
    ar: 'غير المقروء: {{number}}',
    en: '{{number}} unread',
  },
  new: { fr: 'Nouveau', ar: 'جديد', en: 'New' },
  markAllRead: { fr: 'Tout marquer comme lu', ar: 'تحديد الكل كمقروء', en: 'Mark all as read' },
  emptyTitle: { fr: 'Rien de neuf', ar: 'لا جديد', en: 'Nothing new' },
  emptyMessage: {
    fr: 'Les nouvelles de vos commandes arriveront ici.',
    ar: 'ستصلك هنا أخبار طلباتك.',
    en: 'Updates on your orders will appear here.',
  },
} as const satisfies Texts;
