import type { Locale } from '@yedina/contract/locale';
import {
  ExpoSpeechRecognitionModule as Recognizer,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

export type DictationProblem = 'denied' | 'language' | 'silence' | 'network' | 'unavailable';

export interface Dictation {
  /** Reports the whole transcript so far, and resolves when the speaker pauses or it is stopped. */
  listen(
    locale: Locale,
    onTranscript: (transcript: string) => void,
  ): Promise<DictationProblem | null>;
  stop(): void;
}

// Apple's recogniser has one Arabic, the Saudi one.
const languages: Record<Locale, string> = {
  fr: 'fr-FR',
  ar: Platform.OS === 'ios' ? 'ar-SA' : 'ar-TN',
  en: 'en-US',
};

const problems: Partial<Record<ExpoSpeechRecognitionErrorCode, DictationProblem>> = {
  'not-allowed': 'denied',
  'language-not-supported': 'language',
  'no-speech': 'silence',
  'speech-timeout': 'silence',
  network: 'network',
};

export const dictation: Dictation = {
  async listen(locale, onTranscript) {
    // iOS would answer for the phone's language, not ours. It reports an error on starting instead.
    if (Platform.OS === 'android' && !Recognizer.isRecognitionAvailable()) return 'unavailable';
    const { granted } = await Recognizer.requestPermissionsAsync();
    if (!granted) return 'denied';

    return new Promise((resolve) => {
      let hasHeardWords = false;
      function finish(problem: DictationProblem | null): void {
        for (const subscription of subscriptions) subscription.remove();
        resolve(problem);
      }
      const subscriptions = [
        Recognizer.addListener('result', ({ results: [best] }) => {
          if (!best?.transcript) return;
          hasHeardWords = true;
          onTranscript(best.transcript);
        }),
        Recognizer.addListener('nomatch', () => finish(hasHeardWords ? null : 'silence')),
        Recognizer.addListener('error', ({ error }) =>
          finish(error === 'aborted' ? null : (problems[error] ?? 'unavailable')),
        ),
        Recognizer.addListener('end', () => finish(null)),
      ];
      Recognizer.start({ lang: languages[locale], interimResults: true });
    });
  },
  stop: () => Recognizer.stop(),
};
