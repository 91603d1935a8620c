import { randomUUID } from 'node:crypto';
import { act } from '@yedina/dev/scenarios/orders';
import { guest, signUp } from '@yedina/dev/scenarios/people';
import { saleAt } from '@yedina/dev/scenarios/sales';
import { runSweeps } from '@yedina/dev/scenarios/time';
import { describe, expect, test } from 'vitest';
import { itemsOf, outcomeOf, startTestServer, times } from './support/server';

const server = await startTestServer();
const unreadCount = async (person) => (await person.api.get('/inbox/unread')).body.count;

describe('the inbox', () => {
  test('holds every event of an order, newest first', async () => {
    const { buyer } = await saleAt(server, 'delivered');
    const kinds = (await itemsOf(buyer.api.get('/inbox'))).map(({ kind }) => kind);
    expect(kinds).toEqual([
      'order_delivered',
      'order_shipped',
      'order_accepted',
      'order_paid',
      'order_placed',
    ]);
  });

  test.each([
    ['fr', 'payée\u00A0: 52,000\u00A0DT'],
    ['ar', 'تم دفع ثمن الطلب'],
    ['en', 'is paid: 52.000\u00A0TND'],
  ])('is worded in %s for whoever reads in it', async (locale, words) => {
    const { seller } = await saleAt(server, 'paid');
    const [latest] = await itemsOf(seller.api.get('/inbox').set('Accept-Language', locale));
    expect(latest.text).toContain(words);
  });

  test('names what each item opens', async () => {
    const { seller, order } = await saleAt(server, 'paid');
    const subjects = (await itemsOf(seller.api.get('/inbox'))).map(({ subject }) => subject);
    expect(subjects).toEqual([
      { type: 'order', id: order.id },
      { type: 'shop', id: seller.shop.id },
    ]);
  });

  test('does not count as unread what the reader did themselves', async () => {
    const { buyer } = await saleAt(server, 'cancelled');
    expect(await unreadCount(buyer)).toBe(0);
  });

  test('counts one less once an item is read', async () => {
    const { buyer } = await saleAt(server, 'shipped');
    const [latest] = await itemsOf(buyer.api.get('/inbox'));
    await buyer.api.post(`/inbox/${latest.id}/read`);
    expect(await unreadCount(buyer)).toBe(2);
  });

  test('is marked read for its own reader alone', async () => {
    const { buyer, seller } = await saleAt(server, 'paid');
    await buyer.api.post('/inbox/read');
    expect([await unreadCount(buyer), await unreadCount(seller)]).toEqual([0, 2]);
  });
});

describe('push', () => {
  async function listeningBuyer() {
    const sale = await saleAt(server, 'paid');
    const pushToken = randomUUID();
    await sale.buyer.api.post('/inbox/read');
    await sale.buyer.api.patch('/me').send({ pushToken, locale: 'en' }).expect(200);
    return { ...sale, pushToken };
  }

  async function pushedAfterAcceptance({ seller, order, pushToken }) {
    await act(seller, order, 'accept');
    await times(2, () => runSweeps(server));
    const { body } = await guest(server).post(`/dev/push/${pushToken}/collect`);
    return body.map(({ text }) => text);
  }

  test('carries one copy of each new item, in the account’s language', async () => {
    const sale = await listeningBuyer();
    expect(await pushedAfterAcceptance(sale)).toEqual([
      `Order \u2066${sale.order.reference}\u2069 was accepted and is being prepared.`,
    ]);
  });

  test('stops at sign-out', async () => {
    const sale = await listeningBuyer();
    await sale.buyer.api.delete('/auth/session');
    expect(await pushedAfterAcceptance(sale)).toEqual([]);
  });

  test('stops when someone else signs in on that phone', async () => {
    const sale = await listeningBuyer();
    const nextUser = await signUp(server, 'shopper');
    await nextUser.api.patch('/me').send({ pushToken: sale.pushToken }).expect(200);
    expect(await pushedAfterAcceptance(sale)).toEqual([]);
  });
});

test('several accounts can claim one push token at once', async () => {
  const people = await times(6, () => signUp(server, 'shopper'));
  const claims = people.map(({ api }) =>
    outcomeOf(api.patch('/me').send({ pushToken: 'token-of-a-shared-phone' })),
  );
  expect(new Set(await Promise.all(claims))).toEqual(new Set(['200']));
});
