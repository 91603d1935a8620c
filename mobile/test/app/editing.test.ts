import { screen } from '@testing-library/react-native';
import { payOnline, placeOrder } from '@yedina/dev/scenarios/orders';
import { signUp } from '@yedina/dev/scenarios/people';
import { addProduct, readProduct, verifiedSeller } from '@yedina/dev/scenarios/shops';
import { launchAs } from '../support/app';
import { line } from '../support/network';
import { startServer } from '../support/server';
import { expectText, fill, findField, tap } from '../support/user';

const server = startServer();
let seller, product, phone;

beforeEach(async () => {
  seller = await verifiedSeller(server);
  product = await addProduct(seller, { stock: 2, priceMillimes: 1_250_500 });
  phone = await launchAs(seller);
  await tap('Products', /^Tapis margoum/);
  await findField('Price');
});

async function sellOne() {
  const buyer = await signUp(server, 'shopper');
  await payOnline(buyer, await placeOrder(buyer, product));
}

async function productAfter(button) {
  await tap(button);
  await expectText('Saved');
  return readProduct(seller, product);
}

test('a new description undoes no sale and leaves the price alone', async () => {
  await fill({ 'Description (optional)': 'New words' });
  await sellOne();
  expect(await productAfter('Save')).toMatchObject({
    description: 'New words',
    stock: 1,
    priceMillimes: 1_250_500,
  });
});

test('the form opens at the stock of the moment, not the one last seen', async () => {
  await tap('Back');
  await sellOne();
  await tap(/^Tapis margoum/);
  expect(await findField('Pieces in stock')).toHaveDisplayValue('1');
});

test('a mistake whose answer was lost can be taken back', async () => {
  line.failOnce(`PATCH /products/${product.id}`, 'after');
  await fill({ Price: '4' });
  await tap('Save');
  await screen.findByRole('alert');
  phone.events.network.emit(true);
  await fill({ Price: '1250,5' });
  expect(await productAfter('Save')).toMatchObject({ priceMillimes: 1_250_500 });
});

test('a stock sent again after a lost answer undoes no sale', async () => {
  line.failOnce(`PATCH /products/${product.id}`, 'after');
  await fill({ 'Pieces in stock': '5' });
  await tap('Save');
  await screen.findByRole('alert');
  await sellOne();
  phone.events.network.emit(true);
  expect(await productAfter('Save')).toMatchObject({ stock: 4 });
});

test('an edit left unfinished is named when the form opens again', async () => {
  await fill({ Price: '4' });
  await tap('Back', /^Tapis margoum.*For sale/);
  await expectText('Changes from last time will be saved too: Price. Check them.');
});

test('a product can be taken off sale', async () => {
  expect(await productAfter('Remove from sale')).toMatchObject({ status: 'hidden' });
});
