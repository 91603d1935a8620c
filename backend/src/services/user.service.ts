import type { Provider } from '@yedina/contract/auth';
import type { Locale } from '@yedina/contract/locale';
import type { Preferences, User, UserChanges } from '@yedina/contract/user';
import type { Database, Queryable } from '../db/database';
import { inTransaction } from '../db/transaction';
import type { Dependencies } from '../dependencies';
import { Refusal } from '../errors/refusal';
import { StartupFailure } from '../errors/startup-failure';
import type { Identity, IdentityProvider } from '../gateways/identity.gateway';
import { translate } from '../locales/translate';
import {
  findUsersByEmailOrId,
  hasBusinessRecords,
  releasePushToken,
  updateUser,
  upsertUser,
  type Account,
} from '../repositories/user.repository';
import { toUser } from '../views/user.view';
import { saveProfilePhoto } from './media.service';
import { lockAccount } from './user-lock.service';

interface Enrolment {
  provider: Provider;
  identityProvider: IdentityProvider;
  identity: Identity;
  preferences: Partial<Preferences>;
  /** For a new account alone: an old one keeps its language unless the user has chosen another. */
  phoneLocale: Locale;
}

/** Gives the id of this identity's account, which its first sign-in makes. */
export async function enrolIdentity(
  dependencies: Dependencies,
  { provider, identityProvider, identity, preferences, phoneLocale }: Enrolment,
): Promise<string> {
  const name = identity.name ?? translate(phoneLocale, 'words.unnamedUser');
  const user = await upsertUser(
    dependencies.database,
    {
      provider,
      subject: identity.subject,
      locale: phoneLocale,
      createdAt: dependencies.clock.now(),
    },
    { ...preferences, name, email: identity.email },
  );
  if (user.photoKey || !identity.photoUrl) return user.id;

  // Copied because Facebook's addresses expire. A photo is never worth a failed sign-in.
  try {
    await saveProfilePhoto(
      dependencies,
      user.id,
      await identityProvider.downloadPhoto(identity.photoUrl),
    );
  } catch (error) {
    dependencies.logger.warn({ err: error }, 'A profile photo could not be copied');
  }
  return user.id;
}

async function canChangeRole(database: Queryable, { id, role, shopId }: Account): Promise<boolean> {
  return role !== 'moderator' && shopId === null && !(await hasBusinessRecords(database, id));
}

export async function describeUser(
  { database, settings }: Dependencies,
  account: Account,
): Promise<User> {
  return toUser(account, await canChangeRole(database, account), settings.publicUrl);
}

export function changeUser(
  { database }: Dependencies,
  userId: string,
  changes: UserChanges,
): Promise<Account> {
  return inTransaction(database, async (transaction) => {
    if (changes.pushToken) await releasePushToken(transaction, changes.pushToken);
    const account = await lockAccount(transaction, userId);
    const changesRole = changes.role !== undefined && changes.role !== account.role;
    if (changesRole && !(await canChangeRole(transaction, account)))
      throw new Refusal('role_locked');

    await updateUser(transaction, userId, changes);
    return { ...account, ...changes };
  });
}

export function makeModerator(database: Database, emailOrId: string): Promise<Account> {
  return inTransaction(database, async (transaction) => {
    const matches = await findUsersByEmailOrId(transaction, emailOrId);
    // Facebook does not vouch for its users' e-mail addresses.
    const [user, ...others] = matches.filter(
      ({ id, provider }) => provider === 'google' || id === emailOrId,
    );
    if (!user) {
      throw new StartupFailure(
        `No Google account or user id matches "${emailOrId}". The person must sign in once first.`,
      );
    }
    if (others.length > 0) {
      throw new StartupFailure(
        `Several accounts match. Name one by id: ${matches.map(({ id }) => id).join(', ')}.`,
      );
    }

    const account = await lockAccount(transaction, user.id);
    if (account.shopId)
      throw new StartupFailure(`${account.name} owns a shop, and so cannot moderate shops.`);
    await updateUser(transaction, user.id, { role: 'moderator' });
    return account;
  });
}
