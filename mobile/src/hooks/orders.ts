import { useIsFocused } from '@react-navigation/native';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Order, PaymentPage } from '@yedina/contract/order';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { describeEvent } from '../lib/order-words';
import { useRuntime } from '../providers/runtime-context';
import {
  checkPayment,
  fetchOrder,
  fetchOrders,
  fetchPaymentPage,
  moveOrder,
  type OrderFilter,
  type OrderMove,
} from '../services/orders';
import { useIsOnline } from './connection';
import { useConfirmation } from './feedback';
import { sharingCopies, useCopyFromLists } from './list-copies';
import { usePagedQuery, useScreenQuery, type PagedQuery } from './queries';

export function useOrders(filter: OrderFilter): PagedQuery<Order> {
  const { api, queryClient } = useRuntime();
  return usePagedQuery(['orders', filter], (cursor) =>
    sharingCopies(queryClient, 'order', fetchOrders(api, filter, cursor)),
  );
}

const orderLists = ['orders'] as const;

/** Without an id, it waits for one. */
export function useOrder(orderId = '', refetchInterval?: number): UseQueryResult<Order> {
  const { api } = useRuntime();
  return useScreenQuery({
    queryKey: ['order', orderId],
    queryFn: () => fetchOrder(api, orderId),
    enabled: orderId !== '',
    refetchInterval,
    ...useCopyFromLists<Order>(orderLists, orderId),
  });
}

export function useMoveOrder(orderId: string): UseMutationResult<Order, Error, OrderMove> {
  const { api, queryClient } = useRuntime();
  const { t } = useTranslation();
  const confirm = useConfirmation();
  return useMutation({
    mutationFn: (move) => moveOrder(api, orderId, move),
    onSuccess: (order) => {
      queryClient.setQueryData(['order', orderId], order);
      // What really happened: confirming a transfer cancels an order whose stock has gone.
      const outcome = order.events.at(-1);
      if (outcome) confirm(describeEvent(outcome, t));
    },
  });
}

export function usePaymentPage(orderId: string): UseMutationResult<PaymentPage, Error, void> {
  const { api } = useRuntime();
  return useMutation({
    mutationFn: () => fetchPaymentPage(api, orderId),
    meta: { outdates: ['order'] },
  });
}

export function useCheckPayment(orderId: string): UseMutationResult<Order, Error, void> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: () => checkPayment(api, orderId),
    onSuccess: (order) => queryClient.setQueryData(['order', orderId], order),
  });
}

/** Before anyone is asked to pay, looks for a payment that the server has not heard of. */
export function useMissedPaymentCheck(orderId: string): void {
  const { mutate: check } = useCheckPayment(orderId);
  const isInView = useIsFocused();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isInView && isOnline) check();
  }, [isInView, isOnline, check]);
}
