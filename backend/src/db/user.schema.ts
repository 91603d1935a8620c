import { providers } from '@yedina/contract/auth';
import { defaultLocale, locales } from '@yedina/contract/locale';
import { roles } from '@yedina/contract/user';
import { boolean, pgEnum, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const providerEnum = pgEnum('provider', providers);
export const roleEnum = pgEnum('role', roles);
export const localeEnum = pgEnum('locale', locales);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    provider: providerEnum().notNull(),
    subject: text().notNull(),
    role: roleEnum(),
    name: text().notNull(),
    email: text(),
    photoKey: uuid(),
    companyName: text(),
    locale: localeEnum().notNull().default(defaultLocale),
    largeButtons: boolean().notNull().default(false),
    highContrast: boolean().notNull().default(false),
    autoSpeak: boolean().notNull().default(false),
    pushToken: text().unique('users_push_token_unique'),
    deletionRequestedAt: timestamp(instant),
    createdAt: timestamp(instant).notNull(),
  },
  // An account is never its e-mail: Facebook may give none.
  (table) => [unique().on(table.provider, table.subject)],
);
export type UserRow = typeof users.$inferSelect;
