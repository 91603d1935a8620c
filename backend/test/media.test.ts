import { guest, signUp } from '@yedina/dev/scenarios/people';
import {
  addProduct,
  onePixelPng,
  productDetails,
  uploadPhoto,
  verifiedSeller,
} from '@yedina/dev/scenarios/shops';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { outcomeOf, startTestServer, times } from './support/server';

const server = await startTestServer();
const seller = await verifiedSeller(server);

const picture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
const upload = (bytes, field = 'photo') =>
  seller.api.post('/media').attach(field, bytes, 'photo.jpg');

async function served(key, query = '') {
  const { body } = await seller.api.get(`/media/${key}${query}`).expect(200);
  return sharp(body).metadata();
}

describe('a photo taken sideways, with its place in it', async () => {
  const original = picture(4032, 3024)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '36/1 48/1 0/1' } });
  const key = await uploadPhoto(seller, await original.jpeg().toBuffer());

  test('is served upright', async () => {
    expect(await served(key)).toMatchObject({ width: 1200, height: 1600 });
  });

  test('is served without its metadata', async () => {
    expect((await served(key)).exif).toBeUndefined();
  });

  test.each([
    [1, 200],
    [360, 360],
    [361, 720],
    [9000, 1200],
  ])('asked for at %i pixels, comes at %i', async (asked, width) => {
    expect(await served(key, `?width=${asked}`)).toMatchObject({ width });
  });
});

describe('who may see a photo', () => {
  test('nobody else, until it is attached', async () => {
    const stranger = await signUp(server, 'shopper');
    expect(await outcomeOf(stranger.api.get(`/media/${await uploadPhoto(seller)}`))).toBe(
      '404 not_found',
    );
  });

  test('anyone and any cache, once it is on a product', async () => {
    const { photoKeys } = await addProduct(seller);
    const { headers } = await guest(server).get(`/media/${photoKeys[0]}`);
    expect(headers['cache-control']).toBe('public, max-age=31536000, immutable, s-maxage=3600');
  });
});

test('a key cannot be attached by someone who did not upload it', async () => {
  const other = await verifiedSeller(server);
  const product = { ...productDetails, photoKeys: [await uploadPhoto(seller)] };
  expect(await outcomeOf(other.api.post('/products').send(product))).toBe('422 photo_unknown');
});

test('an upload sent twice with one idempotency key is one photo', async () => {
  const [first, second] = await times(2, () =>
    upload(onePixelPng).set('Idempotency-Key', 'same').expect(201),
  );
  expect(second.body.key).toBe(first.body.key);
});

describe('an upload is refused', () => {
  test('when it is not a picture', async () => {
    expect(await outcomeOf(upload(Buffer.from('not a picture')))).toBe('422 photo_unreadable');
  });

  test('when it is an SVG', async () => {
    const drawing = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
    expect(await outcomeOf(upload(drawing))).toBe('422 photo_unreadable');
  });

  test('when it is cut short', async () => {
    const whole = await picture(800, 800).jpeg().toBuffer();
    expect(await outcomeOf(upload(whole.subarray(0, whole.length / 2)))).toBe(
      '422 photo_unreadable',
    );
  });

  test('past 15 MB', async () => {
    expect(await outcomeOf(upload(Buffer.alloc(15_000_001)))).toBe('413 photo_too_large');
  });

  test('past 50 megapixels, however small the file', async () => {
    expect(await outcomeOf(upload(await picture(7100, 7100).jpeg().toBuffer()))).toBe(
      '413 photo_too_large',
    );
  });

  test('under another field name', async () => {
    expect(await outcomeOf(upload(onePixelPng, 'file'))).toBe('422 photo_missing');
  });
});
