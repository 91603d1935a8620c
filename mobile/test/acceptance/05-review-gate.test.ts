import { saleAt } from '@yedina/dev/scenarios/sales';
import { launchAs } from '../support/app';
import { openOrder } from '../support/journeys';
import { startServer } from '../support/server';
import { expectText, queryControl, tap } from '../support/user';

const server = startServer();

describe('Review gate', () => {
  test('Review is hidden on a shipped order', async () => {
    await launchAs((await saleAt(server, 'shipped')).buyer);
    await openOrder();
    await expectText('Parcel shipped');
    expect(queryControl(/^Leave review/)).toBeNull();
  });

  test('once delivered, a 4-star review is saved and moves the shop’s average', async () => {
    const { buyer, seller } = await saleAt(server, 'shipped');
    await launchAs(buyer);
    await openOrder();

    await tap('I received the parcel', 'Confirm', 'Leave review', '4 stars', 'Publish my review');

    await expectText('Thank you for your review');
    const { body: shop } = await buyer.api.get(`/shops/${seller.shop.id}`);
    expect(shop).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  });
});
