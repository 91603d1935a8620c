import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Body } from '../../components/layout/Body';
import { EmptyState } from '../../components/states/EmptyState';
import { useOpenMain } from '../../navigation/hooks';

export function QrUnavailable(): ReactNode {
  const { t } = useTranslation();
  const openMain = useOpenMain();
  return (
    <Body>
      <EmptyState icon="grid" title={t('qr.offTitle')} message={t('qr.offMessage')}>
        <Button kind="plain" label={t('market.browse')} onPress={() => openMain('Home')} />
      </EmptyState>
    </Body>
  );
}
