import { usePreventRemove } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Checkout } from '@yedina/contract/checkout';
import type { Order } from '@yedina/contract/order';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation, useTelling } from '../../hooks/feedback';
import { changedFields } from '../../lib/changed-fields';
import { useStack } from '../../navigation/hooks';

export type Terms = Pick<Checkout, 'address' | 'method'>;

interface Placed {
  orders: Order[];
  /** An earlier try had gone through unanswered, and these are its orders. */
  wasUnanswered: boolean;
}

/** Orders, keeps the buyer here until the answer, and then leads on to the payment. */
export function usePlacing(
  totalMillimes: number,
  order: (terms: Terms) => Promise<Order[]>,
): UseMutationResult<Placed, Error, Terms> {
  const { t } = useTranslation();
  const stack = useStack();
  const confirm = useConfirmation();
  const tell = useTelling();
  const placing = useMutation({
    mutationFn: async (terms: Terms) => {
      const orders = await order(terms);
      return { orders, wasUnanswered: !areAsAsked(orders, terms, totalMillimes) };
    },
    meta: { outdates: [] },
  });
  usePreventRemove(placing.isPending, () => tell(t('checkout.underWay')));

  const show = useEffectEvent(({ orders, wasUnanswered }: Placed) => {
    const orderIds = orders.map(({ id }) => id);
    stack.popToTop();
    stack.navigate('Placed', { orderIds, wasUnanswered });
    if (wasUnanswered) return;
    if (orders.every(({ actions }) => actions.includes('pay')))
      stack.navigate('Payment', { orderIds });
    else confirm(t('orderEvents.placed'));
  });
  // In an effect, so that the guard has already been lifted.
  useEffect(() => {
    if (placing.data) show(placing.data);
  }, [placing.data]);
  return placing;
}

function areAsAsked(orders: Order[], { method, address }: Terms, totalMillimes: number): boolean {
  const hasTheTerms = (order: Order): boolean =>
    order.method === method &&
    order.address !== null &&
    Object.keys(changedFields(order.address, address)).length === 0;
  return (
    orders.every(hasTheTerms) &&
    orders.reduce((sum, order) => sum + order.totalMillimes, 0) === totalMillimes
  );
}
