import { readdir } from 'node:fs/promises';
import { act, placeOrder, readOrder } from '@yedina/dev/scenarios/orders';
import { guest, personWith, signUp } from '@yedina/dev/scenarios/people';
import {
  actOnProject,
  bringProjectTo,
  namedBusiness,
  projectAt,
  sendProject,
} from '@yedina/dev/scenarios/projects';
import { bringTo, saleAt } from '@yedina/dev/scenarios/sales';
import {
  addProduct,
  openShop,
  ruleOnShop,
  submitShop,
  uploadPhoto,
  verifiedSeller,
} from '@yedina/dev/scenarios/shops';
import { letTimePass, runSweeps } from '@yedina/dev/scenarios/time';
import { describe, expect, test } from 'vitest';
import { itemsOf, outcomeOf, queryRows, startTestServer } from './support/server';
import { signInThroughProvider, tokenWith } from './support/sign-in';

const server = await startTestServer();
const leave = (person, body) => person.api.delete('/me').send(body).expect(204);
const iban = 'TN5917000000000000000233';

async function tablesMentioning(pattern) {
  const tables = await queryRows(
    server,
    "select tablename from pg_tables where schemaname = 'public' order by 1",
  );
  const mentions = await Promise.all(
    tables.map(({ tablename }) =>
      queryRows(server, `select from ${tablename} as each_row where each_row::text ~* $1`, [
        pattern,
      ]),
    ),
  );
  return tables.filter((_, index) => mentions[index].length > 0).map(({ tablename }) => tablename);
}

/** Signs in for real, with this one word in the name, the e-mail and the provider's id. */
async function personCalled(word, role) {
  const { photoKeys } = await addProduct(await verifiedSeller(server));
  const claims = {
    sub: word,
    name: word,
    email: `${word}@example.com`,
    picture: `${server.url}/media/${photoKeys[0]}`,
  };
  const { body } = await guest(server)
    .post('/auth/social')
    .send(await tokenWith(server, claims));
  const person = personWith(server, body);
  await person.api
    .patch('/me')
    .send({ role, pushToken: `${word}-push-token` })
    .expect(200);
  return person;
}

async function sell(seller, buyer, status, product) {
  return bringTo(status, {
    buyer,
    seller,
    order: await placeOrder(buyer, product ?? (await addProduct(seller))),
  });
}

describe('a search of every table and the media folder', () => {
  test('finds a buyer only in the order records', async () => {
    const buyer = await personCalled('Zoubeidon', 'business');
    await buyer.api.patch('/me').send({ companyName: 'Zoubeidon SARL' });
    const seller = await verifiedSeller(server);
    const order = await sell(seller, buyer, 'delivered');
    await buyer.api
      .post(`/orders/${order.id}/reviews`)
      .send({ productId: order.items[0].productId, stars: 5 });
    await buyer.api.post(`/orders/${order.id}/notes`).send({ text: 'Merci, Zoubeidon' });
    await sendProject(buyer, seller, { title: 'Mariage de Zoubeidon' });

    await leave(buyer);

    expect(await tablesMentioning('zoubeidon')).toEqual(['certificates', 'orders']);
  });

  test('finds a seller only in the order records, and none of their photos', async () => {
    const owner = await personCalled('Mabroukon', 'artisan');
    const seller = await ruleOnShop(
      await submitShop(
        await openShop(owner, {
          name: 'Chez Mabroukon',
          description: 'Je suis Mabroukon',
          contact: 'mabroukon@example.com',
        }),
      ),
      'verify',
    );
    await sell(
      seller,
      await signUp(server, 'shopper'),
      'rejected',
      await addProduct(seller, { description: 'Par Mabroukon' }),
    );
    const business = await namedBusiness(server);
    const project = await bringProjectTo('paid', {
      business,
      seller,
      project: await sendProject(business, seller),
    });
    await actOnProject(seller, project, 'milestones', {
      note: '',
      percent: 5,
      photoKeys: [await uploadPhoto(seller)],
    });
    await uploadPhoto(seller);
    const keys = (
      await queryRows(server, 'select key from photos where owner_id = $1', [seller.id])
    ).map(({ key }) => key);

    await leave(seller);

    const files = await readdir(server.environment.MEDIA_DIRECTORY, { recursive: true });
    expect(await tablesMentioning('mabroukon')).toEqual(['orders', 'projects']);
    expect(await tablesMentioning(keys.join('|'))).toEqual([]);
    expect(keys.map((key) => files.join().includes(key))).toEqual([false, false, false, false]);
  });
});

