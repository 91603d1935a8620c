import type { Product } from '@yedina/contract/product';
import type { ReactNode } from 'react';
import { Pager } from '../../components/pictures/Pager';
import { Photo } from '../../components/pictures/Photo';

export function PhotoPager({ product }: { product: Product }): ReactNode {
  return (
    <Pager
      photoKeys={product.photoKeys}
      renderPhoto={(photoKey, index) => (
        <Photo photoKey={photoKey} size="page" previewSize={index === 0 ? 'card' : undefined} />
      )}
    />
  );
}
