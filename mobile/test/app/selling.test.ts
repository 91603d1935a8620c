import { fireEvent, screen } from '@testing-library/react-native';
import { signUp } from '@yedina/dev/scenarios/people';
import { pendingSeller, ruleOnShop, verifiedSeller } from '@yedina/dev/scenarios/shops';
import { launchAs } from '../support/app';
import { describeProduct, prepareProduct } from '../support/journeys';
import { startServer } from '../support/server';
import { expectText, fill, findControl, findField, tap } from '../support/user';

const server = startServer();

describe('the shop form', () => {
  test('pins the shop where the phone is, rounded, and suggests the governorate', async () => {
    const artisan = await signUp(server, 'artisan');
    const phone = await launchAs(artisan);
    phone.locator.locate.mockResolvedValue({ lat: 35.67812, lng: 10.09633 });
    await tap('Open my shop', 'Use my location');
    await expectText(/^The pin is set/);
    await fill({
      'Shop name': 'Sada',
      'Association’s name': 'El Amal',
      'RIB or IBAN': '08000000000000000161',
      'Shipping fee': '٧',
    });
    await tap('Submit for verification');
    await expectText('Verification under way');
    expect((await artisan.api.get('/me/dashboard')).body.shop).toMatchObject({
      lat: 35.68,
      lng: 10.1,
      governorate: 'Kairouan',
    });
  });

  test('asks before what was typed is left behind', async () => {
    await launchAs(await signUp(server, 'artisan'));
    await tap('Open my shop');
    await fill({ 'Shop name': 'Sada' });
    await tap('Back', 'Not now');
    expect(await findField('Shop name')).toHaveDisplayValue('Sada');
  });

  test('lets a refused shop read why and ask again', async () => {
    await launchAs(await ruleOnShop(await pendingSeller(server), 'refuse', 'Unknown association'));
    await expectText('The moderator wrote: Unknown association');
    await tap('Finish my shop', 'Submit for verification');
    await expectText('Verification under way');
  });
});

describe('the product form', () => {
  let seller, phone;
  beforeEach(async () => {
    seller = await verifiedSeller(server);
    phone = await launchAs(seller);
  });

  test('falls back to the library when the camera is denied', async () => {
    phone.camera.requestPermission.mockResolvedValue(false);
    await tap('Products', 'Add a product', 'Use this photo');
    expect(phone.photos.pickFromLibrary).toHaveBeenCalledTimes(1);
    expect(await findControl('Remove photo 1')).toBeOnTheScreen();
  });

  test('reads a price back in words', async () => {
    await prepareProduct('Bol bleu', '45d500');
    await expectText('45 dinars 500 millimes');
  });

  test('asks whether 45000 means dinars', async () => {
    await prepareProduct('Bol bleu', '45000');
    await tap('Publish');
    await expectText(/counting in millimes, write 45 instead/);
  });

  test('does not publish under 0.5 TND', async () => {
    await prepareProduct('Bol bleu', '0.499');
    await tap('Publish');
    await expectText('The minimum is 0.500 TND.');
  });

  test('does not publish without a photo', async () => {
    await tap('Products', 'Add a product');
    await findControl('Take the photo');
    await fireEvent.press(screen.getAllByRole('button', { name: 'Back' }).at(-1));
    await describeProduct();
    await tap('Publish');
    await expectText('Add at least one photo.');
  });
});
