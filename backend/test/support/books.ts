import { queryRows } from './server';

/** Each asks the database for what breaks one promise about money, so none should find a row. */
const audits = {
  'money captured online is not all held, paid out or owed back': `
    select reference from orders where
      (select coalesce(sum(captured_millimes), 0) from payment_attempts where order_id = orders.id) <>
      case when method <> 'transfer' and status in ('paid', 'accepted', 'shipped') then total_millimes else 0 end
      + (select coalesce(sum(amount_millimes), 0) from payouts where order_id = orders.id)
      + (select coalesce(sum(amount_millimes), 0) from refunds where order_id = orders.id and owed_by = 'platform')`,
  'a transfer received is neither a sale nor owed back by the shop': `
    select reference from orders where method = 'transfer' and
      case when transfer_received_at is null then 0 else total_millimes end <>
      case when status in ('paid', 'accepted', 'shipped', 'delivered') then total_millimes else 0 end
      + (select coalesce(sum(amount_millimes), 0) from refunds where order_id = orders.id and owed_by = 'shop')`,
  'we count a payment that the gateway never took': `
    select payment_ref from payment_attempts join fake_gateway.payments as theirs on payment_ref = "paymentRef"
    where captured_millimes is not null and (theirs.status not in ('paid', 'refunded') or captured_millimes <> "amountMillimes")`,
  'the gateway gave back money that was not owed': `
    select "paymentRef" from fake_gateway.payments where status = 'refunded'
    and not exists (select from refunds where payment_ref = "paymentRef" and sent_by is null)`,
  'a QR code and its sale disagree': `
    select id from qr_charges where (status = 'paid') <>
      exists (select from orders where qr_charge_id = qr_charges.id and orders.status = 'delivered')`,
  'a business’s paid order and its certificate disagree': `
    select reference from orders where (is_for_business and paid_at is not null) <>
      exists (select from certificates where order_id = orders.id)`,
};

export async function faultsInTheBooks(server) {
  const findings = await Promise.all(
    Object.values(audits).map((audit) => queryRows(server, audit)),
  );
  return Object.keys(audits).filter((_, index) => findings[index].length > 0);
}

/** What is in stock, plus what has been sold and not put back. It should never change. */
export async function piecesAccountedFor(server, product) {
  const [{ pieces }] = await queryRows(
    server,
    `select stock + (
       select coalesce(sum(qty), 0) from order_items join orders on orders.id = order_id
       where product_id = products.id and (status in ('paid', 'accepted') or shipped_at is not null)
     )::integer as pieces from products where id = $1`,
    [product.id],
  );
  return pieces;
}

export function paymentsNeverHeardOf(server) {
  return queryRows(
    server,
    `select "paymentRef" from fake_gateway.payments where status in ('paid', 'refunded')
     and not exists (select from payment_attempts where payment_ref = "paymentRef" and captured_millimes is not null)`,
  );
}
