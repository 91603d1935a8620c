import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Provider } from '@yedina/contract/auth';
import { ticketIn } from '@yedina/contract/links';
import type { Preferences, User, UserChanges } from '@yedina/contract/user';
import { useEffect } from 'react';
import { finishSignIn, signIn } from '../flows/account';
import { useRuntime } from '../providers/runtime-context';
import { changeMe } from '../services/me';
import { refreshUser } from '../stores/session.store';
import { changePreferences, matchDirectionToLanguage } from '../stores/settings.store';

type SignInStep = { provider: Provider } | { launchLink: string };

export function useSignIn(): UseMutationResult<boolean, Error, SignInStep> {
  const runtime = useRuntime();
  const signingIn = useMutation({
    mutationFn: (step: SignInStep) =>
      'provider' in step ? signIn(runtime, step.provider) : finishSignIn(runtime, step.launchLink),
  });

  // If the app was killed while the browser was open, the return link starts it afresh.
  const { mutate } = signingIn;
  useEffect(() => {
    void runtime.device.links.launchLink().then((launchLink) => {
      if (launchLink && ticketIn(launchLink) && runtime.session.getState().signInUnderWay)
        mutate({ launchLink });
    });
  }, [runtime, mutate]);
  return signingIn;
}

export function useChangeMe(): UseMutationResult<User, Error, UserChanges> {
  const { api, session } = useRuntime();
  return useMutation({
    mutationFn: (changes) => changeMe(api, changes),
    onSuccess: (user) => refreshUser(session, user),
    meta: { outdates: ['me'] },
  });
}

/** Takes effect at once, signed in or not. The account catches up when it can. */
export function useChangePreferences(): (changes: Partial<Preferences>) => void {
  const { settings, device } = useRuntime();
  return (changes) => {
    changePreferences(settings, changes);
    void matchDirectionToLanguage(settings, device.display);
  };
}
