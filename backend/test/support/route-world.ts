import { checkoutOf, placeOrder } from '@yedina/dev/scenarios/orders';
import { guest, signUp } from '@yedina/dev/scenarios/people';
import {
  actOnProject,
  bringProjectTo,
  namedBusiness,
  projectDetails,
  sendProject,
} from '@yedina/dev/scenarios/projects';
import { openQrCharge } from '@yedina/dev/scenarios/qr-charges';
import { bringTo } from '@yedina/dev/scenarios/sales';
import {
  addProduct,
  productDetails,
  shopDetails,
  uploadPhoto,
  verifiedSeller,
} from '@yedina/dev/scenarios/shops';
import { each } from './route-table';
import { itemsOf, queryRows } from './server';

/** One of everything between one buyer and one seller, and each kind of caller. */
export async function buildWorld(server) {
  const [buyer, seller] = [await namedBusiness(server), await verifiedSeller(server)];
  const product = await addProduct(seller, { stock: 1000 });
  const callers = {
    guest: { api: guest(server) },
    shopper: await signUp(server, 'shopper'),
    business: await namedBusiness(server),
    artisan: await verifiedSeller(server),
    buyer,
    seller,
    moderator: await signUp(server, 'moderator'),
  };
  const { ids, paymentRef } = await trade(buyer, seller, product);
  const body = {
    ...{
      ...shopDetails,
      ...productDetails,
      ...projectDetails,
      ...checkoutOf(product),
      shopId: seller.shop.id,
      productId: product.id,
    },
    ...{
      reason: 'Because',
      note: 'A note',
      text: 'Some words',
      stars: 4,
      carrier: 'aramex',
      trackingNo: '123',
      bankReference: 'VIR-1',
    },
    ...{
      status: 'draft',
      amountMillimes: 5000,
      quoteMillimes: 5000,
      percent: 50,
      companyName: 'Fils & Cie',
      contact: 'a@example.com',
    },
  };
  return { callers, ids, body, query: { payment_ref: paymentRef, reference: 'ABCDEF' } };
}

async function trade(buyer, seller, product) {
  const delivered = await bringTo('delivered', {
    buyer,
    seller,
    order: await placeOrder(buyer, product),
  });
  const rejected = await bringTo('rejected', {
    buyer,
    seller,
    order: await placeOrder(buyer, product, { method: 'transfer' }),
  });
  const { body: review } = await buyer.api
    .post(`/orders/${delivered.id}/reviews`)
    .send({ productId: product.id, stars: 5 });
  const project = await bringProjectTo('paid', {
    business: buyer,
    seller,
    project: await sendProject(buyer, seller),
  });
  const privatePhoto = await uploadPhoto(seller);
  await actOnProject(seller, project, 'milestones', {
    note: '',
    percent: 5,
    photoKeys: [privatePhoto],
  });
  await buyer.api.post('/orders').set('Idempotency-Key', product.id).send(checkoutOf(product));
  const [attempt] = await queryRows(
    buyer.server,
    'select id from payment_attempts where order_id = $1',
    [delivered.id],
  );
  const firstOf = async (person, path) => (await itemsOf(person.api.get(path)))[0];
  const charge = await openQrCharge(seller);

  /** By the part of the path that comes before `:id`. */
  const ids = {
    ...each(['products', 'favourites', 'checkouts'], product.id),
    ...each(['qr', 'qr-charges'], charge.id),
    shops: seller.shop.id,
    orders: project.orderId,
    projects: project.id,
    media: privatePhoto,
    reviews: review.id,
    refunds: rejected.refunds[0].id,
    payouts: (await firstOf(seller, '/payouts')).id,
    inbox: (await firstOf(buyer, '/inbox')).id,
    verify: (await firstOf(buyer, '/certificates')).verificationUrl.split('/').at(-1),
    return: attempt.id,
  };
  return { ids, paymentRef: delivered.paymentRef };
}

export function call(world, route, callerName, { id, query, body } = {}) {
  const [method, pattern] = route.split(' ');
  const path = pattern
    .replace(':provider', id ?? 'google')
    .replace(/([\w-]+)\/:id/, (_, subject) => `${subject}/${id ?? world.ids[subject]}`);
  const request = world.callers[callerName].api[method.toLowerCase()](path).query({
    ...world.query,
    ...query,
  });
  return method === 'GET' ? request : request.type('json').send(body ?? world.body);
}
