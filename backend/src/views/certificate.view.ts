import type { Certificate } from '@yedina/contract/certificate';
import { undoneStatuses } from '@yedina/contract/order-moves';
import { yearInTunis } from '@yedina/contract/tunis-time';
import type { CertificateWithOrder } from '../repositories/certificate.repository';

export function toCertificate(
  { order, ...certificate }: CertificateWithOrder,
  publicUrl: string,
): Certificate {
  const number = `YD-${yearInTunis(certificate.issuedAt)}-${String(certificate.serial).padStart(6, '0')}`;
  return {
    id: certificate.id,
    number,
    orderId: order.id,
    orderReference: order.reference,
    businessId: certificate.businessId,
    companyName: certificate.companyName,
    shopId: order.shopId,
    shopName: order.shopName,
    associationName: certificate.associationName,
    amountMillimes: order.totalMillimes,
    shippingMillimes: order.shippingMillimes,
    method: order.method,
    itemsCount: certificate.itemsCount,
    lines: certificate.lines,
    pdfKey: `${number}.pdf`,
    verificationUrl: `${publicUrl}/verify/${certificate.publicId}`,
    isVoid: undoneStatuses.includes(order.status),
    issuedAt: certificate.issuedAt.toISOString(),
  };
}
