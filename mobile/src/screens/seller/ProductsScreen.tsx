import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Body } from '../../components/layout/Body';
import { PagedList } from '../../components/layout/PagedList';
import { Footer, Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { InboxButton } from '../../components/subjects/header-buttons';
import { ProductLine } from '../../components/subjects/ProductLine';
import { useDrafts } from '../../hooks/drafts';
import { useOwnProducts } from '../../hooks/products';
import { useStack } from '../../navigation/hooks';
import { useUser } from '../../providers/runtime-context';
import { DraftCard } from './DraftCard';
import { NoShopYet } from './shop-standing';

export function ProductsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.Products')} actions={<InboxButton />}>
      {useUser()?.shopId ? (
        <ProductList />
      ) : (
        <Body>
          <NoShopYet />
        </Body>
      )}
    </Screen>
  );
}

function ProductList(): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const drafts = useDrafts();
  return (
    <>
      <PagedList
        query={useOwnProducts()}
        header={
          drafts.length > 0 && drafts.map((draft) => <DraftCard key={draft.id} draft={draft} />)
        }
        renderItem={(product) => (
          <ProductLine
            product={product}
            onPress={() => stack.navigate('ProductForm', { productId: product.id })}
          />
        )}
        empty={
          drafts.length === 0 && (
            <EmptyState
              icon="camera"
              title={t('products.emptyTitle')}
              message={t('products.emptyMessage')}
            />
          )
        }
      />
      <AddProductFooter />
    </>
  );
}

export function AddProductFooter(): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  return (
    <Footer>
      <Button
        icon="camera"
        label={t('products.add')}
        onPress={() => stack.navigate('ProductForm', {})}
      />
    </Footer>
  );
}
