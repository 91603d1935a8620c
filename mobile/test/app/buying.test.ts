import { screen, waitFor } from '@testing-library/react-native';
import { signUp } from '@yedina/dev/scenarios/people';
import { addProduct, verifiedSeller } from '@yedina/dev/scenarios/shops';
import { launch, launchAs } from '../support/app';
import { reachCheckout } from '../support/journeys';
import { line } from '../support/network';
import { startServer } from '../support/server';
import { expectText, fill, findControl, findField, tap } from '../support/user';

const server = startServer();
let seller, product, buyer, phone;

beforeAll(async () => {
  seller = await verifiedSeller(server, { shippingMillimes: 7000 });
  product = await addProduct(seller, { title: 'Tapis margoum' });
  await addProduct(seller, { title: 'Fouta', stock: 0 });
  await addProduct(await verifiedSeller(server, { shippingMillimes: 0 }), {
    title: 'Couffin',
    priceMillimes: 10_000,
    stock: 50,
  });
});

beforeEach(async () => {
  await editProduct({ priceMillimes: 45_000, stock: 5 });
  buyer = await signUp(server, 'shopper');
  phone = await launchAs(buyer);
});

const editProduct = (changes) => seller.api.patch(`/products/${product.id}`).send(changes);
const orderStatuses = async () =>
  (await buyer.api.get('/orders')).body.items.map(({ status }) => status).sort();

describe('the cart', () => {
  test('does not take a product that is sold out', async () => {
    await tap(/^Fouta.*Sold out$/);
    expect(await findControl('Add to cart')).toBeDisabled();
  });

  test('totals quantities and shipping', async () => {
    await tap(/^Tapis margoum/, 'Add to cart', 'One more: Tapis margoum');
    await expectText('97.000 TND');
  });

  test('says that a price has changed since', async () => {
    await tap(/^Tapis margoum/, 'Add to cart');
    await line.untilQuiet();
    await editProduct({ priceMillimes: 90_000 });
    await tap('Checkout');
    await expectText('The price of “Tapis margoum” has changed from 45.000 TND to 90.000 TND.');
  });

  test('says which line has sold out since, and holds the checkout', async () => {
    await tap(/^Tapis margoum/, 'Add to cart', 'Back', 'Back');
    await editProduct({ stock: 0 });
    await tap('Cart, 1 item');
    await expectText(/“Tapis margoum” is no longer available/);
    expect(await findControl('Checkout')).toBeDisabled();
  });
});

describe('checkout', () => {
  test('remembers the address', async () => {
    await reachCheckout();
    await launch(server, phone);
    await tap('Cart, 1 item', 'Checkout');
    expect(await findField('Street and number')).toHaveDisplayValue('12 rue des Jasmins');
  });

  test('cannot be left while the order is on its way', async () => {
    await reachCheckout();
    line.failOnce('POST /orders', 'hang');
    await tap('Pay 52 dinars');
    await findControl('Pay 52 dinars', { busy: true });
    await tap('Back');
    await expectText('One moment, your order is being sent.');
  });

  test('names a mistyped phone number at its field', async () => {
    await reachCheckout();
    await fill({ Phone: '2012' });
    await tap('Pay 52 dinars');
    await expectText('Enter an 8-digit Tunisian number.');
  });

  test('shows the server’s message when the price has changed, then offers the new total', async () => {
    await reachCheckout();
    await findControl('Pay 52 dinars');
    await line.untilQuiet();
    await editProduct({ priceMillimes: 50_000 });
    await tap('Pay 52 dinars');
    await expectText(/^The total is now 57.000 TND/);
    expect(await findControl('Pay 57 dinars')).toBeEnabled();
  });
});

describe('paying', () => {
  test('two shops in turn, a decline leaves the other order alone', async () => {
    await tap(/^Couffin/, 'Add to cart', 'Back', 'Back');
    await reachCheckout();
    await tap('Pay 62 dinars', 'Gateway: decline', 'Pay later');
    await expectText('Payment 2 of 2');
    await tap('Gateway: confirm');
    await expectText('Your orders');
    expect(await orderStatuses()).toEqual(['awaiting_payment', 'paid']);
  });

  test('can be tried again after a decline', async () => {
    await reachCheckout();
    await tap('Pay 52 dinars', 'Gateway: decline', 'Try again', 'Gateway: confirm');
    await expectText('Paid');
  });

  test('ends as paid even if the page never comes back', async () => {
    await reachCheckout();
    await tap('Pay 52 dinars', 'Gateway: confirm and never return');
    await expectText('Paid');
  });

  test('for a piece that has just sold out shows the refund', async () => {
    await reachCheckout();
    await tap('Pay 52 dinars');
    await findControl('Gateway: confirm');
    await editProduct({ stock: 0 });
    await tap('Gateway: confirm');
    await expectText('Refund due');
  });

  test('is not believed from the return link alone', async () => {
    await reachCheckout();
    await tap('Pay 52 dinars', 'Gateway: return without paying');
    await expectText('Payment not confirmed');
  });

  test('shows its true result after the app is killed on the payment page', async () => {
    await reachCheckout();
    await tap('Pay 52 dinars', 'Gateway: confirm and never return');
    await waitFor(async () => expect(await orderStatuses()).toEqual(['paid']));
    await launch(server, phone);
    await expectText('Paid');
  });
});

describe('a checkout ends with exactly one order a shop', () => {
  async function orderThrough(fault) {
    await tap(/^Couffin/, 'Add to cart', 'Back', 'Back');
    await reachCheckout();
    line.failOnce('POST /orders', fault);
    await tap('Bank transfer', 'Order for 62 dinars');
  }

  async function expectOneOrderEach() {
    await waitFor(() => expect(screen.getAllByText('Beneficiary')).toHaveLength(2));
    expect(await orderStatuses()).toHaveLength(2);
  }

  test.each(['before', 'timeout'])(
    'when the request is lost (%s) and sent again',
    async (fault) => {
      await orderThrough(fault);
      await screen.findByRole('alert');
      phone.events.network.emit(true);
      await tap('Order for 62 dinars');
      await expectOneOrderEach();
    },
  );

  test('when the answer is lost, with nothing more to tap', async () => {
    await orderThrough('after');
    await expectOneOrderEach();
  });

  test('when the answer is lost and the app is killed', async () => {
    await orderThrough('after');
    await screen.findByRole('alert');
    await launch(server, phone);
    await expectOneOrderEach();
  });

  test('when the answer is lost and the buyer then changes how to pay, and says so', async () => {
    await orderThrough('after');
    await screen.findByRole('alert');
    line.fault = (request) => request.startsWith('GET /checkouts') && 'timeout';
    phone.events.network.emit(true);
    await tap('Online payment', 'Pay 62 dinars');
    await expectText(/^Your order had gone through/);
    await expectOneOrderEach();
  });

  test('when the answer is lost and the order is sent again', async () => {
    await orderThrough('after');
    await screen.findByRole('alert');
    line.fault = (request) => request.startsWith('GET /checkouts') && 'timeout';
    phone.events.network.emit(true);
    await tap('Order for 62 dinars');
    await expectOneOrderEach();
  });
});
