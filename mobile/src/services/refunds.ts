import { pageSchema, type Page } from '@yedina/contract/page';
import type { SentMoney } from '@yedina/contract/payout';
import { refundSchema, type Refund } from '@yedina/contract/refund';
import type { Api } from './api';

export const refundPageSchema = pageSchema(refundSchema);

export function fetchRefunds(api: Api, cursor?: string): Promise<Page<Refund>> {
  return api.get(refundPageSchema, '/refunds', { cursor });
}

export function giveRefundIban(api: Api, refundId: string, iban: string): Promise<Refund> {
  return api.post(refundSchema, `/refunds/${refundId}/give-iban`, { iban });
}

export function markRefundSent(api: Api, refundId: string, sent: SentMoney): Promise<Refund> {
  return api.post(refundSchema, `/refunds/${refundId}/mark-sent`, sent);
}
