import type { UseQueryResult } from '@tanstack/react-query';
import type { Certificate, Impact } from '@yedina/contract/certificate';
import { useRuntime } from '../providers/runtime-context';
import { fetchCertificates, fetchImpact } from '../services/certificates';
import { usePagedQuery, useScreenQuery, type PagedQuery } from './queries';

export function useCertificates(): PagedQuery<Certificate> {
  const { api } = useRuntime();
  return usePagedQuery(['certificates'], (cursor) => fetchCertificates(api, cursor));
}

export function useImpact(): UseQueryResult<Impact> {
  const { api } = useRuntime();
  return useScreenQuery({ queryKey: ['impact'], queryFn: () => fetchImpact(api) });
}
