import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Payout, SentMoney } from '@yedina/contract/payout';
import type { Refund } from '@yedina/contract/refund';
import { useRuntime } from '../providers/runtime-context';
import { fetchPayouts, markPayoutSent } from '../services/payouts';
import { fetchRefunds, giveRefundIban, markRefundSent } from '../services/refunds';
import { usePagedQuery, type PagedQuery } from './queries';

export function usePayouts(): PagedQuery<Payout> {
  const { api } = useRuntime();
  return usePagedQuery(['payouts'], (cursor) => fetchPayouts(api, cursor));
}

export function useMarkPayoutSent(payoutId: string): UseMutationResult<Payout, Error, SentMoney> {
  const { api } = useRuntime();
  return useMutation({
    mutationFn: (sent) => markPayoutSent(api, payoutId, sent),
  });
}

export function useRefunds(): PagedQuery<Refund> {
  const { api } = useRuntime();
  return usePagedQuery(['refunds'], (cursor) => fetchRefunds(api, cursor));
}

export function useGiveRefundIban(refundId: string): UseMutationResult<Refund, Error, string> {
  const { api } = useRuntime();
  return useMutation({ mutationFn: (iban) => giveRefundIban(api, refundId, iban) });
}

export function useMarkRefundSent(refundId: string): UseMutationResult<Refund, Error, SentMoney> {
  const { api } = useRuntime();
  return useMutation({
    mutationFn: (sent) => markRefundSent(api, refundId, sent),
  });
}
