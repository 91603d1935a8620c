import { act, screen, waitFor } from '@testing-library/react-native';
import { payOnline } from '@yedina/dev/scenarios/orders';
import { guest, signUp } from '@yedina/dev/scenarios/people';
import { openQrCharge, readQrCharge, scanQrCharge } from '@yedina/dev/scenarios/qr-charges';
import { verifiedSeller } from '@yedina/dev/scenarios/shops';
import { launch, launchAs, setAirplaneMode } from '../support/app';
import { scan, signUpAs } from '../support/journeys';
import { line } from '../support/network';
import { createPhone } from '../support/phone';
import { startServer } from '../support/server';
import { expectNoText, expectText, findControl, tap } from '../support/user';

const server = startServer();
let seller, payer, phone;
beforeEach(async () => {
  [seller, payer] = [await verifiedSeller(server), await signUp(server, 'shopper')];
});

describe('the seller’s code', () => {
  let charge;

  async function showCode() {
    await tap('2', '0', 'Decimal point', '5', 'Show the code');
    await expectText(/ s left$/);
    return { id: (await guest(server).get('/dev/latest-qr')).text.split('/').at(-1) };
  }

  beforeEach(async () => {
    phone = await launchAs(seller);
    await tap('QR');
    charge = await showCode();
  });

  test('keeps the screen awake', () => {
    expect(phone.display.keepAwake).toHaveBeenCalled();
  });

  test('once paid is spoken and felt, with its amount', async () => {
    await payOnline(payer, await scanQrCharge(payer, charge));
    await waitFor(() =>
      expect(phone.speech.speak).toHaveBeenCalledWith(
        expect.stringMatching(/^Paid\. 20 dinars 500\. Receipt code/),
        'en-GB',
      ),
    );
    expect(phone.haptics.success).toHaveBeenCalled();
  });

  test('says "cannot check", and never "expired", when the poll fails', async () => {
    line.fault = () => 'before';
    await expectText(/^We cannot check the payment/);
    await expectNoText(/expired/);
  });

  test('expires when it is cancelled', async () => {
    await tap('Cancel this code', 'Confirm');
    await findControl('Show the code');
    expect(await readQrCharge(seller, charge)).toMatchObject({ status: 'expired' });
  });

  test('cannot be left payable with nobody watching', async () => {
    await tap('Back', 'Confirm');
    await findControl('Show the code');
    expect(await readQrCharge(seller, charge)).toMatchObject({ status: 'expired' });
  });

  test('can be left offline, after a warning that it stays payable', async () => {
    await setAirplaneMode(phone, true);
    await tap('Back');
    await expectText(/can still be paid until it expires/);
    await tap('Confirm');
    expect(await findControl('Show the code')).toBeOnTheScreen();
  });

  test('once seen paid is not shown again at the next start', async () => {
    await payOnline(payer, await scanQrCharge(payer, charge));
    await expectText('Paid');
    await line.untilQuiet();
    await launch(server, phone);
    await expectText('To do now');
  });

  test('is a new one for the next customer who owes the same amount', async () => {
    await payOnline(payer, await scanQrCharge(payer, charge));
    await tap('New sale');
    expect((await showCode()).id).not.toBe(charge.id);
  });

  test('is no longer polled once the screen is left', async () => {
    await tap('Back', 'Confirm');
    await line.untilQuiet();
    line.reset();
    await new Promise((resolve) => setTimeout(resolve, 3500));
    expect(line.requests).not.toContain(`GET /qr-charges/${charge.id}`);
  });
});

describe('the scanner', () => {
  beforeEach(async () => {
    phone = await launchAs(payer);
  });

  test('looks a code up once, however often it fires', async () => {
    const { id, link } = await openQrCharge(seller, 20_000);
    await tap('Scan');
    await screen.findByTestId('scanner', { includeHiddenElements: true });
    await act(() => Array.from({ length: 30 }, () => phone.events.scan.emit(link)));
    await findControl('Pay 20 dinars');
    expect(line.requests.filter((request) => request === `GET /qr-charges/${id}`)).toHaveLength(1);
  });

  test('reads a second code after going back from a first', async () => {
    await scan(phone, (await openQrCharge(seller, 20_000)).link);
    await tap('Back');
    await scan(phone, (await openQrCharge(seller, 30_000)).link);
    expect(await findControl('Pay 30 dinars')).toBeOnTheScreen();
  });

  test('never opens a link that is not ours, even one shaped like ours', async () => {
    await scan(phone, `https://example.com/qr/${(await openQrCharge(seller)).id}`);
    await expectText('This is not a Yedina code');
    expect(phone.links.openOutside).not.toHaveBeenCalled();
  });

  test('leads to the phone’s settings when the camera is denied', async () => {
    phone.camera.requestPermission.mockResolvedValue(false);
    await tap('Scan', 'Open the phone’s settings');
    expect(phone.links.openPhoneSettings).toHaveBeenCalled();
  });

  test('is off without a network, and says why', async () => {
    await setAirplaneMode(phone, true);
    await tap('Scan');
    await expectText('You need an internet connection to pay by QR code.');
  });
});

test('"Open in Yedina" leads from a cold start, through sign-in, to the payment', async () => {
  phone = createPhone();
  phone.links.launchLink.mockResolvedValue(
    `yedina://qr/${(await openQrCharge(seller, 20_000)).id}`,
  );
  await launch(server, phone);
  await signUpAs('I buy for myself');
  expect(await findControl('Pay 20 dinars')).toBeOnTheScreen();
});

test('"Open in Yedina" leads to the payment while the app is running', async () => {
  phone = await launchAs(payer);
  phone.events.link.emit(`yedina://qr/${(await openQrCharge(seller, 20_000)).id}`);
  expect(await findControl('Pay 20 dinars')).toBeOnTheScreen();
});

test('a payer whose session has ended comes back to the payment after signing in', async () => {
  await scan(await launchAs(payer), (await openQrCharge(seller, 20_000)).link);
  await line.untilQuiet();
  await payer.api.delete('/auth/session');
  await tap('Pay 20 dinars');
  await signUpAs('I buy for myself');
  expect(await findControl('Pay 20 dinars')).toBeOnTheScreen();
});
