import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { providerEnum, users } from './user.schema';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: timestamp(instant).notNull(),
  },
  (table) => [index('sessions_by_user').on(table.userId)],
);

/** One trip to Google or Facebook, from the tap on the button to the session. */
export const signInAttempts = pgTable('sign_in_attempts', {
  state: text().primaryKey(),
  provider: providerEnum().notNull(),
  nonce: text().notNull().unique(),
  /** Proves to the provider that this server began the trip. */
  codeVerifier: text().notNull(),
  /** Lets the phone prove to this server that it began the trip. */
  phoneChallenge: text().notNull(),
  /** Where the browser goes afterwards, when that is not the app. */
  returnUrl: text(),
  authorizationCode: text(),
  ticketHash: text().unique('sign_in_attempts_ticket_hash_unique'),
  expiresAt: timestamp(instant).notNull(),
});
export type SignInAttemptRow = typeof signInAttempts.$inferSelect;
