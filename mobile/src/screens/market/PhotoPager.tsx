import type { ProductSummary } from '@yedina/contract/product';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tappable } from '../../components/controls/Tappable';
import { Pager } from '../../components/pictures/Pager';
import { Photo } from '../../components/pictures/Photo';
import { useStack } from '../../navigation/hooks';

export function PhotoPager({
  product: { photoKeys, title },
}: {
  product: ProductSummary;
}): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  return (
    <Pager
      photoKeys={photoKeys}
      renderPhoto={(photoKey, index) => (
        <Tappable
          label={t('photos.enlarge', { number: index + 1 })}
          onPress={() => stack.navigate('PhotoViewer', { title, photoKeys, index })}
        >
          <Photo photoKey={photoKey} size="page" previewSize={index === 0 ? 'card' : undefined} />
        </Tappable>
      )}
    />
  );
}
