import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

export interface Speech {
  /** The language tag of each installed voice, such as "ar-SA". */
  languages(): Promise<string[]>;
  /** Resolves once the text has been said, or stopped. */
  speak(text: string, language: string): Promise<void>;
  stop(): Promise<void>;
}

export const speech: Speech = {
  async languages() {
    // Android rejects when its engine has no list of voices to give.
    const voices = await ExpoSpeech.getAvailableVoicesAsync().catch(() => []);
    return voices.map((voice) => voice.language);
  },
  speak: (text, tag) =>
    new Promise((resolve, reject) => {
      // Given "ar-TN", Android finds it ill-formed and speaks in the phone's own language instead.
      const language = Platform.OS === 'android' ? tag.split(/[-_]/)[0] : tag;
      ExpoSpeech.speak(text, {
        language,
        // On iOS the app's own session obeys the silent switch, and dictation leaves it faint.
        useApplicationAudioSession: false,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    }),
  stop: ExpoSpeech.stop,
};
