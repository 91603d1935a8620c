import type { Order } from '@yedina/contract/order';
import { qrChargeMinutes, type QrCharge } from '@yedina/contract/qr-charge';
import type { Dependencies } from '../dependencies';
import { found, Refusal } from '../errors/refusal';
import { minutesAfter } from '../lib/time';
import { translate } from '../locales/translate';
import { findUnpaidQrOrder } from '../repositories/order.repository';
import {
  expireQrCharge,
  findQrCharge,
  insertQrCharge,
  type FullQrCharge,
} from '../repositories/qr-charge.repository';
import { holdShop } from '../repositories/shop.repository';
import type { Account } from '../repositories/user.repository';
import { ownShopIdOf, requireSellingShop } from '../rules/shops';
import { toQrCharge } from '../views/qr-charge.view';
import { createOnce, type Creator } from './idempotency.service';
import { placeOrder } from './order-placing.service';
import { readOrder } from './order.service';

export async function openQrCharge(
  dependencies: Dependencies,
  creator: Creator,
  amountMillimes: number,
): Promise<QrCharge> {
  if (!dependencies.paymentGateway) throw new Refusal('online_payment_off');
  const shopId = ownShopIdOf(creator.user);
  const chargeId = await createOnce(
    dependencies,
    creator,
    'open-qr-charge',
    async (transaction) => {
      requireSellingShop(found(await holdShop(transaction, shopId)));
      const createdAt = dependencies.clock.now();
      const charge = await insertQrCharge(transaction, {
        shopId,
        amountMillimes,
        createdAt,
        expiresAt: minutesAfter(createdAt, qrChargeMinutes),
      });
      return charge.id;
    },
  );
  return readQrCharge(dependencies, creator.user, chargeId);
}

export async function readQrCharge(
  dependencies: Dependencies,
  viewer: Account | null,
  chargeId: string,
): Promise<QrCharge> {
  return toQrCharge(await findCurrentCharge(dependencies, chargeId), viewer, dependencies);
}

async function findCurrentCharge(
  { database, clock }: Dependencies,
  chargeId: string,
): Promise<FullQrCharge> {
  const charge = found(await findQrCharge(database, chargeId));
  if (charge.status !== 'open' || charge.expiresAt > clock.now()) return charge;
  // Written down before it is said, so that a payment still settling cannot make it untrue.
  await expireQrCharge(database, chargeId, charge.expiresAt);
  return found(await findQrCharge(database, chargeId));
}

export async function requireOpenQrCharge(
  dependencies: Dependencies,
  chargeId: string,
): Promise<FullQrCharge> {
  const charge = await findCurrentCharge(dependencies, chargeId);
  requireOpen(charge);
  return charge;
}

function requireOpen({ status }: FullQrCharge): void {
  if (status !== 'open') throw new Refusal(status === 'paid' ? 'already_paid' : 'expired');
}

export async function cancelQrCharge(
  dependencies: Dependencies,
  seller: Account,
  chargeId: string,
): Promise<QrCharge> {
  const { shopId } = await findCurrentCharge(dependencies, chargeId);
  if (shopId !== seller.shopId) throw new Refusal('not_found');
  await expireQrCharge(dependencies.database, chargeId, dependencies.clock.now());

  const charge = await readQrCharge(dependencies, seller, chargeId);
  if (charge.status === 'paid') throw new Refusal('already_paid');
  return charge;
}

/** Reserves nothing: whoever's payment settles first takes the charge. */
export async function orderFromQrCharge(
  dependencies: Dependencies,
  creator: Creator,
  chargeId: string,
): Promise<Order> {
  const charge = await findCurrentCharge(dependencies, chargeId);
  const orderId = await createOnce(
    dependencies,
    creator,
    'order-from-qr-charge',
    async (transaction) => {
      requireOpen(charge);
      const buyer = creator.user;
      // One payer who scans twice has one order.
      const earlier = await findUnpaidQrOrder(transaction, chargeId, buyer.id);
      if (earlier) return earlier.id;

      const title = translate(buyer.locale, 'words.inPersonSale');
      const items = [
        { title, productId: null, photoKey: null, unitMillimes: charge.amountMillimes, qty: 1 },
      ];
      const shop = found(await holdShop(transaction, charge.shopId));
      return placeOrder(dependencies, transaction, {
        buyer,
        shop,
        items,
        method: 'qr',
        address: null,
        shippingMillimes: 0,
        qrChargeId: chargeId,
      });
    },
  );
  return readOrder(dependencies, creator.user, orderId);
}
