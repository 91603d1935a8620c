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

export const links: Links = {
  async openSignIn(url) {
    const result = await openAuthSessionAsync(url, appLinks.signInReturn);
    return result.type === 'success' ? result.url : null;
  },
  launchLink: Linking.getInitialURL,
  onLink(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openOutside: Linking.openURL,
  openPhoneSettings: Linking.openSettings,
};
