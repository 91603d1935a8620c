import { appLinks } from '@yedina/contract/links';
import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

export interface Links {
  /** Opens the system browser, and gives the link that closed it; null if the user did. */
  openSignIn(url: string): Promise<string | null>;
  /** The link that started the app, if one did. */
  launchLink(): Promise<string | null>;
  onLink(listener: (link: string) => void): () => void;
  openOutside(url: string): Promise<unknown>;
  openPhoneSettings(): Promise<void>;
}

let launchLink: string | null = null;

export const links: Links = {
  async openSignIn(url) {
    const result = await openAuthSessionAsync(url, appLinks.signInReturn);
    return result.type === 'success' ? result.url : null;
  },
  async launchLink() {
    // `getInitialURL` misses a link that revives an app which Android had killed for its memory.
    launchLink ??= Linking.getLinkingURL();
    forgetLastLink();
    return launchLink;
  },
  onLink(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      forgetLastLink();
      listener(url);
    });
    return () => subscription.remove();
  },
  openOutside: Linking.openURL,
  openPhoneSettings: Linking.openSettings,
};

/** The phone would hand it over again after the restart that a change of language needs. */
function forgetLastLink(): void {
  Linking.clearInitialURL();
}
