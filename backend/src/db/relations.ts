import { relations } from 'drizzle-orm';
import { orderEvents, orderItems, orders } from './order.schema';
import { products } from './product.schema';
import { refunds } from './refund.schema';
import { reviews } from './review.schema';
import { shops } from './shop.schema';

/** What Drizzle needs in order to read an order with all its parts in one query. */
export const relationalSchema = {
  orders,
  orderItems,
  orderEvents,
  products,
  refunds,
  reviews,
  shops,
  orderRelations: relations(orders, ({ one, many }) => ({
    shop: one(shops, { fields: [orders.shopId], references: [shops.id] }),
    items: many(orderItems),
    events: many(orderEvents),
    refunds: many(refunds),
    reviews: many(reviews),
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
  reviewRelations: relations(reviews, ({ one }) => ({
    order: one(orders, { fields: [reviews.orderId], references: [orders.id] }),
  })),
};
