import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Coordinates } from '@yedina/contract/governorates';
import type { LocationProblem } from '../device/location';
import { useDevice } from '../providers/runtime-context';

/** Where the user is, to the nearest 100 metres: the server has no need to know better. */
export function usePosition(): UseQueryResult<Coordinates | LocationProblem> {
  const { locator } = useDevice();
  const blur = (degrees: number): number => Math.round(degrees * 1000) / 1000;
  return useQuery({
    queryKey: ['position'],
    queryFn: async () => {
      const found = await locator.locate().catch(() => 'unavailable' as const);
      return typeof found === 'string' ? found : { lat: blur(found.lat), lng: blur(found.lng) };
    },
    networkMode: 'always',
    // Asking again may show the phone's prompt, so only the user's own tap does it.
    staleTime: 'static',
    gcTime: 0,
  });
}
