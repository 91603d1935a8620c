import { sorts } from '@yedina/contract/product';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Chips } from '../../components/controls/Chips';
import { IconButton } from '../../components/controls/IconButton';
import { SearchField } from '../../components/fields/SearchField';
import { Screen } from '../../components/layout/Screen';
import { Row } from '../../components/layout/Stack';
import { EmptyState } from '../../components/states/EmptyState';
import { useCategoryChoices } from '../../components/subjects/category-choices';
import { CartButton, InboxButton } from '../../components/subjects/header-buttons';
import { ProductGrid } from '../../components/subjects/ProductGrid';
import { useResultAnnouncement } from '../../hooks/feedback';
import { useCatalogue } from '../../hooks/products';
import { useStack, useTabNames } from '../../navigation/hooks';
import type { CatalogueFilter } from '../../services/products';
import { Banner } from './Banner';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  // Counting up makes a new catalogue, with an empty search and no filter.
  const [freshStarts, setFreshStarts] = useState(0);
  const actions = (
    <>
      <IconButton
        icon="heart"
        label={t('favourites.title')}
        onPress={() => stack.navigate('Favourites')}
      />
      <InboxButton />
      <CartButton />
    </>
  );
  return (
    <Screen title={t('common.appName')} actions={actions}>
      <Catalogue key={freshStarts} onStartAfresh={() => setFreshStarts(freshStarts + 1)} />
    </Screen>
  );
}

function Catalogue({ onStartAfresh }: { onStartAfresh: () => void }): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<CatalogueFilter>({});
  const narrow = (changes: CatalogueFilter): void =>
    setFilter((current) => ({ ...current, ...changes }));
  const isNarrowed = Boolean(filter.q ?? filter.category);
  const query = useCatalogue(isNarrowed ? filter : {});
  const categories = [{ value: undefined, label: t('market.everything') }, ...useCategoryChoices()];
  useResultAnnouncement(isNarrowed ? query : null);

  const header = (
    <>
      <SearchField
        label={t('search.label')}
        placeholder={t('search.examples')}
        isSearching={query.isPlaceholderData}
        onSearch={(text) => narrow({ q: text || undefined })}
      />
      <Chips
        label={t('products.category')}
        layout="line"
        choices={categories}
        chosen={filter.category}
        onChoose={(category) => narrow({ category })}
      />
      {isNarrowed ? (
        <SortChips filter={filter} onChoose={(sort) => narrow({ sort })} />
      ) : (
        <>
          <Banner />
          <OtherWaysIn />
        </>
      )}
    </>
  );
  const empty = isNarrowed ? (
    <EmptyState icon="search" title={t('search.emptyTitle')} message={t('search.emptyMessage')}>
      <Button label={t('search.showEverything')} onPress={onStartAfresh} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="shopping-bag"
      title={t('market.emptyTitle')}
      message={t('market.emptyMessage')}
    />
  );
  return <ProductGrid query={query} header={header} empty={empty} />;
}

function SortChips({
  filter,
  onChoose,
}: {
  filter: CatalogueFilter;
  onChoose: (sort: CatalogueFilter['sort']) => void;
}): ReactNode {
  const { t } = useTranslation();
  const choices = [
    ...(filter.q ? [{ value: undefined, label: t('search.bestMatch') }] : []),
    ...sorts.map((value) => ({ value, label: t(`search.sort_${value}`) })),
  ];
  return (
    <Chips
      label={t('search.sortBy')}
      layout="line"
      isQuiet
      choices={choices}
      chosen={filter.sort ?? choices[0]?.value}
      onChoose={onChoose}
    />
  );
}

/** For the roles that have no tab for them. */
function OtherWaysIn(): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  if (useTabNames().includes('Nearby')) return null;
  return (
    <Row wraps isCentred gap={0}>
      <Button
        kind="quiet"
        icon="map-pin"
        label={t('tabs.Nearby')}
        onPress={() => stack.navigate('Nearby')}
      />
      <Button
        kind="quiet"
        icon="maximize"
        label={t('tabs.Scan')}
        onPress={() => stack.navigate('Scan')}
      />
    </Row>
  );
}
