import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { OpenMatters } from '@yedina/contract/deletion';
import type { LegalDocument, LegalDocumentName } from '@yedina/contract/legal';
import { deleteAccount } from '../flows/account';
import { useLocale, useRuntime } from '../providers/runtime-context';
import { fetchLegalDocument } from '../services/legal';
import { fetchOpenMatters } from '../services/me';
import { useScreenQuery } from './queries';

export function useLegalDocument(name: LegalDocumentName): UseQueryResult<LegalDocument> {
  const { api } = useRuntime();
  return useScreenQuery({
    queryKey: ['legal', name, useLocale()],
    queryFn: () => fetchLegalDocument(api, name),
  });
}

export function useOpenMatters(): UseQueryResult<OpenMatters> {
  const { api } = useRuntime();
  return useScreenQuery({
    queryKey: ['open-matters'],
    queryFn: () => fetchOpenMatters(api),
    gcTime: 0,
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, string | undefined> {
  const runtime = useRuntime();
  return useMutation({ mutationFn: (refundIban) => deleteAccount(runtime, refundIban) });
}