describe('anyone who leaves', () => {
  test('is signed out everywhere', async () => {
    const [here, elsewhere] = [
      await signInThroughProvider(server, 'google', { login: 'shopper' }),
      await signInThroughProvider(server, 'google', { login: 'shopper' }),
    ];
    await leave(personWith(server, here));
    expect(await outcomeOf(personWith(server, elsewhere).api.get('/me'))).toBe(
      '401 sign_in_needed',
    );
  });

  test('gets a new account by signing in again', async () => {
    const before = await personCalled('Revenant', 'shopper');
    await leave(before);
    expect((await personCalled('Revenant', 'shopper')).id).not.toBe(before.id);
  });

  test('withdraws their open projects, and the other side is told', async () => {
    const { business, seller } = await projectAt(server, 'accepted');
    await leave(business);
    const [latest] = await itemsOf(seller.api.get('/inbox'));
    expect([latest.kind, await itemsOf(seller.api.get('/projects'))]).toEqual([
      'project_withdrawn',
      [],
    ]);
  });

  test('is first shown what is still open', async () => {
    const { seller, buyer } = await saleAt(server, 'awaiting_payment');
    for (const status of ['paid', 'accepted', 'shipped', 'delivered'])
      await sell(seller, buyer, status);
    expect((await seller.api.get('/me/open-matters')).body).toMatchObject({
      unpaidOrders: 1,
      salesToRefund: 2,
      owedMillimes: 104_000,
    });
  });
});

describe('a buyer who leaves', () => {
  test.each([
    ['awaiting_payment', 'cancelled'],
    ['paid', 'paid'],
  ])('leaves an order that was %s as %s, for the seller to open', async (before, status) => {
    const { buyer, seller, order } = await saleAt(server, before);
    await leave(buyer);
    expect(await readOrder(seller, order)).toMatchObject({ status, address: order.address });
  });

  test.each([
    ['en', 'Former user'],
    ['ar', 'مستخدم سابق'],
  ])('signs their reviews in %s as "%s"', async (locale, authorName) => {
    const { buyer, order, product } = await saleAt(server, 'delivered');
    await buyer.api.post(`/orders/${order.id}/reviews`).send({ productId: product.id, stars: 4 });
    await leave(buyer);
    expect(
      await itemsOf(
        guest(server).get(`/products/${product.id}/reviews`).set('Accept-Language', locale),
      ),
    ).toMatchObject([{ authorName, stars: 4 }]);
  });

  test('can leave the IBAN that a refund needs', async () => {
    const { buyer, seller, order } = await saleAt(server, 'rejected', { method: 'transfer' });
    await leave(buyer, { iban });
    expect((await readOrder(seller, order)).refunds).toMatchObject([
      { iban, actions: ['mark-sent'] },
    ]);
  });

  test('can still be refunded later, through a moderator', async () => {
    const { buyer, seller, order } = await saleAt(server, 'paid', { method: 'transfer' });
    await leave(buyer);
    const { refunds } = await act(seller, order, 'reject', { reason: 'Broken' });
    const moderator = await signUp(server, 'moderator');
    expect(
      await outcomeOf(moderator.api.post(`/refunds/${refunds[0].id}/give-iban`).send({ iban })),
    ).toBe('200');
  });
});

describe('a seller who leaves', () => {
  test.each([
    ['paid', 'cancelled', 1],
    ['accepted', 'cancelled', 1],
    ['shipped', 'shipped', 0],
  ])('leaves an order that was %s as %s, with %i refund', async (before, status, refundCount) => {
    const { buyer, seller, order } = await saleAt(server, before);
    await leave(seller);
    const after = await readOrder(buyer, order);
    expect([after.status, after.refunds.length]).toEqual([status, refundCount]);
  });

  test('takes the shop off the marketplace', async () => {
    const { seller } = await saleAt(server, 'paid');
    await leave(seller);
    expect(await outcomeOf(guest(server).get(`/shops/${seller.shop.id}`))).toBe('404 not_found');
  });

  test('keeps an IBAN and a contact until the last payout is sent, and no longer', async () => {
    const seller = await verifiedSeller(server, { iban, contact: 'still-owed@example.com' });
    const moderator = await signUp(server, 'moderator');
    await sell(seller, await signUp(server, 'shopper'), 'delivered');
    const [payout] = await itemsOf(seller.api.get('/payouts'));
    const shopNow = async () => (await moderator.api.get(`/shops/${seller.shop.id}`)).body;

    await leave(seller);
    expect(await shopNow()).toMatchObject({ iban, contact: 'still-owed@example.com' });

    await moderator.api
      .post(`/payouts/${payout.id}/mark-sent`)
      .send({ bankReference: 'VIR-1' })
      .expect(200);
    await runSweeps(server);
    expect(await shopNow()).toMatchObject({ iban: '', contact: null });
  });
});

test('a former user’s records are purged after 10 years, and nobody else’s', async () => {
  const { business, project } = await projectAt(server, 'paid');
  await letTimePass(server, { days: 7 });
  await act(business, { id: project.orderId }, 'cancel');
  const { order: bystanders } = await saleAt(server, 'cancelled');
  await leave(business);
  const remaining = async () =>
    (
      await queryRows(server, 'select id from orders where id = any($1)', [
        [project.orderId, bystanders.id],
      ])
    ).length;

  await letTimePass(server, { days: 3650 });
  expect(await remaining()).toBe(2);
  await letTimePass(server, { days: 4 });
  expect([await remaining(), await tablesMentioning(project.orderId)]).toEqual([1, []]);
});
