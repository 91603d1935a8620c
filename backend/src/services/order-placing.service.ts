import { subtotalOf, type Address, type OrderItem } from '@yedina/contract/order';
import type { PaymentMethod } from '@yedina/contract/order-moves';
import { customAlphabet } from 'nanoid';
import type { Transaction } from '../db/database';
import type { OrderRow } from '../db/order.schema';
import type { ShopRow } from '../db/shop.schema';
import type { Dependencies } from '../dependencies';
import { Refusal } from '../errors/refusal';
import { insertOrder, insertOrderItems, type NewOrder } from '../repositories/order.repository';
import type { Account } from '../repositories/user.repository';
import { requireOpenShop } from '../rules/shops';
import { recordEvent } from './order-event.service';

/** Short enough to read out at a bank counter, and without 0, O, 1 or I. */
const randomReference = customAlphabet('23456789ABCDEFGHJKLMNPQRSTUVWXYZ', 6);

interface Purchase {
  buyer: Account;
  /** As read by `holdShops` in this transaction. */
  shop: ShopRow;
  items: OrderItem[];
  shippingMillimes: number;
  method: PaymentMethod;
  address: Address | null;
  projectId?: string;
  qrChargeId?: string;
}

/** Every order starts here. It keeps its own copy of all that could change later. */
export async function placeOrder(
  dependencies: Dependencies,
  transaction: Transaction,
  purchase: Purchase,
): Promise<string> {
  checkPurchase(dependencies, purchase);
  const { buyer, shop, items, ...terms } = purchase;
  const now = dependencies.clock.now();
  const subtotalMillimes = subtotalOf(items);

  const row = await insertWithFreeReference(transaction, {
    ...terms,
    buyerId: buyer.id,
    isForBusiness: buyer.role === 'business',
    shopId: shop.id,
    shopName: shop.name,
    iban: terms.method === 'transfer' ? shop.iban : null,
    subtotalMillimes,
    totalMillimes: subtotalMillimes + terms.shippingMillimes,
    createdAt: now,
    updatedAt: now,
  });
  await insertOrderItems(
    transaction,
    items.map((item, position) => ({ ...item, position, orderId: row.id })),
  );

  const order = { ...row, sellerId: shop.ownerId };
  await recordEvent(
    { transaction, order, actor: 'buyer', userId: buyer.id, note: null, now },
    'placed',
  );
  return order.id;
}

function checkPurchase({ paymentGateway }: Dependencies, { buyer, shop, method }: Purchase): void {
  requireOpenShop(shop);
  if (shop.ownerId === buyer.id) throw new Refusal('own_shop');
  if (buyer.role === 'business' && !buyer.companyName) throw new Refusal('company_name_needed');
  if (method !== 'transfer' && !paymentGateway) throw new Refusal('online_payment_off');
}

async function insertWithFreeReference(
  transaction: Transaction,
  order: Omit<NewOrder, 'reference'>,
): Promise<OrderRow> {
  const row = await insertOrder(transaction, { ...order, reference: randomReference() });
  return row ?? insertWithFreeReference(transaction, order);
}
