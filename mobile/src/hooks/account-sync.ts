import { useMutation, useQuery } from '@tanstack/react-query';
import type { Preferences } from '@yedina/contract/user';
import { useEffect } from 'react';
import { useRuntime, useSettings } from '../providers/runtime-context';
import { changeMe, fetchMe } from '../services/me';
import { refreshUser } from '../stores/session.store';
import { useIsOnline } from './connection';

/** Keeps the stored user fresh, and saves to the account the settings changed on this phone. */
export function useAccountSync(): void {
  const { api, session, settings } = useRuntime();
  const isOnline = useIsOnline();
  const unsaved = useSettings((state) => state.unsavedPreferences);

  const { data: user, dataUpdatedAt } = useQuery({ queryKey: ['me'], queryFn: () => fetchMe(api) });
  useEffect(() => {
    if (user) refreshUser(session, user);
  }, [session, user, dataUpdatedAt]);

  const { mutate: save } = useMutation({
    mutationFn: (preferences: Partial<Preferences>) => changeMe(api, preferences),
    onSuccess: (_user, saved) => {
      if (settings.getState().unsavedPreferences === saved)
        settings.setState({ unsavedPreferences: {} });
    },
    // One at a time, so that the last change is also the last to arrive.
    scope: { id: 'preferences' },
    meta: { outdates: [] },
  });
  useEffect(() => {
    if (isOnline && Object.keys(unsaved).length > 0) save(unsaved);
  }, [isOnline, unsaved, save]);
}
