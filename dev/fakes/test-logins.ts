import { users } from '@yedina/backend/db/user.schema';
import type { Dependencies } from '@yedina/backend/dependencies';
import type { Provider } from '@yedina/contract/auth';
import type { Locale } from '@yedina/contract/locale';
import type { Role } from '@yedina/contract/user';

/** Invented people. Accounts are never shared between providers, so each has its own four. */
export const testLogins: Record<Provider, Record<Role, string>> = {
  google: {
    shopper: 'Salma Test',
    business: 'Karim Test',
    artisan: 'Nour Test',
    moderator: 'Leila Test',
  },
  facebook: {
    shopper: 'أمين تجريبي',
    business: 'هالة تجريبية',
    artisan: 'مبروكة تجريبية',
    moderator: 'سامي تجريبي',
  },
};

export function testSubject(role: Role): string {
  return `test-${role}`;
}

/** Gives a test login its role ahead of its first sign-in, and the language of whoever borrows it. */
export async function ensureTestUser(
  { database, clock }: Dependencies,
  provider: Provider,
  role: Role,
  locale?: Locale,
): Promise<void> {
  const user = {
    provider,
    role,
    locale,
    subject: testSubject(role),
    name: testLogins[provider][role],
    createdAt: clock.now(),
  };
  await database
    .insert(users)
    .values(user)
    .onConflictDoUpdate({
      target: [users.provider, users.subject],
      set: { name: user.name, locale },
    });
}
