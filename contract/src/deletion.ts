import { z } from 'zod';
import { ibanSchema } from './fields';

export const recordKeepingYears = 10;

/** What is still open on an account, for its owner to read before deleting it. */
export const openMattersSchema = z.object({
  unpaidOrders: z.int(),
  purchasesUnderWay: z.int(),
  /** Those of the purchases that would need an account to be refunded to. */
  transfersUnderWay: z.int(),
  salesToRefund: z.int(),
  openProjects: z.int(),
  /** Refunds that a person has to send to this user, and that have no account to go to. */
  refundsNeedingIban: z.int(),
  /** What the platform still owes this seller for goods already shipped. */
  owedMillimes: z.int(),
});
export type OpenMatters = z.infer<typeof openMattersSchema>;

/** Deletion never waits for it, so it may be left blank. */
export const optionalIbanSchema = z
  .string()
  .trim()
  .transform((typed) => typed || undefined)
  .pipe(ibanSchema.optional());

export const deletionRequestSchema = z.object({ iban: optionalIbanSchema.optional() });
