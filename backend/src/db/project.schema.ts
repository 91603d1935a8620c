import { projectEventKinds, projectTypes } from '@yedina/contract/project';
import { projectStatuses } from '@yedina/contract/project-moves';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { orders } from './order.schema';
import { shops } from './shop.schema';
import { users } from './user.schema';

export const projectTypeEnum = pgEnum('project_type', projectTypes);
export const projectStatusEnum = pgEnum('project_status', projectStatuses);
export const projectEventKindEnum = pgEnum('project_event_kind', projectEventKinds);

export const projects = pgTable(
  'projects',
  {
    id: uuid().primaryKey().defaultRandom(),
    buyerId: uuid()
      .notNull()
      .references(() => users.id),
    businessName: text().notNull(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id),
    shopName: text().notNull(),
    title: text().notNull(),
    type: projectTypeEnum().notNull(),
    quantity: integer().notNull(),
    budgetMillimes: integer().notNull(),
    deadline: date().notNull(),
    brief: text().notNull(),
    status: projectStatusEnum().notNull().default('sent'),
    quoteMillimes: integer(),
    /** Its one live order. Those that lapsed unpaid still name the project. */
    orderId: uuid()
      .unique('projects_order_id_unique')
      .references((): AnyPgColumn => orders.id, { onDelete: 'cascade' }),
    createdAt: timestamp(instant).notNull(),
  },
  (table) => [
    check(
      'projects_amounts_positive',
      sql`${table.quantity} > 0 and ${table.budgetMillimes} > 0 and ${table.quoteMillimes} > 0`,
    ),
    check(
      'projects_accepted_have_an_order',
      sql`${table.status} not in ('accepted', 'in_progress', 'completed') or ${table.orderId} is not null`,
    ),
    index('projects_by_buyer').on(table.buyerId, table.createdAt, table.id),
    index('projects_by_shop').on(table.shopId, table.createdAt, table.id),
  ],
);
export type ProjectRow = typeof projects.$inferSelect;

export const projectEvents = pgTable(
  'project_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    projectId: uuid()
      .notNull()
      .references(() => projects.id, { onDelete: 'cascade' }),
    kind: projectEventKindEnum().notNull(),
    quoteMillimes: integer(),
    userId: uuid().references(() => users.id),
    note: text(),
    createdAt: timestamp(instant).notNull(),
  },
  (table) => [index('project_events_by_project').on(table.projectId, table.id)],
);
export type ProjectEventRow = typeof projectEvents.$inferSelect;

export const milestones = pgTable(
  'milestones',
  {
    id: uuid().primaryKey().defaultRandom(),
    projectId: uuid()
      .notNull()
      .references(() => projects.id, { onDelete: 'cascade' }),
    note: text().notNull(),
    photoKeys: uuid().array().notNull(),
    percent: integer().notNull(),
    createdAt: timestamp(instant).notNull(),
  },
  (table) => [
    check('milestones_percent_in_range', sql`${table.percent} between 0 and 100`),
    index('milestones_by_project').on(table.projectId, table.createdAt),
  ],
);
export type MilestoneRow = typeof milestones.$inferSelect;
