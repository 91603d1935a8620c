import { healthSchema, type Health } from '@yedina/contract/health';
import type { Api } from './api';

export function fetchHealth(api: Api): Promise<Health> {
  return api.get(healthSchema, '/health');
}
