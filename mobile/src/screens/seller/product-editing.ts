import { describeProblem } from '@yedina/contract/problems';
import { publishableSchema, type ProductStatus } from '@yedina/contract/product';
import { useEffect, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useLargeAmountCheck } from '../../components/dialogs/large-amount';
import { useUploadDraft } from '../../hooks/drafts';
import { useConfirmation, useTelling } from '../../hooks/feedback';
import { useCheckedForm } from '../../hooks/forms';
import { describeFailure } from '../../lib/describe-failure';
import { productFormSchema } from '../../lib/product-form';
import { sentences } from '../../lib/sentences';
import { useStack } from '../../navigation/hooks';
import { useLocale, useRuntime } from '../../providers/runtime-context';
import { changeDraft, saveTyping, type Draft, type TypedProduct } from '../../stores/drafts.store';

type CheckedProduct = z.output<typeof productFormSchema>;

export interface ProductEditing {
  control: Control<TypedProduct, unknown, CheckedProduct>;
  saveAs(status: ProductStatus): void;
  hasTried: boolean;
  failure: Error | null;
  dialog: ReactNode;
}

/** The product form's behaviour: every keystroke is kept on the phone until the server has it. */
export function useProductEditing(draft: Draft): ProductEditing {
  const { drafts, openDraft } = useRuntime();
  const locale = useLocale();
  const form = useCheckedForm(productFormSchema, draft.typed);
  const largeAmount = useLargeAmountCheck();
  const { send, ...sending } = useSending(draft);

  useEffect(() => {
    openDraft.setState({ id: draft.id });
    return () => openDraft.setState({ id: undefined });
  }, [openDraft, draft]);

  useEffect(() => {
    return form.subscribe({
      formState: { values: true },
      callback: ({ values, name }) => name && saveTyping(drafts, draft, { ...values }),
    });
  }, [form, drafts, draft]);

  function isPublishable({ price, photos }: CheckedProduct): boolean {
    const { error } = publishableSchema.safeParse({
      priceMillimes: price,
      photoKeys: photos.map(({ id }) => id),
    });
    for (const issue of error?.issues ?? []) {
      form.setError(
        issue.path[0] === 'photoKeys' ? 'photos' : 'price',
        { message: describeProblem(issue, locale) },
        { shouldFocus: true },
      );
    }
    return !error;
  }

  function saveChecked(checked: CheckedProduct, status: ProductStatus): void {
    if (status === 'published' && !isPublishable(checked)) return;
    const newPrice = checked.price === draft.original?.priceMillimes ? 0 : checked.price;
    largeAmount.check(newPrice, () => send(form.getValues(), status));
  }

  return {
    ...sending,
    control: form.control,
    saveAs: (status) => void form.handleSubmit((checked) => saveChecked(checked, status))(),
    dialog: largeAmount.dialog,
  };
}

interface Sending extends Pick<ProductEditing, 'hasTried' | 'failure'> {
  send(typed: TypedProduct, status: ProductStatus): void;
}

/** What changes the shop window goes now, in front of the seller. The rest can wait in the queue. */
function useSending(draft: Draft): Sending {
  const { t } = useTranslation();
  const { drafts } = useRuntime();
  const stack = useStack();
  const confirm = useConfirmation();
  const tell = useTelling();
  const uploading = useUploadDraft();
  const wasPublished = draft.original?.status === 'published';

  function leave(text: string): void {
    confirm(text);
    // The seller may have left by now, and is told all the same.
    if (stack.isFocused()) stack.goBack();
  }

  function send(typed: TypedProduct, status: ProductStatus): void {
    const saved = saveTyping(drafts, draft, typed);
    if (wasPublished || status === 'published') {
      uploading.mutateAsync({ draft: saved, status }).then(
        () => leave(t(wasPublished ? 'common.saved' : 'products.published')),
        (error: unknown) =>
          !stack.isFocused() && tell(sentences(typed.title, describeFailure(error, t))),
      );
    } else {
      void changeDraft(drafts, draft.id, () => ({ isQueued: true, refusal: null })).then(() =>
        leave(t('common.saved')),
      );
    }
  }

  return { send, hasTried: !uploading.isIdle, failure: uploading.error };
}
