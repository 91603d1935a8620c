import { capitalOf, type Coordinates, type Governorate } from '@yedina/contract/governorates';
import { defaultRadiusKm, radiiKm, type ListedShop } from '@yedina/contract/shop-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Chips } from '../../components/controls/Chips';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { GovernoratePicker } from '../../components/fields/GovernoratePicker';
import { Body } from '../../components/layout/Body';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { MapFrame } from '../../components/pictures/MapFrame';
import { EmptyState } from '../../components/states/EmptyState';
import { Notice } from '../../components/states/Notice';
import { Skeleton } from '../../components/states/Skeleton';
import { CartButton } from '../../components/subjects/header-buttons';
import { ShopCard } from '../../components/subjects/ShopCard';
import { useResultAnnouncement } from '../../hooks/feedback';
import { usePosition } from '../../hooks/position';
import { useShops } from '../../hooks/shops';
import { formatTenths } from '../../lib/numbers';
import { useStack } from '../../navigation/hooks';
import { useDevice, useLocale } from '../../providers/runtime-context';
import type { ShopFilter } from '../../services/shops';

export function NearbyScreen(): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { data: position, refetch, isFetching } = usePosition();
  const [wantsGovernorate, setWantsGovernorate] = useState(false);
  const [hasAskedAgain, setHasAskedAgain] = useState(false);
  const problem = typeof position === 'string' ? position : null;

  function locateAgain(): void {
    setWantsGovernorate(false);
    setHasAskedAgain(true);
    void refetch();
  }

  const toGovernorate = (
    <Button
      kind="quiet"
      label={t('nearby.chooseGovernorate')}
      onPress={() => setWantsGovernorate(true)}
    />
  );
  const toPosition = (
    <>
      {problem && <Notice isAnnounced>{t(`places.${problem}`)}</Notice>}
      <Button
        kind="quiet"
        icon="navigation"
        label={t('places.useMyLocation')}
        onPress={locateAgain}
        isBusy={isFetching}
      />
      {/* Refused for good, the phone no longer shows its prompt. */}
      {problem === 'denied' && hasAskedAgain && (
        <Button
          kind="quiet"
          label={t('common.openPhoneSettings')}
          onPress={() => void links.openPhoneSettings()}
        />
      )}
    </>
  );

  function content(): ReactNode {
    if (wantsGovernorate || typeof position === 'string')
      return <InGovernorate otherWay={toPosition} />;
    if (position) return <AroundMe position={position} otherWay={toGovernorate} />;
    return (
      <Body>
        {toGovernorate}
        <Skeleton shape="cards" />
      </Body>
    );
  }
  return (
    <Screen title={t('nearby.title')} actions={<CartButton />}>
      {content()}
    </Screen>
  );
}

function AroundMe({
  position,
  otherWay,
}: {
  position: Coordinates;
  otherWay: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const [radius, setRadius] = useState(defaultRadiusKm);
  const choices = radiiKm.map((value) => ({
    value,
    label: t('nearby.kilometres', { distance: value }),
  }));
  return (
    <Makers
      filter={{ ...position, radius }}
      centre={position}
      radiusKm={radius}
      emptyMessage={t('nearby.emptyAround')}
    >
      <Chips
        label={t('nearby.radius')}
        layout="centre"
        choices={choices}
        chosen={radius}
        onChoose={setRadius}
      />
      {otherWay}
    </Makers>
  );
}

const governorateRadiusKm = 40;

function InGovernorate({ otherWay }: { otherWay: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [governorate, setGovernorate] = useState<Governorate | null>(null);
  const controls = (
    <>
      <FieldFrame label={t('places.governorate')}>
        <GovernoratePicker chosen={governorate} onChoose={setGovernorate} />
      </FieldFrame>
      {otherWay}
    </>
  );
  if (!governorate) return <Body>{controls}</Body>;
  return (
    <Makers
      filter={{ governorate }}
      centre={capitalOf(governorate)}
      radiusKm={governorateRadiusKm}
      emptyMessage={t('nearby.emptyInGovernorate')}
    >
      {controls}
    </Makers>
  );
}

interface MakersProps {
  filter: ShopFilter;
  centre: Coordinates;
  radiusKm: number;
  emptyMessage: string;
  children: ReactNode;
}

function Makers({ filter, emptyMessage, children, ...map }: MakersProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const stack = useStack();
  const query = useShops(filter);
  useResultAnnouncement(query);
  const openShop = (shopId: string): void => stack.navigate('Shop', { shopId });
  const distanceTo = ({ distanceKm }: ListedShop): string | undefined =>
    distanceKm === null
      ? undefined
      : t('nearby.kilometres', { distance: formatTenths(distanceKm, locale) });

  return (
    <PagedList
      query={query}
      header={
        <>
          {children}
          <MapFrame {...map} pins={query.data ?? []} onPinPress={openShop} />
        </>
      }
      renderItem={(shop) => (
        <ShopCard shop={shop} distance={distanceTo(shop)} onPress={() => openShop(shop.id)} />
      )}
      empty={<EmptyState icon="map-pin" title={t('nearby.emptyTitle')} message={emptyMessage} />}
    />
  );
}
