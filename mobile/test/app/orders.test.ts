import { act, readOrder } from '@yedina/dev/scenarios/orders';
import { saleAt } from '@yedina/dev/scenarios/sales';
import { launchAs, letAMinutePass, setAirplaneMode } from '../support/app';
import { openOrder } from '../support/journeys';
import { line } from '../support/network';
import { createPhone } from '../support/phone';
import { startServer } from '../support/server';
import { expectText, fill, findField, tap } from '../support/user';

const server = startServer();

async function openAs(person) {
  const phone = await launchAs(person);
  await openOrder();
  return phone;
}

describe('a seller', () => {
  test('accepts an order', async () => {
    await openAs((await saleAt(server, 'paid')).seller);
    await tap('Accept the order', 'Confirm');
    await expectText('Accepted by the shop');
  });

  test('ships an order with a tracking number', async () => {
    await openAs((await saleAt(server, 'accepted')).seller);
    await tap('Mark as shipped', 'Aramex');
    await fill({ 'Tracking number': '123 456 7890' });
    await tap('Confirm');
    await expectText('1234567890');
  });

  test('is told when the order has moved on behind the dialog', async () => {
    const { buyer, seller, order } = await saleAt(server, 'awaiting_payment', {
      method: 'transfer',
    });
    await openAs(seller);
    await tap('Confirm the transfer');
    await line.untilQuiet();
    await act(buyer, order, 'cancel');
    const { body } = await seller.api.post(`/orders/${order.id}/confirm-transfer`);
    await tap('Confirm');
    await expectText('Cancelled');
    await expectText(body.error.message);
  });

  test('has the amount and reference read back before confirming a transfer', async () => {
    const { seller, order } = await saleAt(server, 'awaiting_payment', { method: 'transfer' });
    await openAs(seller);
    await tap('Confirm the transfer');
    await expectText(
      `Confirm only if the statement shows 52.000 TND with the reference ${order.reference}.`,
    );
  });

  test('is warned before confirming a transfer when the stock is short', async () => {
    const { seller, product } = await saleAt(server, 'awaiting_payment', { method: 'transfer' });
    await seller.api.patch(`/products/${product.id}`).send({ stock: 0 });
    await openAs(seller);
    await tap('Confirm the transfer');
    await expectText(/Confirming will cancel the order/);
  });
});

describe('a buyer', () => {
  test('follows the parcel on the carrier’s site', async () => {
    const phone = await openAs((await saleAt(server, 'shipped')).buyer);
    await tap('Track the parcel');
    expect(phone.links.openOutside).toHaveBeenCalledWith(
      expect.stringContaining('ItemId=EE123456785TN'),
    );
  });

  test('reports a problem', async () => {
    await openAs((await saleAt(server, 'shipped')).buyer);
    await tap('Report a problem');
    await fill({ Explanation: 'Nothing came' });
    await tap('Confirm');
    await expectText(/^Problem reported/);
  });

  test('is warned before a dialog drops what was typed', async () => {
    await openAs((await saleAt(server, 'shipped')).buyer);
    await tap('Report a problem');
    await fill({ Explanation: 'Nothing came' });
    await tap('Not now');
    await expectText('What you entered will be lost.');
    expect(await findField('Explanation')).toHaveDisplayValue('Nothing came');
  });

  test('offline, is not asked to pay for an order that the list shows cancelled', async () => {
    const { buyer, order } = await saleAt(server, 'awaiting_payment', { method: 'transfer' });
    const phone = await openAs(buyer);
    await act(buyer, order, 'cancel');
    letAMinutePass();
    await tap('Back');
    await expectText('Cancelled');
    await setAirplaneMode(phone, true);
    await tap(/^Tapis margoum/);
    await expectText(/^This order is cancelled/);
  });

  test.each([
    ['RIB', '08000000000000000161'],
    ['Amount', '52.000'],
  ])('copies the %s as a bank’s app takes it', async (label, copied) => {
    const phone = await openAs(
      (await saleAt(server, 'awaiting_payment', { method: 'transfer' })).buyer,
    );
    await tap(`Copy: ${label}`);
    expect(phone.copyText).toHaveBeenCalledWith(copied);
  });
});

test('a rejected transfer is refunded: the buyer gives an account and the seller marks it sent', async () => {
  const { buyer, seller, order } = await saleAt(server, 'paid', { method: 'transfer' });
  await openAs(seller);
  await tap('Reject the order');
  await fill({ Explanation: 'It broke' });
  await tap('Confirm');
  await expectText('Refund due');

  await openAs(buyer);
  await tap('Add bank details');
  await fill({ 'RIB or IBAN': '17000000000000000233' });
  await tap('Save');
  await expectText('Saved');

  await launchAs(seller);
  await tap('Refunds to send, 1', /^Mark as sent/);
  await fill({ 'Bank reference': 'VIR-77' });
  await tap('Confirm');
  await expectText('Refunded');
  expect((await readOrder(buyer, order)).refunds).toMatchObject([{ status: 'sent' }]);
});

test('a ready phrase is read by each side in its own language', async () => {
  const { buyer, seller } = await saleAt(server, 'paid');
  await openAs(seller);
  await tap('Write to the buyer', 'Please write; no calls.', 'Send');
  await expectText('Message sent');

  const frenchPhone = createPhone();
  frenchPhone.display.languages = ['fr'];
  await launchAs(buyer, frenchPhone);
  await tap('Commandes', /^Tapis margoum/);
  await expectText('Merci de m’écrire au lieu d’appeler.');
});
