import type { Product, ProductDetails, ProductStatus } from '@yedina/contract/product';
import { changedFields } from '../lib/changed-fields';
import { productFormSchema } from '../lib/product-form';
import type { Runtime } from '../providers/runtime';
import { refusalCodeOf } from '../services/call-failure';
import { changeProduct, createProduct } from '../services/products';
import { changeDraft, discardDraft, type Draft, type DraftPhoto } from '../stores/drafts.store';
import { uploadPhotos } from './photo-upload';

/** Sends a draft's photos and then the product. Cut at any point, it can safely run again. */
export async function uploadDraft(
  runtime: Runtime,
  draft: Draft,
  status: ProductStatus,
): Promise<Product> {
  const { drafts, uploads, device } = runtime;
  uploads.setState({ [draft.id]: 0 });
  try {
    const { photos, price: priceMillimes, ...fields } = productFormSchema.parse(draft.typed);
    const photoKeys = await uploadPhotos(runtime, photos, {
      onProgress: (fraction) => uploads.setState({ [draft.id]: fraction }),
      onUploaded: (uploaded) =>
        changePhotos(runtime, draft, (photo) => (photo.id === uploaded.id ? uploaded : photo)),
    });
    const details = { ...fields, priceMillimes, photoKeys, status };
    const key = await recordTry(runtime, draft, details);
    const sentBefore = draft.tries.map((sent) => sent.details);
    const product = draft.original
      ? await changeProduct(
          runtime.api,
          draft.id,
          changesSince([draft.original, ...sentBefore], details),
          key,
        )
      : await createOnce(runtime, draft.id, sentBefore, details);
    await discardDraft(drafts, device.files, draft.id);
    return product;
  } catch (error) {
    // The server clears out uploads that stay unattached, so the next try sends them afresh.
    if (refusalCodeOf(error) === 'photo_unknown') {
      await changePhotos(runtime, draft, (photo) =>
        photo.fileName ? { ...photo, id: device.crypto.randomId(), key: null } : photo,
      );
    }
    throw error;
  } finally {
    uploads.setState({ [draft.id]: undefined });
  }
}

/** Gives the try's idempotency key, which is the last one's if nothing has changed since. */
async function recordTry(
  { drafts, device }: Runtime,
  { id, tries }: Draft,
  details: ProductDetails,
): Promise<string> {
  const last = tries.at(-1);
  if (last && JSON.stringify(last.details) === JSON.stringify(details)) return last.idempotencyKey;
  const idempotencyKey = device.crypto.randomId();
  await changeDraft(drafts, id, () => ({ tries: [...tries, { details, idempotencyKey }] }));
  return idempotencyKey;
}

/** The fields that differ from any version which the server may hold. */
function changesSince(
  versions: ProductDetails[],
  details: ProductDetails,
): Partial<ProductDetails> {
  return versions.reduce(
    (changes, version) => ({ ...changes, ...changedFields(version, details) }),
    {},
  );
}

/** If an earlier try did reach the server, its product comes back and is brought up to date. */
async function createOnce(
  { api }: Runtime,
  draftId: string,
  sentBefore: ProductDetails[],
  details: ProductDetails,
): Promise<Product> {
  const product = await createProduct(api, details, draftId);

  // A stock that differs although the seller never changed it means that a piece has sold.
  const stock = changesSince(sentBefore, details).stock ?? product.stock;
  const changes = changedFields<ProductDetails>(product, { ...details, stock });
  return Object.keys(changes).length > 0 ? changeProduct(api, product.id, changes) : product;
}

function changePhotos(
  { drafts }: Runtime,
  draft: Draft,
  change: (photo: DraftPhoto) => DraftPhoto,
): Promise<void> {
  return changeDraft(drafts, draft.id, ({ typed }) => ({
    typed: { ...typed, photos: typed.photos.map(change) },
  }));
}
