import { waitFor } from '@testing-library/react-native';
import { act, readOrder } from '@yedina/dev/scenarios/orders';
import { guest } from '@yedina/dev/scenarios/people';
import { saleAt } from '@yedina/dev/scenarios/sales';
import { runSweeps } from '@yedina/dev/scenarios/time';
import { launchAs } from '../support/app';
import { openOrder } from '../support/journeys';
import { line } from '../support/network';
import { createEvent, createPhone } from '../support/phone';
import { startServer } from '../support/server';
import { expectText, fill, findControl, tap } from '../support/user';

const server = startServer();

async function openAs(person) {
  const phone = await launchAs(person);
  await openOrder();
  return phone;
}

describe('a seller', () => {
  test('accepts an order and ships it with a tracking number', async () => {
    await openAs((await saleAt(server, 'paid')).seller);
    await tap('Accept the order', 'Confirm', 'Mark as shipped', 'Aramex');
    await fill({ 'Tracking number': '123 456 7890' });
    await tap('Confirm');
    await expectText('1234567890');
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

describe('the inbox', () => {
  test('counts what is unread, and opens an item’s order', async () => {
    await launchAs((await saleAt(server, 'shipped')).buyer);
    await tap('Inbox, 3 unread', /^New, Order .* is on its way/);
    await expectText('Parcel shipped');
    await tap('Back', 'Back');
    expect(await findControl('Inbox, 2 unread')).toBeOnTheScreen();
  });

  test('is pointed to when the phone refuses notifications', async () => {
    const phone = await launchAs((await saleAt(server, 'paid')).buyer);
    phone.alerts.requestPermission.mockResolvedValue(false);
    await tap('Settings', 'Notifications');
    await expectText(/everything reaches your inbox/);
    expect(await findControl('Notifications')).not.toBeChecked();
  });

  test('raises one alert for news that comes both by push and by polling', async () => {
    const { buyer, seller, order } = await saleAt(server, 'paid');
    const messages = createEvent();
    const phone = await launchAs(
      buyer,
      Object.assign(createPhone(), { push: { register: jest.fn(), onMessage: messages.listen } }),
    );
    await tap('Settings', 'Notifications');
    await waitFor(() => expect(phone.push.register).toHaveBeenCalled());
    await line.untilQuiet();

    await act(seller, order, 'accept');
    await runSweeps(server);
    (
      await guest(server).post(`/dev/push/${phone.push.register.mock.calls[0][0]}/collect`)
    ).body.forEach(messages.emit);

    await tap('Home');
    await findControl('Inbox, 2 unread');
    expect(phone.alerts.show.mock.calls).toMatchObject([[{ kind: 'order_accepted' }]]);
  });
});
