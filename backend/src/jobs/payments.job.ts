import type { Dependencies } from '../dependencies';
import { sweepEach } from '../lib/sweep';
import { findUndecidedAttempts } from '../repositories/payment.repository';
import { checkAttempt } from '../services/payment.service';

/** Finds the payments whose notification never came and whose payer never returned. */
export async function checkUndecidedPayments(dependencies: Dependencies): Promise<void> {
  if (!dependencies.paymentGateway) return;
  const attempts = await findUndecidedAttempts(dependencies.database);
  await sweepEach(dependencies.logger, attempts, (attempt) => checkAttempt(dependencies, attempt));
}
