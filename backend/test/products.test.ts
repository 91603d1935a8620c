import { payOnline, placeOrder } from '@yedina/dev/scenarios/orders';
import { guest, signUp } from '@yedina/dev/scenarios/people';
import {
  addProduct,
  pendingSeller,
  productDetails,
  uploadPhoto,
  verifiedSeller,
} from '@yedina/dev/scenarios/shops';
import { describe, expect, test } from 'vitest';
import { idsOf, outcomeOf, startTestServer, times } from './support/server';

const server = await startTestServer();
const seller = await verifiedSeller(server);
const edit = (product, changes, editor = seller) =>
  editor.api.patch(`/products/${product.id}`).send(changes);

describe('publishing', () => {
  test('a shop awaiting verification cannot publish a new product', async () => {
    const waiting = await pendingSeller(server);
    const product = { ...productDetails, photoKeys: [await uploadPhoto(waiting)] };
    expect(await outcomeOf(waiting.api.post('/products').send(product))).toBe(
      '422 shop_not_verified',
    );
  });

  test('a shop awaiting verification cannot publish its draft', async () => {
    const waiting = await pendingSeller(server);
    const draft = await addProduct(waiting, { status: 'draft' });
    expect(await outcomeOf(edit(draft, { status: 'published' }, waiting))).toBe(
      '422 shop_not_verified',
    );
  });

  test('it takes a photo and a price of 0.5 TND', async () => {
    const { body } = await seller.api
      .post('/products')
      .send({ ...productDetails, photoKeys: [], priceMillimes: 499 });
    expect(body.error.fields).toEqual({
      photoKeys: 'Add at least one photo.',
      priceMillimes: 'The minimum is 0.500\u00A0TND.',
    });
  });

  test('a draft takes neither', async () => {
    expect(
      await addProduct(seller, { status: 'draft', photoKeys: [], priceMillimes: 0 }),
    ).toMatchObject({ status: 'draft' });
  });

  test('a published product cannot lose its last photo', async () => {
    expect(await outcomeOf(edit(await addProduct(seller), { photoKeys: [] }))).toBe(
      '422 invalid_input',
    );
  });

  test('the same request sent twice makes one product', async () => {
    const draft = { ...productDetails, status: 'draft' };
    const [first, second] = await times(2, () =>
      seller.api.post('/products').set('Idempotency-Key', 'once').send(draft).expect(201),
    );
    expect(second.body.id).toBe(first.body.id);
  });
});

test('saving a description does not undo a sale made while the form was open', async () => {
  const product = await addProduct(seller, { stock: 2 });
  const buyer = await signUp(server, 'shopper');
  await payOnline(buyer, await placeOrder(buyer, product));
  const { body } = await edit(product, { description: 'New words' });
  expect(body).toMatchObject({ description: 'New words', stock: 1 });
});

test.each(['draft', 'hidden'])('a %s product is not shown to the public', async (status) => {
  const product = await addProduct(seller, { status });
  expect(await outcomeOf(guest(server).get(`/products/${product.id}`))).toBe('404 not_found');
});

describe('a product hidden by a moderator', async () => {
  const moderator = await signUp(server, 'moderator');

  async function hiddenProduct() {
    const product = await addProduct(seller);
    await moderator.api
      .post(`/products/${product.id}/hide`)
      .send({ reason: 'Not handmade' })
      .expect(200);
    return product;
  }

  test('shows its photo to its seller and to moderators alone', async () => {
    const [key] = (await hiddenProduct()).photoKeys;
    const outcomes = [guest(server), seller.api, moderator.api].map((api) =>
      outcomeOf(api.get(`/media/${key}`)),
    );
    expect(await Promise.all(outcomes)).toEqual(['404 not_found', '200', '200']);
  });

  test('leaves the catalogue', async () => {
    const product = await hiddenProduct();
    expect(await idsOf(guest(server).get('/products'))).not.toContain(product.id);
  });

  test('cannot be published again by its seller', async () => {
    expect(await outcomeOf(edit(await hiddenProduct(), { status: 'published' }))).toBe(
      '422 product_hidden_by_moderator',
    );
  });

  test('can once a moderator has restored it', async () => {
    const product = await hiddenProduct();
    await moderator.api.post(`/products/${product.id}/restore`);
    expect(await outcomeOf(edit(product, { status: 'published' }))).toBe('200');
  });
});
