import {
  certificateSchema,
  impactSchema,
  type Certificate,
  type Impact,
} from '@yedina/contract/certificate';
import { pageSchema, type Page } from '@yedina/contract/page';
import type { Api } from './api';

const certificatePageSchema = pageSchema(certificateSchema);

export function fetchCertificates(api: Api, cursor?: string): Promise<Page<Certificate>> {
  return api.get(certificatePageSchema, '/certificates', { cursor });
}

export function fetchImpact(api: Api): Promise<Impact> {
  return api.get(impactSchema, '/me/impact');
}
