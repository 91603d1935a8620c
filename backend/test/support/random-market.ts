import { orderActions } from '@yedina/contract/order-moves';
import { address, checkoutOf, submitPaymentPage } from '@yedina/dev/scenarios/orders';
import { signUp } from '@yedina/dev/scenarios/people';
import { projectAt } from '@yedina/dev/scenarios/projects';
import { addProduct } from '@yedina/dev/scenarios/shops';
import { letTimePass } from '@yedina/dev/scenarios/time';

export const startingStock = 6;

/** One shop, two buyers and a moderator. */
export async function openMarket(server) {
  const { business, seller, project } = await projectAt(server, 'quoted');
  return {
    server,
    seller,
    project,
    buyers: [business, await signUp(server, 'shopper')],
    moderator: await signUp(server, 'moderator'),
    product: await addProduct(seller, { stock: startingStock }),
    orders: [],
    pages: [],
  };
}

/** Takes one of several options from a roll of the dice, using its `digit`th part. */
const choose = (options, roll, digit = 0) =>
  options[Math.floor(roll / 97 ** digit) % options.length];
const partiesTo = (market, order) => [order.buyer, market.seller, market.moderator];
const anyBody = {
  reason: 'Because',
  carrier: 'hand',
  bankReference: 'VIR-1',
  iban: 'TN5917000000000000000233',
  percent: 50,
  note: '',
};

/** A refusal is a fair answer to a random act. A fault of the server never is. */
async function attempt(person, path, body = anyBody) {
  const response = await person.api.post(path).send(body);
  if (response.status === 500) throw new Error(`${path} failed`);
  return response.ok ? response.body : null;
}

async function actOn(market, person, order, action, roll) {
  const answer = await attempt(person, `/orders/${order.id}/${action}`);
  if (!answer?.paymentUrl) return;
  market.pages.push(answer.paymentUrl);
  await usePage(answer.paymentUrl, roll);
}

function usePage(page, roll) {
  const mishap = choose(
    [
      {},
      {},
      {},
      {},
      { notify: 'twice' },
      { notify: 'never' },
      { outcome: 'decline' },
      { outcome: 'decline' },
      { amountMillimes: 1234 },
    ],
    roll,
    2,
  );
  return submitPaymentPage(page, mishap);
}

/** Everything that anyone can do. Each takes a random number that picks its particulars. */
export const acts = {
  async order(market, roll) {
    const buyer = choose(market.buyers, roll);
    const terms = {
      method: choose(['online', 'transfer'], roll, 1),
      qty: choose([1, 1, 3], roll, 2),
    };
    const placed = await attempt(buyer, '/orders', checkoutOf(market.product, terms));
    if (placed) market.orders.push({ ...placed.orders[0], buyer });
  },

  /** Something that the table of moves allows now, and more often than not the way forward. */
  async advance(market, roll) {
    const order = choose(market.orders.slice(-3), roll);
    if (!order) return;
    const views = await Promise.all(
      partiesTo(market, order).map(async (person) => ({
        person,
        ...(await person.api.get(`/orders/${order.id}`)).body,
      })),
    );
    const moves = views.flatMap(({ person, actions }) =>
      actions.flatMap((action) =>
        Array(/pay|confirm|accept|ship|deliver/.test(action) ? 3 : 1).fill({ person, action }),
      ),
    );
    const move = choose(moves, roll, 1);
    if (move) await actOn(market, move.person, order, move.action, roll);
  },

  async blunder(market, roll) {
    const order = choose(market.orders, roll);
    if (order)
      await actOn(
        market,
        choose(partiesTo(market, order), roll, 3),
        order,
        choose(orderActions, roll, 1),
        roll,
      );
  },

  async returnToOldPage(market, roll) {
    if (market.pages.length > 0) await submitPaymentPage(choose(market.pages, roll));
  },

  async sellInPerson(market) {
    const charge = await attempt(market.seller, '/qr-charges', { amountMillimes: 20_000 });
    for (const buyer of charge ? market.buyers : []) {
      const order = await attempt(buyer, `/qr-charges/${charge.id}/orders`);
      const page = order && (await attempt(buyer, `/orders/${order.id}/pay`));
      if (page) market.pages.push(page.paymentUrl);
    }
  },

  async workOnProject(market, roll) {
    const [buyer] = market.buyers;
    const { id, quoteMillimes } = market.project;
    const order = await attempt(buyer, `/projects/${id}/accept`, {
      quoteMillimes,
      address,
      method: choose(['online', 'transfer'], roll),
    });
    if (order) market.orders.push({ ...order, buyer });
    await attempt(market.seller, `/projects/${id}/milestones`);
  },

  async settleDebts({ buyers, seller, moderator }, roll) {
    const buyer = choose(buyers, roll);
    for (const { id } of (await buyer.api.get('/refunds')).body.items) {
      await attempt(buyer, `/refunds/${id}/give-iban`);
      await attempt(choose([seller, moderator], roll, 1), `/refunds/${id}/mark-sent`);
    }
    for (const { id } of (await seller.api.get('/payouts')).body.items)
      await attempt(moderator, `/payouts/${id}/mark-sent`);
  },

  async suspendBriefly({ seller, moderator }) {
    await attempt(moderator, `/shops/${seller.shop.id}/suspend`);
    await attempt(moderator, `/shops/${seller.shop.id}/reinstate`);
  },

  async wait({ server }, roll) {
    server.gateway.faults.refund = choose(
      [undefined, 'fails', 'unsupported', 'loses-its-answer'],
      roll,
      1,
    );
    await letTimePass(
      server,
      choose([{ minutes: 1 }, { minutes: 11 }, { days: 5 }, { days: 14 }], roll),
    );
  },
};
