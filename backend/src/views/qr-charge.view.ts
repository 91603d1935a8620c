import { qrLink } from '@yedina/contract/links';
import type { QrCharge } from '@yedina/contract/qr-charge';
import type { Dependencies } from '../dependencies';
import type { FullQrCharge } from '../repositories/qr-charge.repository';
import type { Account } from '../repositories/user.repository';

export function toQrCharge(
  charge: FullQrCharge,
  viewer: Account | null,
  { clock, settings }: Dependencies,
): QrCharge {
  const { shop, paidOrder } = charge;
  const receipt =
    viewer && [shop.ownerId, paidOrder?.buyerId].includes(viewer.id) ? paidOrder : null;
  const secondsLeft = Math.ceil((charge.expiresAt.getTime() - clock.now().getTime()) / 1000);
  return {
    id: charge.id,
    shopId: charge.shopId,
    shopName: shop.name,
    associationName: shop.associationName,
    amountMillimes: charge.amountMillimes,
    status: charge.status,
    link: qrLink(settings.publicUrl, charge.id),
    expiresAt: charge.expiresAt.toISOString(),
    secondsLeft: charge.status === 'open' ? Math.max(0, secondsLeft) : 0,
    orderId: receipt?.id ?? null,
    receiptCode: receipt?.reference ?? null,
    paidAt: charge.paidAt?.toISOString() ?? null,
  };
}
