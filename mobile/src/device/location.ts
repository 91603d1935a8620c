import type { Coordinates } from '@yedina/contract/governorates';
import * as Location from 'expo-location';

export type LocationProblem = 'denied' | 'unavailable';

export interface Locator {
  /** Asks for permission if it has to. */
  locate(): Promise<Coordinates | LocationProblem>;
}

const recentMilliseconds = 10 * 60_000;
const patienceMilliseconds = 15_000;

export const locator: Locator = {
  async locate() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return 'denied';
    // Indoors a fix may never come, and the library sets no limit of its own.
    const patience = new Promise<null>((resolve) =>
      setTimeout(resolve, patienceMilliseconds, null),
    );
    const position = await Promise.race([findPosition(), patience]).catch(() => null);
    return position
      ? { lat: position.coords.latitude, lng: position.coords.longitude }
      : 'unavailable';
  },
};

async function findPosition(): Promise<Location.LocationObject> {
  const recent = await Location.getLastKnownPositionAsync({ maxAge: recentMilliseconds });
  return recent ?? Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced });
}
