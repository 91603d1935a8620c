import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/states/Notice';
import { useProduct } from '../../hooks/products';
import { editedFieldsOf } from '../../lib/product-form';
import { phrase } from '../../lib/sentences';
import { useLocale } from '../../providers/runtime-context';
import type { Draft } from '../../stores/drafts.store';

export function ModeratorNotice({ productId }: { productId: string }): ReactNode {
  const { t } = useTranslation();
  const reason = useProduct(productId).data?.hiddenReason;
  return reason && <Notice tone="warning">{t('products.hiddenByModerator', { reason })}</Notice>;
}

/** An edit left unfinished would otherwise go out unseen with the next one. */
export function EarlierEditsNotice({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const names = editedFieldsOf(draft, useLocale()).map((field) =>
    t(field === 'photos' ? 'photos.label' : `products.${field}`),
  );
  if (names.length === 0) return null;
  return (
    <Notice tone="warning" isAnnounced>
      {t('products.earlierEdits', { fields: phrase(...names) })}
    </Notice>
  );
}
