import { useIsFocused } from '@react-navigation/native';
import { useIsFetching } from '@tanstack/react-query';
import type { Locale } from '@yedina/contract/locale';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Voice } from '../flows/voice';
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
  const { voice } = useRuntime();
  const { t } = useTranslation();
  const locale = useLocale();
  const spoken = useSpokenForm();
  const isFocused = useIsFocused();

  const reading = useDeviceTask(async (read: Voice['read']) => {
    const [missing] = await read(spoken(text), locale);
    // Whoever asked to listen may not be able to read the dialog.
    if (missing)
      void voice.read(sentences(t(`voice.missing_${missing}`), t('voice.howToInstall')), locale);
    return missing;
  });

  const { mutate: start } = reading;
  useEffect(() => {
    if (isSpokenAtOnce) start(voice.read);
  }, [isSpokenAtOnce, start, voice]);
  useAutomaticReading(text, () => {
    const wasAskedFor = reading.variables === voice.read;
    if (!wasAskedFor) start(voice.readNext);
  });
  useEffect(() => (isFocused ? voice.stopReading : undefined), [isFocused, voice]);

  return {
    isReading: reading.isPending,
    missingVoice: reading.data,
    toggle: () => (reading.isPending ? voice.stopReading() : start(voice.read)),
    dismissProblem: reading.reset,
  };
}

/** Time for the screen's queries to start, so that a stored copy is not read out as today's news. */
const settlingMilliseconds = 300;
/** After this it reads what it has, and again if the answer then says otherwise. */
const patienceMilliseconds = 2500;

/** Once for each visit to a screen, unless its text is the same as the last time. */
function useAutomaticReading(text: string, read: () => void): void {
  const { settings, device } = useRuntime();
  const isFocused = useIsFocused();
  const isFetching = useIsFetching() > 0;
  const last = useRef({ text: '', isThisVisit: false });

  const arrive = useEffectEvent(async () => {
    if (last.current.isThisVisit) return;
    const isWanted = settings.getState().autoSpeak && text !== last.current.text;
    last.current = { text, isThisVisit: !isFetching };
    // A screen reader is already telling its user what is here.
    if (isWanted && !(await device.screenReader.isOn())) read();
  });

  useEffect(() => {
    if (!isFocused) {
      last.current.isThisVisit = false;
      return;
    }
    const timer = setTimeout(
      () => void arrive(),
      isFetching ? patienceMilliseconds : settlingMilliseconds,
    );
    return () => clearTimeout(timer);
  }, [isFocused, isFetching]);
}
