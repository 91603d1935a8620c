import { screen } from '@testing-library/react-native';
import { signUp } from '@yedina/dev/scenarios/people';
import { addProduct, verifiedSeller } from '@yedina/dev/scenarios/shops';
import { Photo } from '../../src/components/pictures/Photo';
import { launchAs } from '../support/app';
import { line } from '../support/network';
import { createPhone } from '../support/phone';
import { startServer } from '../support/server';
import { expectNoText, expectText, fill, findControl, tap } from '../support/user';

// Each product card draws one photo, so this counts how often cards are drawn.
jest.mock('../../src/components/pictures/Photo', () => ({ Photo: jest.fn(() => null) }));

const server = startServer();
let shopper;

beforeAll(async () => {
  const weaver = await verifiedSeller(server, { name: 'Médina', lat: 36.8, lng: 10.17 });
  const potter = await verifiedSeller(server, { name: 'La Marsa', lat: 36.88, lng: 10.32 });
  await addProduct(potter, {
    title: 'Petit bol',
    category: 'pottery',
    description: 'Tourné à la main',
    priceMillimes: 9000,
  });
  await addProduct(potter, {
    title: 'Grand plat',
    category: 'pottery',
    description: 'Peint à la main',
    priceMillimes: 60_000,
  });
  await addProduct(weaver, { title: 'زربية', description: 'Tissée à la main' });
});

beforeEach(async () => {
  shopper = await signUp(server, 'shopper');
  await launchAs(shopper);
  await findControl(/^Petit bol/);
});

describe('search', () => {
  test('finds an Arabic title from an English word', async () => {
    await fill({ Search: 'rug' });
    await expectNoText('Petit bol');
    await expectText('زربية');
  });

  test('offers a way back to everything when nothing matches', async () => {
    await fill({ Search: 'xylophone' });
    await tap('Show everything');
    await expectText('Petit bol');
  });

  test('narrows to a category', async () => {
    await tap('Pottery');
    await expectNoText('زربية');
    await expectText('Grand plat');
  });
});

describe('no product card is drawn again', () => {
  test('by typing a search that finds the same products', async () => {
    Photo.mockClear();
    for (const typed of ['m', 'ma', 'main']) await fill({ Search: typed });
    await findControl('Best match');
    await line.untilQuiet();
    expect(Photo).not.toHaveBeenCalled();
  });

  test('by changing the cart', async () => {
    await tap(/^Petit bol/, 'Add to cart');
    await line.untilQuiet();
    Photo.mockClear();
    await tap('One more: Petit bol');
    await expectText('18.000 TND');
    expect(Photo.mock.calls.filter(([{ width }]) => width === undefined)).toEqual([]);
  });
});

describe('a product’s page', () => {
  test('is painted from the list before the server answers', async () => {
    line.fault = () => 'hang';
    await tap(/^Grand plat/);
    expect(await screen.findByRole('heading', { name: 'Grand plat' })).toBeOnTheScreen();
  });

  test('offers a retry when the answer takes too long', async () => {
    line.fault = () => 'timeout';
    await tap(/^Grand plat/);
    await expectText('This is taking too long. Try again.');
    line.reset();
    await tap('Try again');
    await expectText('Peint à la main');
  });

  test('leads to more from the same shop', async () => {
    await tap(/^Grand plat/);
    await expectText('More from this shop');
    expect(await findControl(/^Petit bol/)).toBeOnTheScreen();
  });

  test('keeps a favourite', async () => {
    await tap(/^Grand plat/, 'Favourite');
    await line.untilQuiet();
    await tap('Back', 'Favourites');
    expect(await findControl(/^Grand plat/)).toBeOnTheScreen();
  });
});

describe('nearby', () => {
  test('lists the makers with their distance', async () => {
    await tap('Nearby');
    expect(await findControl(/^La Marsa, .*14.7 km/)).toBeOnTheScreen();
  });

  test('keeps the list and the map to the chosen radius', async () => {
    await tap('Nearby', '5 km');
    await findControl(/^Médina/);
    await expectNoText('La Marsa');
    expect(screen.getByTestId('map', { includeHiddenElements: true }).props.pins).toMatchObject([
      { name: 'Médina' },
    ]);
  });

  test('works as a list alone on a build without a map', async () => {
    await launchAs(shopper, Object.assign(createPhone(), { PinMap: null }));
    await tap('Nearby', /^Médina/);
    await expectText('Our story');
  });
});
