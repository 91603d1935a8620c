import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { CheckoutMethod } from '@yedina/contract/checkout';
import type { Address, Order } from '@yedina/contract/order';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { checkOut, recoverCheckout, refreshCart } from '../flows/checkout';
import { useCart, useRuntime } from '../providers/runtime-context';
import { openSignedIn } from '../stores/session.store';
import { useIsOnline } from './connection';
import { useScreenQuery } from './queries';

/** Keeps the cart's prices and stock true while a screen shows them, and after each refusal. */
export function useFreshCart(): void {
  const runtime = useRuntime();
  useScreenQuery({
    queryKey: ['cart'],
    queryFn: () => refreshCart(runtime).then(() => null),
    staleTime: 0,
  });
}

/** Why the cart cannot be ordered as it stands. */
export function useCartObstacle(): string | null {
  const { t } = useTranslation();
  const isShort = useCart(({ lines }) => lines.some((line) => line.qty > line.stock));
  return isShort ? t('cart.fixFirst') : null;
}

const mutationKey = ['checkout'];

export function useCheckOut(): UseMutationResult<
  Order[],
  Error,
  { address: Address; method: CheckoutMethod }
> {
  const runtime = useRuntime();
  return useMutation({
    mutationKey,
    mutationFn: ({ address, method }) => checkOut(runtime, address, method),
  });
}

/** Shows the orders of a checkout whose answer was lost to the network or to a killed app. */
export function useUnansweredCheckout(): void {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const isSending = useIsMutating({ mutationKey }) > 0;
  const unansweredKey = useCart((cart) => cart.unansweredKey);

  useEffect(() => {
    if (!unansweredKey || !isOnline || runtime.queryClient.isMutating({ mutationKey }) > 0) return;
    recoverCheckout(runtime).then(
      (orders) =>
        orders &&
        openSignedIn(runtime.session, {
          name: 'Placed',
          params: { orderIds: orders.map(({ id }) => id), wasUnanswered: true },
        }),
      // The key stays, so ordering again is still safe.
      () => undefined,
    );
  }, [runtime, unansweredKey, isOnline, isSending]);
}
