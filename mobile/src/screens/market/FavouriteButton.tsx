import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/IconButton';
import { Dialog } from '../../components/dialogs/Dialog';
import { FailureNotice } from '../../components/states/Notice';
import { useIsFavourite, useSetFavourite } from '../../hooks/favourites';
import { useRuntime, useUser } from '../../providers/runtime-context';
import { openSignedIn } from '../../stores/session.store';

export function FavouriteButton({ productId }: { productId: string }): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const user = useUser();
  const isSaved = useIsFavourite(productId);
  const setting = useSetFavourite(productId);
  const isFavourite = setting.isPending ? setting.variables : isSaved;

  function toggle(): void {
    if (user) setting.mutate(!isFavourite);
    else openSignedIn(session, { name: 'Product', params: { productId } });
  }

  return (
    <>
      <IconButton
        icon="heart"
        role="switch"
        label={t('favourites.toggle')}
        aria-checked={isFavourite}
        isActive={isFavourite}
        onPress={toggle}
      />
      {setting.isError && (
        <Dialog
          title={t('states.failedTitle')}
          closeLabel={t('common.close')}
          onClose={setting.reset}
        >
          <FailureNotice error={setting.error} />
        </Dialog>
      )}
    </>
  );
}
