import { reloadAppAsync } from 'expo';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { hide as hideSplash } from 'expo-splash-screen';
import { Appearance, I18nManager } from 'react-native';

export interface Display {
  /** The phone's own languages, the favourite first. */
  languages: string[];
  /** Fixed when the app loads. */
  isRightToLeft: boolean;
  /** Takes effect at the next start. */
  setRightToLeft(isRightToLeft: boolean): void;
  restart(): Promise<void>;
  hideSplash(): void;
  /** Until the function that it returns is called. */
  keepAwake(): () => void;
}

// In dark mode, Android would draw the text of its own pickers in white on our light fields.
Appearance.setColorScheme('light');

export const display: Display = {
  languages: getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  isRightToLeft: I18nManager.isRTL,
  setRightToLeft(isRightToLeft) {
    // Forcing alone would leave French mirrored on a phone set to Arabic.
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
  },
  restart: reloadAppAsync,
  hideSplash,
  keepAwake() {
    void activateKeepAwakeAsync();
    return () => void deactivateKeepAwake();
  },
};
