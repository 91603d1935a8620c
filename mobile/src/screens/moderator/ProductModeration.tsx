import type { Product } from '@yedina/contract/product';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/states/Notice';
import { useModerateProduct } from '../../hooks/products';
import { RulingButton } from './RulingButton';

export function ProductModeration({
  product: { id, title, hiddenReason },
}: {
  product: Product;
}): ReactNode {
  const { t } = useTranslation();
  const { mutateAsync: moderate } = useModerateProduct(id);
  if (hiddenReason === null) return <RulingButton ruling="hide" name={title} onRule={moderate} />;
  return (
    <>
      <Notice tone="warning">{t('products.hiddenByModerator', { reason: hiddenReason })}</Notice>
      <RulingButton ruling="restore" name={title} onRule={() => moderate(null)} />
    </>
  );
}
