import type { Provider } from '@yedina/contract/auth';
import { defaultLocale, localeSchema } from '@yedina/contract/locale';
import type { Preferences } from '@yedina/contract/user';
import type { Device } from '../device/device';
import type { Display } from '../device/display';
import { openStored, type Stored } from '../storage/stored';

export interface Settings extends Preferences {
  /** Changed on this phone, and not yet saved to the account. */
  unsavedPreferences: Partial<Preferences>;
  notifications: boolean;
  lastProvider: Provider | null;
  /** The direction last asked of the phone, so that a switch restarts the app at most once. */
  askedRightToLeft: boolean | null;
}

export function openSettings({ storage, display }: Device): Promise<Stored<Settings>> {
  const [locale = defaultLocale] = display.languages.flatMap(
    (language) => localeSchema.safeParse(language).data ?? [],
  );
  return openStored<Settings>(storage, 'settings', {
    locale,
    largeButtons: false,
    highContrast: false,
    autoSpeak: false,
    unsavedPreferences: {},
    notifications: false,
    lastProvider: null,
    askedRightToLeft: null,
  });
}

export function changePreferences(settings: Stored<Settings>, changes: Partial<Preferences>): void {
  settings.setState(({ unsavedPreferences }) => ({
    ...changes,
    unsavedPreferences: { ...unsavedPreferences, ...changes },
  }));
}

export async function matchDirectionToLanguage(
  settings: Stored<Settings>,
  display: Display,
): Promise<void> {
  const { locale, askedRightToLeft } = settings.getState();
  const isRightToLeft = locale === 'ar';
  if (askedRightToLeft === isRightToLeft) return;

  display.setRightToLeft(isRightToLeft);
  // Writes are made in order, so the cart and the drafts are on disk once this one is.
  await settings.setState({ askedRightToLeft: isRightToLeft });
  if (display.isRightToLeft !== isRightToLeft) await display.restart();
}
