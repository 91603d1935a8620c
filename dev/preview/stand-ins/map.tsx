import type { PinMapProps } from '@yedina/mobile/src/device/map';
import type { MouseEvent, ReactNode } from 'react';

const kilometresPerDegree = { lat: 111, lng: 90 };
const radiusPixels = 100;
const grid =
  'linear-gradient(#0001 1px, transparent 0) center / 28px 28px, linear-gradient(90deg, #0001 1px, transparent 0) center / 28px 28px, #E6EBDF';

/** Pins in their true places on a blank grid, since tiles would need a hosted service. */
export function PinMap({
  centre,
  radiusKm,
  pins,
  pinColour,
  onPinPress,
  onPlacePress,
}: PinMapProps): ReactNode {
  const across = (kilometresPerDegree.lng * radiusPixels) / radiusKm;
  const up = (kilometresPerDegree.lat * radiusPixels) / radiusKm;

  function pressPlace({ currentTarget, clientX, clientY }: MouseEvent): void {
    const { x, y, width, height } = currentTarget.getBoundingClientRect();
    onPlacePress?.({
      lat: centre.lat - (clientY - y - height / 2) / up,
      lng: centre.lng + (clientX - x - width / 2) / across,
    });
  }

  return (
    <div onClick={pressPlace} style={{ position: 'absolute', inset: 0, background: grid }}>
      {pins.map(({ id, name, lat, lng }) => (
        <div
          key={id}
          title={name}
          onClick={() => onPinPress?.(id)}
          style={{
            position: 'absolute',
            left: `calc(50% + ${(lng - centre.lng) * across - 11}px)`,
            top: `calc(50% - ${(lat - centre.lat) * up + 26}px)`,
            padding: 9,
            border: '2px solid white',
            borderRadius: '50% 50% 0',
            rotate: '45deg',
            background: pinColour,
          }}
        />
      ))}
    </div>
  );
}
