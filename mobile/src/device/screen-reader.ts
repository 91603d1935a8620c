import { AccessibilityInfo, type HostInstance } from 'react-native';

/** TalkBack or VoiceOver. */
export interface ScreenReader {
  isOn(): Promise<boolean>;
  announce(text: string): void;
  focus(view: HostInstance): void;
}

export const screenReader: ScreenReader = {
  isOn: () => AccessibilityInfo.isScreenReaderEnabled(),
  announce: (text) => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  focus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
