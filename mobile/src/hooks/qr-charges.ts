import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Order } from '@yedina/contract/order';
import type { DayTakings, QrCharge } from '@yedina/contract/qr-charge';
import { useState } from 'react';
import { useRuntime } from '../providers/runtime-context';
import {
  cancelQrCharge,
  createQrCharge,
  fetchQrCharge,
  fetchQrSales,
  fetchQrTakings,
  orderFromQrCharge,
} from '../services/qr-charges';
import { useIdempotencyKey } from './forms';
import { usePagedQuery, useScreenQuery, type PagedQuery } from './queries';

export function useOpenQrCharge(): UseMutationResult<QrCharge, Error, number> {
  const { api, queryClient } = useRuntime();
  const keyFor = useIdempotencyKey();
  // The next customer may owe the same amount, and needs a code of their own.
  const [previousId, setPreviousId] = useState('');
  return useMutation({
    mutationFn: async (amount) => {
      const charge = await createQrCharge(api, amount, keyFor([amount, previousId]));
      // After a lost answer, the key may bring back a code that has run out since.
      return charge.status === 'open'
        ? charge
        : createQrCharge(api, amount, keyFor([amount, charge.id]));
    },
    onSuccess: (charge) => {
      setPreviousId(charge.id);
      queryClient.setQueryData(['qr-charge', charge.id], charge);
    },
    meta: { outdates: [] },
  });
}

const pollMilliseconds = 3000;

/** The seller's view: asked again every 3 seconds, while it is open and on the screen. */
export function useWatchedQrCharge(chargeId: string): UseQueryResult<QrCharge> {
  const { api } = useRuntime();
  return useScreenQuery<QrCharge>({
    queryKey: ['qr-charge', chargeId],
    queryFn: () => fetchQrCharge(api, chargeId),
    refetchInterval: ({ state }) => (state.data?.status ?? 'open') === 'open' && pollMilliseconds,
  });
}

/** The payer's view: never an old answer, which could offer a code that is already paid. */
export function useScannedQrCharge(chargeId: string): UseQueryResult<QrCharge> {
  const { api } = useRuntime();
  return useScreenQuery({
    queryKey: ['scanned', chargeId],
    queryFn: () => fetchQrCharge(api, chargeId),
    staleTime: 0,
    gcTime: 0,
  });
}

export function useCancelQrCharge(chargeId: string): UseMutationResult<QrCharge, Error, void> {
  const { api } = useRuntime();
  return useMutation({ mutationFn: () => cancelQrCharge(api, chargeId) });
}

export function useOrderFromQrCharge(chargeId: string): UseMutationResult<Order, Error, void> {
  const { api } = useRuntime();
  return useMutation({ mutationFn: () => orderFromQrCharge(api, chargeId) });
}

export function useQrSales(): PagedQuery<QrCharge> {
  const { api } = useRuntime();
  return usePagedQuery(['qr-sales'], (cursor) => fetchQrSales(api, cursor));
}

export function useQrTakings(): UseQueryResult<DayTakings> {
  const { api } = useRuntime();
  return useScreenQuery({ queryKey: ['qr-takings'], queryFn: () => fetchQrTakings(api) });
}
