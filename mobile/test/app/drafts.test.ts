import { screen, waitFor } from '@testing-library/react-native';
import { payOnline, placeOrder } from '@yedina/dev/scenarios/orders';
import { signUp } from '@yedina/dev/scenarios/people';
import { verifiedSeller } from '@yedina/dev/scenarios/shops';
import { letTimePass } from '@yedina/dev/scenarios/time';
import { launch, launchAs, setAirplaneMode } from '../support/app';
import { prepareProduct, takePhoto } from '../support/journeys';
import { line } from '../support/network';
import { startServer } from '../support/server';
import { expectText, fill, findControl, findField, tap } from '../support/user';

const server = startServer();
let seller, phone;

beforeEach(async () => {
  seller = await verifiedSeller(server);
  phone = await launchAs(seller);
  await prepareProduct('Bol bleu', '45');
  await tap('Add a photo');
  await takePhoto();
  await findControl('Remove photo 2');
});

const onServer = async () => (await seller.api.get('/me/products')).body.items;

async function reconnect() {
  await expectText('You are offline');
  phone.events.network.emit(true);
}

async function expectOneDraftWithBothPhotos() {
  await waitFor(() => expect(phone.files.kept.size).toBe(0));
  expect(await onServer()).toMatchObject([
    { title: 'Bol bleu', status: 'draft', photoKeys: [expect.any(String), expect.any(String)] },
  ]);
}

test('what was typed, and its photos, survive a killed app', async () => {
  await launch(server, phone);
  await tap('Products', 'Bol bleu, Unfinished');
  expect(await findField('Price')).toHaveDisplayValue('45');
  expect(await findControl('Remove photo 2')).toBeOnTheScreen();
});

test('deleting a draft deletes its photos', async () => {
  await tap('Delete this draft', 'Confirm');
  await waitFor(() => expect(phone.files.kept.size).toBe(0));
});

describe('offline', () => {
  beforeEach(() => setAirplaneMode(phone, true));

  test('publishing is disabled, and says why', async () => {
    expect(await findControl('Publish')).toBeDisabled();
    await expectText('You need an internet connection.');
  });

  test('a saved draft goes up by itself on reconnecting, and is not published', async () => {
    await tap('Save as a draft');
    await expectText('Waiting to upload');
    await setAirplaneMode(phone, false);
    await expectOneDraftWithBothPhotos();
  });

  test('a saved draft still goes up after it has been looked at', async () => {
    await tap('Save as a draft', 'Bol bleu, Waiting to upload', 'Back');
    await setAirplaneMode(phone, false);
    await expectOneDraftWithBothPhotos();
  });

  test('a draft whose photo file is gone stays, and asks for a new photo', async () => {
    await tap('Save as a draft');
    await expectText('Waiting to upload');
    phone.files.kept.clear();
    await setAirplaneMode(phone, false);
    expect(
      await findControl(/^Bol bleu, Unfinished, A photo is no longer on this phone/),
    ).toBeOnTheScreen();
  });
});

test('a refusal keeps the draft and shows the server’s reason', async () => {
  for (const name of phone.files.kept.keys()) phone.files.kept.set(name, 'data:,AAAA');
  await tap('Save as a draft');
  expect(await findControl(/^Bol bleu, Unfinished, This file is not a readable/)).toBeOnTheScreen();
});

describe.each(['before', 'after'])('a connection dropped %s the server acts', (fault) => {
  test.each([
    ['the first photo', 'POST /media', 1],
    ['the second photo', 'POST /media', 2],
    ['the product', 'POST /products', 1],
  ])(
    'on %s ends with one product, and only that step is repeated',
    async (_step, request, occurrence) => {
      line.failOnce(request, fault, occurrence);
      await tap('Save as a draft');
      await reconnect();
      await expectOneDraftWithBothPhotos();
      expect(line.requests.filter((sent) => /^POST \/(media|products)/.test(sent))).toHaveLength(4);
    },
  );
});

test('a saved draft is tried again after a timeout', async () => {
  line.failOnce('POST /products', 'timeout');
  await tap('Save as a draft');
  await expectOneDraftWithBothPhotos();
});

test('a published product is listed even if the list cannot be fetched', async () => {
  line.fault = (request) => request === 'GET /me/products' && 'hang';
  await tap('Publish');
  expect(await findControl(/^Bol bleu.*For sale/)).toBeOnTheScreen();
});

test('photos that the server has cleared out meanwhile are sent again', async () => {
  line.failOnce('POST /products', 'before');
  await tap('Save as a draft');
  await expectText('You are offline');
  await letTimePass(server, { days: 8 });
  await reconnect();
  await expectOneDraftWithBothPhotos();
});

test('publishing again after a lost answer keeps both the new words and a sale made meanwhile', async () => {
  line.failOnce('POST /products', 'after');
  await tap('Publish');
  await screen.findByRole('alert');
  const buyer = await signUp(server, 'shopper');
  await payOnline(buyer, await placeOrder(buyer, (await onServer())[0]));

  await fill({ Title: 'Grand bol bleu' });
  await tap('Publish');

  await expectText('Your product is now for sale');
  expect(await onServer()).toMatchObject([{ title: 'Grand bol bleu', stock: 0 }]);
});
