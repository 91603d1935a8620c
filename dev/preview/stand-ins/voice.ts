import type { Dictation } from '@yedina/mobile/src/device/dictation';
import type { Speech } from '@yedina/mobile/src/device/speech';
import { isAllowed } from './options';

export const speech: Speech = {
  // A browser lists its voices late, and picks the nearest one by itself.
  languages: async () => ['fr-FR', 'ar-TN', 'en-GB'],
  speak: (text, lang) =>
    new Promise((resolve) => {
      const finish = (): void => resolve();
      speechSynthesis.speak(
        Object.assign(new SpeechSynthesisUtterance(text), { lang, onend: finish, onerror: finish }),
      );
    }),
  stop: async () => speechSynthesis.cancel(),
};

export const dictation: Dictation = {
  async listen(_locale, onTranscript) {
    if (!isAllowed('microphone')) return 'denied';
    const said = window.prompt('This box stands in for the microphone. What do you say?');
    if (!said) return 'silence';
    onTranscript(said);
    return null;
  },
  stop: () => undefined,
};
