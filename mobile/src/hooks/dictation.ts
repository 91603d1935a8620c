import { useEffect, useEffectEvent, useState } from 'react';
import type { DictationProblem } from '../device/dictation';
import { useLocale, useRuntime } from '../providers/runtime-context';

export interface Dictating {
  isListening: boolean;
  problem: DictationProblem | 'full' | null;
  toggle(): void;
}

/** Adds what is said to what a field already holds, word by word, up to the field's limit. */
export function useDictation(
  text: string,
  maxLength: number,
  onChange: (text: string) => void,
): Dictating {
  const { voice } = useRuntime();
  const locale = useLocale();
  const [isListening, setIsListening] = useState(false);
  const [problem, setProblem] = useState<Dictating['problem']>(null);

  async function listen(): Promise<void> {
    const start = /\S$/.test(text) ? `${text} ` : text;
    let isFull = false;
    setProblem(null);
    setIsListening(true);
    const ending = await voice
      .listen(locale, (transcript) => {
        isFull = start.length + transcript.length > maxLength;
        // What was typed is never cut, even if it is already too long.
        onChange(`${start}${transcript}`.slice(0, Math.max(maxLength, text.length)));
      })
      .catch(() => 'unavailable' as const);
    setIsListening(false);
    setProblem(ending ?? (isFull ? 'full' : null));
  }

  const stopIfListening = useEffectEvent(() => {
    if (isListening) voice.stopListening();
  });
  useEffect(() => () => stopIfListening(), []);

  return {
    isListening,
    problem,
    toggle: () => (isListening ? voice.stopListening() : void listen()),
  };
}
