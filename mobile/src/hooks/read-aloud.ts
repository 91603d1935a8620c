import { useIsFocused } from '@react-navigation/native';
import type { Locale } from '@yedina/contract/locale';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useLocale, useRuntime } from '../providers/runtime-context';
import { useSpokenForm } from './feedback';

interface Reading {
  isReading: boolean;
  /** A language of the text for which the phone has no voice. */
  missingVoice: Locale | undefined;
  toggle(): void;
  dismissProblem(): void;
}

/** Reads a text on request, and on arrival if the user set that. It stops on leaving the screen. */
export function useReading(text: string, isSpokenAtOnce = false): Reading {
  const { voice, settings, device } = useRuntime();
  const locale = useLocale();
  const spoken = useSpokenForm();
  const isFocused = useIsFocused();
  const [isReading, setIsReading] = useState(false);
  const [missingVoice, setMissingVoice] = useState<Locale>();
  const hasArrived = useRef(false);

  async function read(): Promise<void> {
    setIsReading(true);
    const [missing] = await voice.read(spoken(text), locale).finally(() => setIsReading(false));
    setMissingVoice(missing);
  }

  const readOnArrival = useEffectEvent(async () => {
    if (hasArrived.current) return;
    hasArrived.current = true;
    if (isSpokenAtOnce) return read();
    // A screen reader is already telling its user what is here.
    if (settings.getState().autoSpeak && !(await device.screenReader.isOn())) await read();
  });

  useEffect(() => {
    if (!isFocused) return;
    void readOnArrival();
    return voice.stopReading;
  }, [isFocused, voice]);

  return {
    isReading,
    missingVoice,
    toggle: () => (isReading ? voice.stopReading() : void read()),
    dismissProblem: () => setMissingVoice(undefined),
  };
}
