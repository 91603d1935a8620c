import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Product, ProductStatus } from '@yedina/contract/product';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { uploadDraft } from '../flows/draft-upload';
import { describeFailure } from '../lib/describe-failure';
import { useRuntime } from '../providers/runtime-context';
import { failureKindOf, refusalCodeOf } from '../services/call-failure';
import { changeDraft, type Draft } from '../stores/drafts.store';
import { useIsOnline } from './queries';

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
  return useMutation({
    mutationFn: ({ draft, status }) => uploadDraft(runtime, draft, status),
    onSuccess: (product) => runtime.queryClient.setQueryData(['product', product.id], product),

    onError: async (error, { draft }) => {
      // These two mend themselves on the next try. Anything else needs the seller to look.
      const hadOldUploads = draft.typed.photos.some(({ key, fileName }) => key && fileName);
      if (
        failureKindOf(error) === 'offline' ||
        (refusalCodeOf(error) === 'photo_unknown' && hadOldUploads)
      )
        return;
      await changeDraft(runtime.drafts, draft.id, () => ({
        isQueued: false,
        refusal: describeFailure(error, t),
      }));
    },
  });
}

/** Sends the saved drafts, one after the other, whenever there is a network. It never publishes. */
export function useDraftQueue(): void {
  const { drafts, uploads } = useRuntime();
  const isOnline = useIsOnline();
  const next = useStore(drafts, (state) => state.drafts.find((draft) => draft.isQueued));
  const { mutate: upload, isPending } = useUploadDraft();

  useEffect(() => {
    if (!isOnline || isPending || !next || uploads.getState()[next.id] !== undefined) return;
    upload({ draft: next, status: next.original?.status ?? 'draft' });
  }, [isOnline, isPending, next, upload, uploads]);
}
