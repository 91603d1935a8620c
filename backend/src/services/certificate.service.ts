import { found } from '../errors/refusal';
import { findPiecesOfOrder, insertCertificate } from '../repositories/certificate.repository';
import { findShop } from '../repositories/shop.repository';
import { getAccount } from '../repositories/user.repository';
import type { OrderStep } from './order-event.service';

export async function issueCertificate({ transaction, order, now }: OrderStep): Promise<void> {
  const business = await getAccount(transaction, order.buyerId);
  const { associationName } = found(await findShop(transaction, order.shopId));
  const lines = await findPiecesOfOrder(transaction, order.id);
  await insertCertificate(transaction, {
    orderId: order.id,
    businessId: business.id,
    companyName: business.companyName ?? business.name,
    associationName,
    lines,
    itemsCount: lines.reduce((sum, line) => sum + line.qty, 0),
    issuedAt: now,
  });
}
