import { placeOrder } from '@yedina/dev/scenarios/orders';
import { guest, signUp } from '@yedina/dev/scenarios/people';
import {
  addProduct,
  pendingSeller,
  ruleOnShop,
  shopDetails,
  submitShop,
  verifiedSeller,
} from '@yedina/dev/scenarios/shops';
import { describe, expect, test } from 'vitest';
import { idsOf, outcomeOf, startTestServer, times } from './support/server';

const server = await startTestServer();
const moderator = await signUp(server, 'moderator');
const newIban = 'TN5917000000000000000233';
const edit = (seller, changes) => seller.api.patch(`/shops/${seller.shop.id}`).send(changes);

describe('opening a shop', () => {
  test('a RIB is stored as its IBAN', async () => {
    const { shop } = await pendingSeller(server, { iban: '17 000 0000000000002 33' });
    expect(shop.iban).toBe(newIban);
  });

  test('the pin is rounded, since it may be a home', async () => {
    const { shop } = await pendingSeller(server, { lat: 36.80649, lng: 10.18153 });
    expect(shop).toMatchObject({ lat: 36.81, lng: 10.18 });
  });

  test('shipping over 30 TND is refused at its field', async () => {
    const artisan = await signUp(server, 'artisan');
    const { body } = await artisan.api
      .post('/shops')
      .send({ ...shopDetails, shippingMillimes: 30_001 });
    expect(body.error.fields).toEqual({ shippingMillimes: 'The maximum is 30.000\u00A0TND.' });
  });

  test('two at once by one artisan give one shop', async () => {
    const artisan = await signUp(server, 'artisan');
    const outcomes = await times(2, () => outcomeOf(artisan.api.post('/shops').send(shopDetails)));
    expect(outcomes.toSorted()).toEqual(['201', '422 shop_exists']);
  });
});

describe('verification', () => {
  test('a submitted shop waits in the moderator’s queue', async () => {
    const { shop } = await pendingSeller(server);
    expect(await idsOf(moderator.api.get('/moderation/shops'))).toContain(shop.id);
  });

  test('the public cannot see a shop before it', async () => {
    const { shop } = await pendingSeller(server);
    expect(await outcomeOf(guest(server).get(`/shops/${shop.id}`))).toBe('404 not_found');
  });

  test('the public never sees the IBAN or the registration number', async () => {
    const { shop } = await verifiedSeller(server, { registrationNumber: '1234567R' });
    const { text } = await guest(server).get(`/shops/${shop.id}`).expect(200);
    expect(text).not.toMatch(/TN59|1234567R/);
  });

  test('a refusal returns the shop to draft with its reason', async () => {
    const { shop } = await ruleOnShop(await pendingSeller(server), 'refuse', 'Unknown association');
    expect(shop).toMatchObject({ status: 'draft', statusReason: 'Unknown association' });
  });

  test('a refused shop can be submitted again', async () => {
    const { shop } = await submitShop(await ruleOnShop(await pendingSeller(server), 'refuse'));
    expect(shop).toMatchObject({ status: 'pending', statusReason: null });
  });

  test('an edit made after the moderator read the shop is not verified unseen', async () => {
    const seller = await pendingSeller(server);
    server.clock.advance({ seconds: 1 });
    await edit(seller, { iban: newIban });
    const approval = moderator.api
      .post(`/shops/${seller.shop.id}/verify`)
      .send({ submittedAt: seller.shop.submittedAt });
    expect(await outcomeOf(approval)).toBe('422 shop_edited');
  });
});

describe('editing a verified shop', () => {
  test('its story changes at once', async () => {
    const { body } = await edit(await verifiedSeller(server), { description: 'New story' });
    expect(body).toMatchObject({ description: 'New story', submittedAt: null });
  });

  test('a new IBAN waits in the moderator’s queue', async () => {
    const { body } = await edit(await verifiedSeller(server), { iban: newIban });
    expect(await idsOf(moderator.api.get('/moderation/shop-changes'))).toContain(body.id);
  });

  test('buyers are given the old IBAN meanwhile', async () => {
    const seller = await verifiedSeller(server);
    await edit(seller, { iban: newIban });
    const order = await placeOrder(await signUp(server, 'shopper'), await addProduct(seller), {
      method: 'transfer',
    });
    expect(order.iban).toBe(shopDetails.iban);
  });

  test('approval puts the new IBAN and association in force', async () => {
    const seller = await verifiedSeller(server);
    await edit(seller, { iban: newIban });
    await edit(seller, { associationName: 'Association Nouvelle' });
    const { shop } = await ruleOnShop(seller, 'verify');
    expect(shop).toMatchObject({
      iban: newIban,
      associationName: 'Association Nouvelle',
      requestedIban: null,
    });
  });

  test('a refused change leaves the shop verified and as it was', async () => {
    const seller = await verifiedSeller(server);
    await edit(seller, { iban: newIban });
    const { shop } = await ruleOnShop(seller, 'refuse');
    expect(shop).toMatchObject({ status: 'verified', iban: shopDetails.iban, requestedIban: null });
  });

  test('going back to the old IBAN withdraws the request', async () => {
    const seller = await verifiedSeller(server);
    await edit(seller, { iban: newIban });
    const { body } = await edit(seller, { iban: shopDetails.iban });
    expect(body).toMatchObject({ requestedIban: null, submittedAt: null });
  });
});
