import { screen } from '@testing-library/react-native';
import { placeOrder } from '@yedina/dev/scenarios/orders';
import { signUp } from '@yedina/dev/scenarios/people';
import { projectAt } from '@yedina/dev/scenarios/projects';
import { openQrCharge } from '@yedina/dev/scenarios/qr-charges';
import { bringTo } from '@yedina/dev/scenarios/sales';
import { addProduct, pendingSeller, uploadPhoto } from '@yedina/dev/scenarios/shops';
import { Children } from 'react';
import { StyleSheet } from 'react-native';
import { screensAt } from '../../src/navigation/screens';
import { launch, launchAs } from '../support/app';
import { line } from '../support/network';
import { createPhone } from '../support/phone';
import { startServer } from '../support/server';

const server = startServer();
let people, params, cartLine;

beforeAll(async () => {
  const { business, seller, project } = await projectAt(server, 'quoted');
  const product = await addProduct(seller, {
    photoKeys: [await uploadPhoto(seller), await uploadPhoto(seller)],
  });
  const buy = async (status, method) =>
    bringTo(status, {
      buyer: business,
      seller,
      order: await placeOrder(business, product, { method }),
    });
  const delivered = await buy('delivered', 'online');
  await business.api
    .post(`/orders/${delivered.id}/reviews`)
    .send({ productId: product.id, stars: 5 });
  await buy('rejected', 'transfer');
  await pendingSeller(server);
  const unpaid = [
    await buy('awaiting_payment', 'online'),
    await buy('awaiting_payment', 'transfer'),
  ];

  people = { business, seller, moderator: await signUp(server, 'moderator') };
  cartLine = {
    ...delivered.items[0],
    firstUnitMillimes: 40_000,
    stock: 4,
    shopId: seller.shop.id,
    shopName: 'Atelier Nour',
    shippingMillimes: 7000,
  };
  // Every parameter that any screen takes.
  params = {
    ...{
      productId: product.id,
      shopId: seller.shop.id,
      shopName: 'Atelier Nour',
      projectId: project.id,
      chargeId: (await openQrCharge(seller)).id,
    },
    ...{
      orderId: unpaid[1].id,
      orderIds: unpaid.map(({ id }) => id),
      task: 'transfersToConfirm',
      queue: 'shops',
      name: 'privacy',
    },
    ...{ title: product.title, photoKeys: product.photoKeys, index: 0 },
  };
});

const namesIn = (element) =>
  element.props.name ?? Children.toArray(element.props.children).flatMap(namesIn);
const registeredScreens = [
  ...new Set(['welcome', 'inside'].flatMap((stage) => namesIn(screensAt(stage, [])))),
];

function userOf(name) {
  if (/^(Desk|Queue)$/.test(name)) return people.moderator;
  return /^(Dashboard|Products|Qr|QrCode|QrSales|Task|Payouts|Refunds|(Shop|Product|Quote|Milestone)Form)$/.test(
    name,
  )
    ? people.seller
    : people.business;
}

async function open(name, largeButtons) {
  const phone = createPhone();
  await phone.storage.setItem('settings', JSON.stringify({ version: 1, state: { largeButtons } }));
  await phone.storage.setItem('cart', JSON.stringify({ version: 1, state: { lines: [cartLine] } }));
  await (name === 'Welcome'
    ? launch(server, phone)
    : launchAs(userOf(name), phone, { name, params }));
  await line.untilQuiet();
}

function faultOf({ type, props }, leastSize) {
  const name = props.accessibilityLabel ?? props['aria-label'];
  const { minHeight = 0, minWidth = 0 } = StyleSheet.flatten(props.style);
  if (!name) return `a ${type} has no name`;
  if (type === 'View' && !props.role) return `"${name}" has no role`;
  return Math.min(minHeight, minWidth) < leastSize
    ? `"${name}" may be as small as ${minWidth}×${minHeight}`
    : [];
}

describe.each([
  [48, false],
  [56, true],
])('every control has a role, a name and at least %i points', (leastSize, largeButtons) => {
  test.each(registeredScreens)('on %s', async (name) => {
    await open(name, largeButtons);
    const controls = screen.container.queryAll(
      ({ type, props }) => props.onClick || /TextInput|Picker$/.test(type),
    );

    expect(screen.queryAllByText(/That did not work|Not found/)).toEqual([]);
    expect(controls).not.toEqual([]);
    expect(controls.flatMap((control) => faultOf(control, leastSize))).toEqual([]);
  });
});
