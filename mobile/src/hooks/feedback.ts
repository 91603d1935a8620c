import type { Locale } from '@yedina/contract/locale';
import { createContext, use, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { spokenForm } from '../lib/spoken-form';
import { languageOf } from '../lib/utterances';
import { useLocale, useRuntime } from '../providers/runtime-context';
import type { PagedQuery } from './queries';

export function useSpokenForm(): (text: string) => string {
  const { t } = useTranslation();
  return (text) => spokenForm(text, t);
}

/** False inside a screen that another one covers, which has to keep quiet. */
export const IsInView = createContext(true);

/** Has a screen reader say a text when it appears, and again whenever it changes. */
export function useAnnouncement(text: string | null | undefined): void {
  const { device } = useRuntime();
  const spoken = useSpokenForm();
  const isInView = use(IsInView);
  const announce = useEffectEvent((news: string) => {
    if (isInView) device.screenReader.announce(spoken(news));
  });
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}

/** Says how many a search has found. An empty list announces itself. */
export function useResultAnnouncement<Item>(query: PagedQuery<Item> | null): void {
  const { t } = useTranslation();
  const number = query && !query.isPlaceholderData ? query.data?.length : 0;
  useAnnouncement(
    number ? t(query?.hasNextPage ? 'search.foundOver' : 'search.found', { number }) : null,
  );
}

/** Confirms something that worked: shown, announced and felt. */
export function useConfirmation(): (text: string) => void {
  const { toast, device } = useRuntime();
  return (text) => {
    device.haptics.success();
    toast.setState({ text, isConfirmation: true });
  };
}

/** The same, for news that has no place on the screen in view. */
export function useTelling(): (text: string) => void {
  const { toast, device } = useRuntime();
  return (text) => {
    device.haptics.tap();
    toast.setState({ text, isConfirmation: false });
  };
}

/** Left alone, VoiceOver reads every text in the phone's language. */
export function useLanguageOf(text: string): Locale {
  const locale = useLocale();
  return languageOf(text, locale) ?? locale;
}
