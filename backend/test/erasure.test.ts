import { readdir } from 'node:fs/promises';
import { act, checkoutOf } from '@yedina/dev/scenarios/orders';
import { signUp } from '@yedina/dev/scenarios/people';
import {
  actOnProject,
  bringProjectTo,
  namedBusiness,
  projectAt,
  sendProject,
} from '@yedina/dev/scenarios/projects';
import { saleAt } from '@yedina/dev/scenarios/sales';
import {
  addProduct,
  openShop,
  ruleOnShop,
  submitShop,
  uploadPhoto,
  verifiedSeller,
} from '@yedina/dev/scenarios/shops';
import { letTimePass } from '@yedina/dev/scenarios/time';
import { describe, expect, test } from 'vitest';
import { leave, personCalled, sell } from './support/leaving';
import { queryRows, startTestServer, times } from './support/server';

const server = await startTestServer();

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

describe('a search of every table and the media folder', () => {
  test('finds a buyer only in the order records', async () => {
    const buyer = await personCalled(server, 'Zoubeidon', 'business');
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
    const owner = await personCalled(server, 'Mabroukon', 'artisan');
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

  test('finds no word that a seller wrote and then took out', async () => {
    const seller = await verifiedSeller(server);
    const { id } = await addProduct(seller, { description: 'Demandez Habibon' });
    await seller.api.patch(`/products/${id}`).send({ description: '' }).expect(200);
    await leave(seller);
    expect(await tablesMentioning('habibon')).toEqual([]);
  });
});

describe('at the very moment of a deletion', () => {
  test('a checkout leaves no order waiting', async () => {
    const product = await addProduct(await verifiedSeller(server));
    await times(8, async () => {
      const buyer = await signUp(server, 'shopper');
      await Promise.all([leave(buyer), buyer.api.post('/orders').send(checkoutOf(product))]);
    });
    expect(
      await queryRows(
        server,
        "select from orders where shop_id = $1 and status = 'awaiting_payment'",
        [product.shopId],
      ),
    ).toEqual([]);
  });

  test('a review of the seller is taken or refused, and fails neither', async () => {
    const statuses = await times(8, async () => {
      const { buyer, seller, order, product } = await saleAt(server, 'delivered');
      const reviewing = buyer.api
        .post(`/orders/${order.id}/reviews`)
        .send({ productId: product.id, stars: 5 });
      const [{ status }] = await Promise.all([reviewing, leave(seller)]);
      return status;
    });
    expect(statuses).not.toContain(500);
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
  expect([await remaining(), await tablesMentioning(`${project.id}|${project.orderId}`)]).toEqual([
    1,
    [],
  ]);
});
