import type { Provider, Session } from '@yedina/contract/auth';
import { ticketIn } from '@yedina/contract/links';
import { preferencesSchema } from '@yedina/contract/user';
import type { Runtime } from '../providers/runtime';
import { endSession, signInWithTicket, startSignIn } from '../services/auth';
import { deleteMe } from '../services/me';
import { emptyCart, type CartLine } from '../stores/cart.store';
import { signedOut } from '../stores/session.store';
import { matchDirectionToLanguage } from '../stores/settings.store';

/** False if the user turned back before the end. */
export async function signIn(runtime: Runtime, provider: Provider): Promise<boolean> {
  const { api, device, session } = runtime;
  const verifier = `${device.crypto.randomId()}${device.crypto.randomId()}`;
  await session.setState({ signInUnderWay: { provider, verifier } });
  const { authorizationUrl } = await startSignIn(api, {
    provider,
    challenge: await device.crypto.sha256(verifier),
  });
  return finishSignIn(runtime, await device.links.openSignIn(authorizationUrl));
}

/** Takes the link that the browser came back with, which may also be what started the app. */
export async function finishSignIn(runtime: Runtime, link: string | null): Promise<boolean> {
  const { signInUnderWay } = runtime.session.getState();
  const ticket = link && ticketIn(link);
  if (!ticket || !signInUnderWay) return false;

  const session = await signInWithTicket(
    runtime.api,
    { ticket, verifier: signInUnderWay.verifier },
    runtime.settings.getState().unsavedPreferences,
  );
  await enter(runtime, session, signInUnderWay.provider);
  return true;
}

async function enter(
  runtime: Runtime,
  { token, user }: Session,
  provider: Provider,
): Promise<void> {
  const { session, settings, cart, device } = runtime;
  const { ownerId, isGuest, destination } = session.getState();
  // A guest has had the cart in hand since its last owner's session ended.
  if (ownerId !== null && ownerId !== user.id)
    await wipeBelongings(runtime, isGuest ? cart.getState().lines : []);
  settings.setState({
    ...preferencesSchema.parse(user),
    unsavedPreferences: {},
    lastProvider: provider,
  });
  const willRestart = (user.locale === 'ar') !== settings.getState().askedRightToLeft;
  await session.setState({
    token,
    user,
    ownerId: user.id,
    isGuest: false,
    signInUnderWay: null,
    destinationAfterRestart: willRestart ? destination : null,
  });
  await matchDirectionToLanguage(settings, device.display);
}

/** For someone who has just signed in as the wrong person, perhaps on their way to pay. */
export async function changeAccount({ api, session, settings }: Runtime): Promise<void> {
  // What they switched on went to the wrong account, and is owed to the right one.
  const switchedOn = Object.entries(preferencesSchema.parse(settings.getState())).filter(
    ([, value]) => value,
  );
  settings.setState({ unsavedPreferences: Object.fromEntries(switchedOn) });
  endSession(api).catch(() => undefined);
  await session.setState({ ...signedOut, destination: session.getState().destination });
}

export async function signOut(runtime: Runtime): Promise<void> {
  // Not awaited: offline, the phone still has to forget the user, and with them the only token.
  endSession(runtime.api).catch(() => undefined);
  await forgetUser(runtime);
}

export async function deleteAccount(
  runtime: Runtime,
  refundIban: string | undefined,
): Promise<void> {
  // If the answer is lost, the 401 that follows has to wipe the phone too.
  await runtime.session.setState({ hasAskedDeletion: true });
  await deleteMe(runtime.api, refundIban);
  await forgetUser(runtime);
}

async function forgetUser(runtime: Runtime): Promise<void> {
  const { session } = runtime;
  // The owner goes last: if the app dies in between, the next user's sign-in finishes the wipe.
  await session.setState({ ...signedOut, ownerId: session.getState().ownerId });
  await wipeBelongings(runtime);
  await session.setState({ ownerId: null });
}

/** The cart and the drafts wait for the same user to sign in again. */
export function endExpiredSession(runtime: Runtime): void {
  const { session } = runtime;
  if (session.getState().hasAskedDeletion) return void forgetUser(runtime);
  session.setState({ ...signedOut, hasExpired: true, ownerId: session.getState().ownerId });
  void forgetAnswers(runtime);
}

async function wipeBelongings(runtime: Runtime, keptLines: CartLine[] = []): Promise<void> {
  const { cart, drafts, device } = runtime;
  void forgetAnswers(runtime);
  await cart.setState({ ...emptyCart, lines: keptLines });
  await drafts.setState({ drafts: [] });
  device.files.removeAll();
}

async function forgetAnswers({ queryClient, queryCache, device }: Runtime): Promise<void> {
  queryClient.removeQueries();
  await Promise.all([queryCache.persister.removeClient(), device.photos.forgetDownloaded()]);
}
