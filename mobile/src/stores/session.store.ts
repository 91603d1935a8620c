import type { Provider } from '@yedina/contract/auth';
import type { User } from '@yedina/contract/user';
import type { Device } from '../device/device';
import type { Destination } from '../navigation/routes';
import { openStored, type Stored } from '../storage/stored';

export interface SessionState {
  token: string | null;
  user: User | null;
  /** Chose to look around without an account. */
  isGuest: boolean;
  /** The server ended the last session, which Welcome explains. */
  hasExpired: boolean;
  /** Until the server shows that the account is gone, or still there. */
  hasAskedDeletion: boolean;
  /** Whose cart and drafts are on this phone. It outlives a session that the server ended. */
  ownerId: string | null;
  /** Kept here because Android may kill the app while the sign-in browser is open. */
  signInUnderWay: { provider: Provider; verifier: string } | null;
  /** The screen to open as soon as someone is signed in. */
  destination: Destination | null;
  /** The screen to open if the app is killed now. */
  destinationAfterRestart: Destination | null;
}

export const signedOut: SessionState = {
  token: null,
  user: null,
  isGuest: false,
  hasExpired: false,
  hasAskedDeletion: false,
  ownerId: null,
  signInUnderWay: null,
  destination: null,
  destinationAfterRestart: null,
};

export async function openSession({ secrets }: Device): Promise<Stored<SessionState>> {
  const session = await openStored(secrets, 'session', signedOut);
  const { destinationAfterRestart } = session.getState();
  if (destinationAfterRestart)
    session.setState({ destination: destinationAfterRestart, destinationAfterRestart: null });
  return session;
}

/** Opens a screen that needs an account, through Welcome if there is none yet. */
export function openSignedIn(session: Stored<SessionState>, destination: Destination): void {
  session.setState({ destination });
}

/** Ignores an answer that arrives after its user has left. */
export function refreshUser(session: Stored<SessionState>, user: User): void {
  if (session.getState().user?.id === user.id) session.setState({ user, hasAskedDeletion: false });
}
