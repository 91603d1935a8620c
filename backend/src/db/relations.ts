import { relations } from 'drizzle-orm';
import { notes } from './note.schema';
import { orderEvents, orderItems, orders } from './order.schema';
import { products } from './product.schema';
import { milestones, projectEvents, projects } from './project.schema';
import { refunds } from './refund.schema';
import { reviews } from './review.schema';
import { shops } from './shop.schema';

/** What Drizzle needs in order to read an order or a project with all its parts in one query. */
export const relationalSchema = {
  orders,
  orderItems,
  orderEvents,
  products,
  refunds,
  reviews,
  shops,
  notes,
  projects,
  projectEvents,
  milestones,
  orderRelations: relations(orders, ({ one, many }) => ({
    shop: one(shops, { fields: [orders.shopId], references: [shops.id] }),
    items: many(orderItems),
    events: many(orderEvents),
    refunds: many(refunds),
    reviews: many(reviews),
    notes: many(notes),
  })),
  itemRelations: relations(orderItems, ({ one }) => ({
    order: one(orders, { fields: [orderItems.orderId], references: [orders.id] }),
    product: one(products, { fields: [orderItems.productId], references: [products.id] }),
  })),
  eventRelations: relations(orderEvents, ({ one }) => ({
    order: one(orders, { fields: [orderEvents.orderId], references: [orders.id] }),
  })),
  refundRelations: relations(refunds, ({ one }) => ({
    order: one(orders, { fields: [refunds.orderId], references: [orders.id] }),
  })),
  projectRelations: relations(projects, ({ one, many }) => ({
    shop: one(shops, { fields: [projects.shopId], references: [shops.id] }),
    order: one(orders, { fields: [projects.orderId], references: [orders.id] }),
    events: many(projectEvents),
    milestones: many(milestones),
    notes: many(notes),
  })),
  projectEventRelations: relations(projectEvents, ({ one }) => ({
    project: one(projects, { fields: [projectEvents.projectId], references: [projects.id] }),
  })),
  milestoneRelations: relations(milestones, ({ one }) => ({
    project: one(projects, { fields: [milestones.projectId], references: [projects.id] }),
  })),
  noteRelations: relations(notes, ({ one }) => ({
    order: one(orders, { fields: [notes.orderId], references: [orders.id] }),
    project: one(projects, { fields: [notes.projectId], references: [projects.id] }),
  })),
  reviewRelations: relations(reviews, ({ one }) => ({
    order: one(orders, { fields: [reviews.orderId], references: [orders.id] }),
  })),
};
