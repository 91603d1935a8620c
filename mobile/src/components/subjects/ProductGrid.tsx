import type { ProductSummary } from '@yedina/contract/product';
import type { ReactNode } from 'react';
import type { PagedQuery } from '../../hooks/queries';
import { useIsCramped } from '../../theme/styles';
import { PagedList } from '../layout/PagedList';
import { ProductCard } from './ProductCard';

export function ProductGrid(list: {
  query: PagedQuery<ProductSummary>;
  header?: ReactNode;
  empty: ReactNode;
}): ReactNode {
  return (
    <PagedList
      {...list}
      columns={useIsCramped() ? 1 : 2}
      skeleton="grid"
      renderItem={(product) => <ProductCard product={product} />}
    />
  );
}
