import type { Category } from '@yedina/contract/product';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '../../components/controls/Chips';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { useCategoryChoices } from '../../components/subjects/category-choices';
import { CartButton, InboxButton } from '../../components/subjects/header-buttons';
import { ProductGrid } from '../../components/subjects/ProductGrid';
import { useCatalogue } from '../../hooks/products';
import { Banner } from './Banner';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const [category, setCategory] = useState<Category>();
  const choices = [{ value: undefined, label: t('market.everything') }, ...useCategoryChoices()];

  return (
    <Screen
      title={t('common.appName')}
      actions={
        <>
          <InboxButton />
          <CartButton />
        </>
      }
    >
      <ProductGrid
        query={useCatalogue({ category })}
        header={
          <>
            <Chips
              label={t('products.category')}
              layout="line"
              choices={choices}
              chosen={category}
              onChoose={setCategory}
            />
            {!category && <Banner />}
          </>
        }
        empty={
          <EmptyState
            icon="shopping-bag"
            title={t('market.emptyTitle')}
            message={t('market.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
