import { createContext, type RefObject } from 'react';
import type { HostInstance } from 'react-native';
import type { ScreenReader } from '../../device/screen-reader';

/** The control last used in a screen or a dialog, so that a screen reader can go back to it. */
export const FocusMemory = createContext<RefObject<HostInstance | null> | null>(null);

/** The phone moves the focus by itself as a screen or dialog changes, so ours has to come after. */
const settlingMilliseconds = 350;

/** Gives the function that calls it off. */
export function focusSoon(
  screenReader: ScreenReader,
  view: RefObject<HostInstance | null> | null,
): () => void {
  const timer = setTimeout(
    () => view?.current && screenReader.focus(view.current),
    settlingMilliseconds,
  );
  return () => clearTimeout(timer);
}
