import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { SignInPrompt } from '../../components/states/SignInPrompt';
import { CartButton } from '../../components/subjects/header-buttons';
import { ProductGrid } from '../../components/subjects/ProductGrid';
import { useFavourites } from '../../hooks/favourites';
import { useOpenMain } from '../../navigation/hooks';
import { useUser } from '../../providers/runtime-context';

export function FavouritesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('favourites.title')} actions={<CartButton />}>
      {useUser() ? (
        <Favourites />
      ) : (
        <SignInPrompt message={t('favourites.signInMessage')} then={{ name: 'Favourites' }} />
      )}
    </Screen>
  );
}

function Favourites(): ReactNode {
  const { t } = useTranslation();
  const openMain = useOpenMain();
  return (
    <ProductGrid
      query={useFavourites()}
      empty={
        <EmptyState
          icon="heart"
          title={t('favourites.emptyTitle')}
          message={t('favourites.emptyMessage')}
        >
          <Button label={t('market.browse')} onPress={() => openMain('Home')} />
        </EmptyState>
      }
    />
  );
}
