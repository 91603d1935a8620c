import { act } from '@yedina/dev/scenarios/orders';
import { signUp } from '@yedina/dev/scenarios/people';
import { saleAt } from '@yedina/dev/scenarios/sales';
import { addProduct, verifiedSeller } from '@yedina/dev/scenarios/shops';
import { launchAs } from '../support/app';
import { startServer } from '../support/server';
import { expectText, fill, findControl, tap } from '../support/user';

const server = startServer();
const openDesk = async () => launchAs(await signUp(server, 'moderator'));

async function explain(words) {
  await fill({ Explanation: words });
  await tap('Confirm');
}

describe('a moderator', () => {
  test('refuses a new IBAN, which leaves the old one', async () => {
    const seller = await verifiedSeller(server);
    await seller.api.patch(`/shops/${seller.shop.id}`).send({ iban: '17000000000000000233' });
    await openDesk();
    await tap('Bank and association changes, 1');
    await expectText('New IBAN requested: TN59 1700 0000 0000 0000 0233');
    await tap(/^Reject/);
    await explain('Not the association’s account');
    await expectText('All caught up');
    expect((await seller.api.get(`/shops/${seller.shop.id}`)).body.iban).toBe(seller.shop.iban);
  });

  test('marks a payout sent', async () => {
    const { seller } = await saleAt(server, 'delivered');
    await openDesk();
    await tap('Payouts to send, 1', /^Mark as sent/);
    await fill({ 'Bank reference': 'VIR-1' });
    await tap('Confirm');
    await expectText('All caught up');
    expect((await seller.api.get('/payouts')).body.items).toMatchObject([
      { status: 'sent', bankReference: 'VIR-1' },
    ]);
  });

  test('refunds a parcel reported lost', async () => {
    const { buyer, order } = await saleAt(server, 'shipped');
    await act(buyer, order, 'report-problem', { reason: 'Nothing came' });
    await openDesk();
    await tap('Reported problems, 1', /^Tapis margoum/, 'Cancel the order');
    await explain('Lost by the carrier');
    await expectText('Refund due');
  });

  test('hides a reported review', async () => {
    const { buyer, seller, order, product } = await saleAt(server, 'delivered', {
      method: 'transfer',
    });
    const { body: review } = await buyer.api
      .post(`/orders/${order.id}/reviews`)
      .send({ productId: product.id, stars: 1 });
    await seller.api.post(`/reviews/${review.id}/report`);
    await openDesk();
    await tap('Reported reviews, 1', /^Hide the review/, 'Confirm');
    await expectText('All caught up');
    expect((await seller.api.get(`/products/${product.id}/reviews`)).body.items).toEqual([]);
  });

  test('finds an order by its reference', async () => {
    const { order } = await saleAt(server, 'paid');
    await openDesk();
    await fill({ Reference: order.reference.toLowerCase() });
    await tap('Find');
    await expectText(`Order ${order.reference}`);
  });

  test('hides a product from its page', async () => {
    await addProduct(await verifiedSeller(server), { title: 'Couffin' });
    await openDesk();
    await tap('Home', /^Couffin/, /^Hide the product/);
    await explain('Not handmade');
    expect(await findControl(/^Restore the product/)).toBeOnTheScreen();
  });

  test('suspends a shop from its page', async () => {
    await addProduct(await verifiedSeller(server, { name: 'Dar Zina' }), { title: 'Fouta' });
    await openDesk();
    await tap('Home', /^Fouta/, /^Dar Zina/, /^Suspend the shop/);
    await explain('Many complaints');
    expect(await findControl(/^Reopen the shop/)).toBeOnTheScreen();
  });
});
