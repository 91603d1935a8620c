import { pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { users } from './user.schema';

export const decisionKindEnum = pgEnum('decision_kind', [
  'shop_verified',
  'shop_refused',
  'shop_change_approved',
  'shop_change_refused',
  'shop_suspended',
  'shop_reinstated',
  'product_hidden',
  'product_restored',
  'review_kept',
  'review_hidden',
]);

/** The audit trail of what moderators decide about shops, products and reviews. */
export const decisions = pgTable('decisions', {
  id: uuid().primaryKey().defaultRandom(),
  moderatorId: uuid()
    .notNull()
    .references(() => users.id),
  kind: decisionKindEnum().notNull(),
  subjectId: uuid().notNull(),
  reason: text(),
  createdAt: timestamp(instant).notNull(),
});
export type NewDecision = typeof decisions.$inferInsert;
