import { pageSchema, type Page } from '@yedina/contract/page';
import { payoutSchema, type Payout, type SentMoney } from '@yedina/contract/payout';
import type { Api } from './api';

export const payoutPageSchema = pageSchema(payoutSchema);

export function fetchPayouts(api: Api, cursor?: string): Promise<Page<Payout>> {
  return api.get(payoutPageSchema, '/payouts', { cursor });
}

export function markPayoutSent(api: Api, payoutId: string, sent: SentMoney): Promise<Payout> {
  return api.post(payoutSchema, `/payouts/${payoutId}/mark-sent`, sent);
}
