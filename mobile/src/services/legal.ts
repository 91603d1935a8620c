import {
  legalDocumentSchema,
  type LegalDocument,
  type LegalDocumentName,
} from '@yedina/contract/legal';
import type { Api } from './api';

export function fetchLegalDocument(api: Api, name: LegalDocumentName): Promise<LegalDocument> {
  return api.get(legalDocumentSchema, `/legal/${name}`);
}
