import { useIsFocused } from '@react-navigation/native';
import type { Locale } from '@yedina/contract/locale';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { sentences } from '../lib/sentences';
import { useLocale, useRuntime } from '../providers/runtime-context';
import { useDeviceTask } from './device-task';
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
  const { t } = useTranslation();
  const locale = useLocale();
  const spoken = useSpokenForm();
  const isFocused = useIsFocused();
  const hasArrived = useRef(false);

  const reading = useDeviceTask(async () => {
    const [missing] = await voice.read(spoken(text), locale);
    // Whoever asked to listen may not be able to read the dialog.
    if (missing)
      void voice.read(sentences(t(`voice.missing_${missing}`), t('voice.howToInstall')), locale);
    return missing;
  });

  const readOnArrival = useEffectEvent(async () => {
    if (hasArrived.current) return;
    hasArrived.current = true;
    if (isSpokenAtOnce) return reading.mutate();
    // A screen reader is already telling its user what is here.
    if (settings.getState().autoSpeak && !(await device.screenReader.isOn())) reading.mutate();
  });

  useEffect(() => {
    if (!isFocused) return;
    void readOnArrival();
    return voice.stopReading;
  }, [isFocused, voice]);

  return {
    isReading: reading.isPending,
    missingVoice: reading.data,
    toggle: () => (reading.isPending ? voice.stopReading() : reading.mutate()),
    dismissProblem: reading.reset,
  };
}
