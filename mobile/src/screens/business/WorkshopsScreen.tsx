import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components/fields/SearchField';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { ShopCard } from '../../components/subjects/ShopCard';
import { useResultAnnouncement } from '../../hooks/feedback';
import { useShops } from '../../hooks/shops';
import { useProjectStart } from './project-start';

export function WorkshopsScreen(): ReactNode {
  const { t } = useTranslation();
  const [searched, setSearched] = useState('');
  const query = useShops({ q: searched });
  const { startWith, dialog } = useProjectStart();
  useResultAnnouncement(searched ? query : null);

  return (
    <Screen title={t('projects.chooseWorkshop')}>
      <PagedList
        query={query}
        header={
          <SearchField
            label={t('search.label')}
            placeholder={t('projects.workshopExamples')}
            onSearch={setSearched}
          />
        }
        renderItem={(shop) => <ShopCard shop={shop} onPress={() => startWith(shop)} />}
        empty={
          <EmptyState
            icon="search"
            title={t('search.emptyTitle')}
            message={t('projects.noWorkshop')}
          />
        }
      />
      {dialog}
    </Screen>
  );
}
