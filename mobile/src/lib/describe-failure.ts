import type { TFunction } from 'i18next';
import { CallFailure } from '../services/call-failure';

/** The server's own words when it gave any, with what it said of each field. */
export function describeFailure(error: unknown, t: TFunction): string {
  if (!(error instanceof CallFailure)) return t('states.unexpected');
  if (error.refusal)
    return [error.refusal.message, ...new Set(Object.values(error.refusal.fields ?? {}))].join(
      '\n',
    );
  if (error.kind === 'offline') return t('states.offlineFailure');
  return t(error.kind === 'slow' ? 'states.slow' : 'states.unexpected');
}
