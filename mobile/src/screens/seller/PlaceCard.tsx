import { capitalOf, nearestGovernorate, type Coordinates } from '@yedina/contract/governorates';
import type { ShopDetails } from '@yedina/contract/shop';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { GovernoratePicker } from '../../components/fields/GovernoratePicker';
import { Card } from '../../components/layout/Card';
import { MapFrame } from '../../components/pictures/MapFrame';
import { Notice } from '../../components/states/Notice';
import { Text } from '../../components/text/Text';
import type { LocationProblem } from '../../device/location';
import { useDeviceTask } from '../../hooks/device-task';
import { placeSchema, type TypedShop } from '../../lib/shop-form';
import { useDevice } from '../../providers/runtime-context';

/** Three ways to the same pin: the phone's position, a governorate, or a tap on the map. */
export function PlaceCard({
  control,
}: {
  control: Control<TypedShop, unknown, ShopDetails>;
}): ReactNode {
  const { t } = useTranslation();
  const { locator, PinMap } = useDevice();
  const {
    field: { ref, value: place, onChange },
    fieldState: { error },
  } = useController({ control, name: 'place' });
  const [outcome, setOutcome] = useState<LocationProblem | 'abroad' | 'pinned' | null>(null);

  function pin(spot: Coordinates, governorate = nearestGovernorate(spot)): void {
    const { data: pinned } = placeSchema.safeParse({ ...spot, governorate });
    if (pinned) onChange(pinned);
    setOutcome(pinned ? 'pinned' : 'abroad');
  }

  const locating = useDeviceTask(async () => {
    const found = await locator.locate();
    return typeof found === 'string' ? setOutcome(found) : pin(found);
  });

  return (
    <Card title={t('shopForm.place')}>
      <Button
        kind="plain"
        icon="navigation"
        label={t('places.useMyLocation')}
        onPress={locating.mutate}
        isBusy={locating.isPending}
      />
      {outcome && (
        <Notice tone={outcome === 'pinned' ? 'success' : 'warning'} isAnnounced>
          {t(`places.${outcome}`)}
        </Notice>
      )}
      <FieldFrame ref={ref} label={t('places.governorate')} error={error?.message}>
        <GovernoratePicker
          chosen={place?.governorate ?? null}
          // The nearest capital only suggests a governorate, so correcting it keeps the pin.
          onChoose={(governorate) =>
            onChange({ ...(outcome === 'pinned' ? place : capitalOf(governorate)), governorate })
          }
        />
      </FieldFrame>
      {place && PinMap && (
        <>
          <MapFrame
            centre={place}
            radiusKm={15}
            pins={[{ ...place, id: 'shop', name: t('market.shop') }]}
            onPlacePress={(spot) => pin(spot, place.governorate)}
          />
          <Text variant="small" tone="soft">
            {t('shopForm.mapHelp')}
          </Text>
        </>
      )}
      <Text variant="small" tone="soft">
        {t('shopForm.placePrivacy')}
      </Text>
    </Card>
  );
}
