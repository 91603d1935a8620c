import type { Coordinates } from '@yedina/contract/governorates';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, type LatLng } from 'react-native-maps';

export interface PinMapProps {
  centre: Coordinates;
  radiusKm: number;
  pins: (Coordinates & { id: string; name: string })[];
  pinColour: string;
  onPinPress?: (id: string) => void;
  onPlacePress?: (place: Coordinates) => void;
}

const kilometresPerDegree = 111;

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function PinMap({
  centre,
  radiusKm,
  pins,
  pinColour,
  onPinPress,
  onPlacePress,
}: PinMapProps): ReactNode {
  const span = (2 * radiusKm) / kilometresPerDegree;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      region={{ ...toLatLng(centre), latitudeDelta: span, longitudeDelta: span }}
      toolbarEnabled={false}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPlacePress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          coordinate={toLatLng(pin)}
          title={pin.name}
          pinColor={pinColour}
          onCalloutPress={() => onPinPress?.(pin.id)}
        />
      ))}
    </MapView>
  );
}
