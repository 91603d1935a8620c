import type { Category, ProductDetails } from '@yedina/contract/product';
import type { Files } from '../device/files';
import type { Stored } from '../storage/stored';

export interface DraftPhoto {
  /** The idempotency key of its upload. */
  id: string;
  /** Null for a photo that was on the server to begin with. */
  fileName: string | null;
  /** Null until it is uploaded. */
  key: string | null;
}

/** The product form, exactly as typed. */
export interface TypedProduct {
  photos: DraftPhoto[];
  title: string;
  category: Category | null;
  price: string;
  stock: string;
  description: string;
}

/** Work on a product that the server does not have yet. */
export interface Draft {
  /** The idempotency key of a new product, or the id of the one being edited. */
  id: string;
  typed: TypedProduct;
  /** For an edit: the product as it stood when the form opened. */
  original: ProductDetails | null;
  /** The seller saved it, and it goes up by itself as soon as there is a network. */
  isQueued: boolean;
  /** What each try sent. Any of them may have reached the server and lost its answer. */
  tries: { details: ProductDetails; idempotencyKey: string }[];
  /** Why the last upload was refused. */
  refusal: string | null;
}

export interface Drafts {
  drafts: Draft[];
}

export function findDraft(store: Stored<Drafts>, draftId: string): Draft | undefined {
  return store.getState().drafts.find((draft) => draft.id === draftId);
}

export async function changeDraft(
  store: Stored<Drafts>,
  draftId: string,
  change: (draft: Draft) => Partial<Draft>,
): Promise<void> {
  await store.setState(({ drafts }) => ({
    drafts: drafts.map((draft) => (draft.id === draftId ? { ...draft, ...change(draft) } : draft)),
  }));
}

/** Takes the draft out of the queue, since it is unfinished again. */
export function saveTyping(store: Stored<Drafts>, draft: Draft, typed: TypedProduct): Draft {
  const saved = { ...(findDraft(store, draft.id) ?? draft), typed, isQueued: false };
  store.setState(({ drafts }) => ({
    drafts: [saved, ...drafts.filter(({ id }) => id !== draft.id)],
  }));
  return saved;
}

export async function discardDraft(
  store: Stored<Drafts>,
  files: Files,
  draftId: string,
): Promise<void> {
  const photos = findDraft(store, draftId)?.typed.photos ?? [];
  await store.setState(({ drafts }) => ({ drafts: drafts.filter(({ id }) => id !== draftId) }));
  for (const { fileName } of photos) if (fileName) files.remove(fileName);
}
