import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnread } from '../../hooks/inbox';
import { phrase } from '../../lib/sentences';
import { useStack } from '../../navigation/hooks';
import { useCart, useUser } from '../../providers/runtime-context';
import { IconButton } from '../controls/IconButton';

export function CartButton(): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const count = useCart(({ lines }) => lines.reduce((sum, line) => sum + line.qty, 0));
  const label = phrase(t('cart.title'), count > 0 && t('cart.items', { count }));
  return (
    <IconButton
      icon="shopping-bag"
      label={label}
      count={count}
      onPress={() => stack.navigate('Cart')}
    />
  );
}

export function InboxButton(): ReactNode {
  return useUser() && <MemberInboxButton />;
}

function MemberInboxButton(): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const count = useUnread().data?.count ?? 0;
  const label = phrase(t('inbox.title'), count > 0 && t('inbox.unreadCount', { number: count }));
  return (
    <IconButton icon="bell" label={label} count={count} onPress={() => stack.navigate('Inbox')} />
  );
}
