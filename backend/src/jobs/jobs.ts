import type { Dependencies } from '../dependencies';
import { clearExpiredRecords } from './housekeeping.job';
import { applyOrderDeadlines } from './order-deadlines.job';
import { checkUndecidedPayments } from './payments.job';
import { pushInboxItems } from './push.job';
import { sendRefunds } from './refunds.job';

interface Job {
  name: string;
  cron: string;
  run: (dependencies: Dependencies) => Promise<void>;
}

/** Each is a sweep over stored times: safe to repeat, to run late, and to run on two workers. */
export const jobs: Job[] = [
  { name: 'payments', cron: '*/5 * * * *', run: checkUndecidedPayments },
  { name: 'order-deadlines', cron: '*/10 * * * *', run: applyOrderDeadlines },
  { name: 'refunds', cron: '* * * * *', run: sendRefunds },
  { name: 'push', cron: '* * * * *', run: pushInboxItems },
  { name: 'housekeeping', cron: '30 2 * * *', run: clearExpiredRecords },
];
