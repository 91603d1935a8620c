import { createContext, type RefObject } from 'react';
import type { HostInstance } from 'react-native';
import type { ScreenReader } from '../../device/screen-reader';

/** The control last used in a screen or a dialog, so that a screen reader can go back to it. */
export const FocusMemory = createContext<RefObject<HostInstance | null> | null>(null);

/** The phone moves the focus by itself as a screen or dialog changes, so ours has to come after. */
const settlingMilliseconds = 350;

const waitingMoves = new Set<() => void>();

/** Gives the function that calls it off. */
export function focusSoon(
  screenReader: ScreenReader,
  view: RefObject<HostInstance | null> | null,
): () => void {
  const timer = setTimeout(() => {
    waitingMoves.delete(callOff);
    if (view?.current) screenReader.focus(view.current);
  }, settlingMilliseconds);

  function callOff(): void {
    clearTimeout(timer);
    waitingMoves.delete(callOff);
  }

  waitingMoves.add(callOff);
  return callOff;
}

/** Calls off the moves still waiting, which would take the focus away again. */
export function focusNow(screenReader: ScreenReader, view: HostInstance): void {
  for (const callOff of waitingMoves) callOff();
  screenReader.focus(view);
}
