import { useMutation, type InfiniteData, type UseMutationResult } from '@tanstack/react-query';
import type { Page } from '@yedina/contract/page';
import type { Product, ProductStatus } from '@yedina/contract/product';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { uploadDraft } from '../flows/draft-upload';
import { describeFailure } from '../lib/describe-failure';
import { sentences } from '../lib/sentences';
import type { Runtime } from '../providers/runtime';
import { useRuntime } from '../providers/runtime-context';
import { failureKindOf, refusalCodeOf } from '../services/call-failure';
import { changeDraft, type Draft } from '../stores/drafts.store';
import { useIsOnline } from './connection';
import { useTelling } from './feedback';

export function useDrafts(): Draft[] {
  return useStore(useRuntime().drafts, (state) => state.drafts);
}

/** From 0 to 1 while the draft is going up. */
export function useUploadProgress(draftId: string): number | undefined {
  return useStore(useRuntime().uploads, (uploads) => uploads[draftId]);
}

export function useUploadDraft(): UseMutationResult<
  Product,
  Error,
  { draft: Draft; status: ProductStatus }
> {
  const runtime = useRuntime();
  const { t } = useTranslation();
  const tell = useTelling();
  return useMutation({
    mutationFn: ({ draft, status }) => uploadDraft(runtime, draft, status),
    onSuccess: (product) => showSaved(runtime, product),
    onError: async (error, { draft }) => {
      if (mendsItself(error, draft)) return;
      const refusal = describeFailure(error, t);
      if (draft.isQueued) tell(sentences(draft.typed.title, refusal));
      await changeDraft(runtime.drafts, draft.id, () => ({ isQueued: false, refusal }));
    },
  });
}

/** Its draft is gone, so it has to be in the list even if the list cannot be fetched again. */
function showSaved({ queryClient, session }: Runtime, product: Product): void {
  // The seller may have signed out while it was going up.
  if (session.getState().user?.id !== product.shop.ownerId) return;
  queryClient.setQueryData(['product', product.id], product);
  queryClient.setQueryData<InfiniteData<Page<Product>>>(['own-products'], (list) => {
    if (!list) return undefined;
    const pages = list.pages.map((page, index) => {
      const others = page.items.filter(({ id }) => id !== product.id);
      return { ...page, items: index === 0 ? [product, ...others] : others };
    });
    return { ...list, pages };
  });
}

function mendsItself(error: Error, { typed }: Draft): boolean {
  const cause = refusalCodeOf(error) ?? failureKindOf(error);
  if (cause === 'photo_unknown') return typed.photos.some(({ key, fileName }) => key && fileName);
  return ['offline', 'slow', 'too_many_requests', 'sign_in_needed'].includes(cause);
}

const retryMilliseconds = 10_000;

/** Sends the saved drafts, one after the other, whenever there is a network. It never publishes. */
export function useDraftQueue(): void {
  const { drafts, uploads, openDraft } = useRuntime();
  const isOnline = useIsOnline();
  const { id: openId } = useStore(openDraft);
  const next = useStore(drafts, (state) =>
    state.drafts.find(({ id, isQueued }) => isQueued && id !== openId),
  );
  const { mutate: upload, isPending, error } = useUploadDraft();
  const pause = error && failureKindOf(error) !== 'offline' ? retryMilliseconds : 0;

  useEffect(() => {
    if (!isOnline || isPending || !next || uploads.getState()[next.id] !== undefined) return;
    const timer = setTimeout(
      () => upload({ draft: next, status: next.original?.status ?? 'draft' }),
      pause,
    );
    return () => clearTimeout(timer);
  }, [isOnline, isPending, next, pause, upload, uploads]);
}
