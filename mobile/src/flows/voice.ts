import type { Locale } from '@yedina/contract/locale';
import type { Device } from '../device/device';
import type { Dictation } from '../device/dictation';
import { pickVoice, splitByScript } from '../lib/utterances';

/** The phone's mouth and ear, arranged so that only one thing speaks or listens at a time. */
export interface Voice {
  /** Resolves when it has finished or been stopped, with the languages that had no voice. */
  read(text: string, locale: Locale): Promise<Locale[]>;
  /** The same, once whatever is being read has ended. */
  readNext(text: string, locale: Locale): Promise<Locale[]>;
  stopReading(): void;
  listen: Dictation['listen'];
  stopListening(): void;
}

export function createVoice({ speech, dictation, screenReader }: Device): Voice {
  // Raised by each new reading and each stop, which tells an earlier reading to give way.
  let turn = 0;
  let speaking: Promise<unknown> = Promise.resolve();
  let listening: Promise<unknown> | null = null;

  function stopReading(): void {
    turn += 1;
    speaking = Promise.resolve();
    void speech.stop();
  }

  function read(text: string, locale: Locale): Promise<Locale[]> {
    stopReading();
    return readNext(text, locale);
  }

  function readNext(text: string, locale: Locale): Promise<Locale[]> {
    const ownTurn = turn;
    const reading = speaking.then(() => say(text, locale, ownTurn));
    speaking = Promise.allSettled([reading]);
    return reading;
  }

  async function say(text: string, locale: Locale, ownTurn: number): Promise<Locale[]> {
    if (listening) return [];
    if (await screenReader.isOn()) {
      screenReader.announce(text);
      return [];
    }

    const installed = await speech.languages();
    const missing = new Set<Locale>();
    for (const utterance of splitByScript(text, locale)) {
      if (turn !== ownTurn) return [];
      const voice = pickVoice(installed, utterance.locale);
      if (voice)
        await speech.speak(utterance.text, voice).catch(() => missing.add(utterance.locale));
      else missing.add(utterance.locale);
    }
    return [...missing];
  }

  const listen: Voice['listen'] = async (locale, onTranscript) => {
    stopReading();
    if (listening) dictation.stop();
    await listening;
    const session = dictation.listen(locale, onTranscript).finally(() => {
      listening = null;
    });
    listening = session;
    return session;
  };

  return { read, readNext, stopReading, listen, stopListening: () => dictation.stop() };
}
