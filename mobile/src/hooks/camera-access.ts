import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../providers/runtime-context';

/** Asks once, and looks again when the user comes back, perhaps from the phone's settings. */
export function useCameraAccess(): 'asking' | 'granted' | 'denied' {
  const { camera } = useDevice();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    void camera.requestPermission().then(setIsGranted);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active')
        void camera.hasPermission().then((hasIt) => hasIt && setIsGranted(true));
    });
    return () => subscription.remove();
  }, [camera]);

  if (isGranted === null) return 'asking';
  return isGranted ? 'granted' : 'denied';
}
