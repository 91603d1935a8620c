import { screen, waitFor } from '@testing-library/react-native';
import { signUp } from '@yedina/dev/scenarios/people';
import { namedBusiness, sendProject } from '@yedina/dev/scenarios/projects';
import { addProduct, ruleOnShop, verifiedSeller } from '@yedina/dev/scenarios/shops';
import { launch, launchAs, letAMinutePass, setAirplaneMode, untilCached } from '../support/app';
import { reachCheckout } from '../support/journeys';
import { startServer } from '../support/server';
import { expectText, fill, findControl, findField, tap } from '../support/user';

const server = startServer();
let phone;

beforeAll(async () => {
  const seller = await verifiedSeller(server);
  await addProduct(seller, { title: 'Twelfth' });
  for (let count = 0; count < 9; count += 1) await addProduct(seller, { title: 'Fouta' });
  await addProduct(seller, { title: 'Tapis margoum' });
  await addProduct(seller, { title: 'زربية حمراء', priceMillimes: 45_500 });
});

beforeEach(async () => {
  phone = await launchAs(await signUp(server, 'shopper'));
});

const eventually = (spy, ...call) => waitFor(() => expect(spy).toHaveBeenCalledWith(...call));

describe('read-aloud', () => {
  test('gives an Arabic title an Arabic voice, and the price in dinars an English one', async () => {
    await tap(/^زربية/, 'Read aloud');
    await eventually(phone.speech.speak, 'زربية حمراء.', 'ar-SA');
    await eventually(phone.speech.speak, expect.stringMatching(/^45 dinars 500\./), 'en-GB');
  });

  test('starts by itself when that setting is on', async () => {
    await tap('Settings', 'Read aloud automatically', 'Home', /^Tapis margoum/);
    await eventually(phone.speech.speak, expect.stringMatching(/^Tapis margoum/), 'en-GB');
  });

  test('stops on leaving the screen', async () => {
    phone.speech.speak.mockReturnValue(new Promise(() => {}));
    await tap(/^Tapis margoum/, 'Read aloud');
    await findControl('Stop reading');
    phone.speech.stop.mockClear();
    await tap('Back');
    await eventually(phone.speech.stop);
  });

  test('goes through a screen reader, and never over it', async () => {
    phone.screenReader.isOn.mockResolvedValue(true);
    await tap(/^Tapis margoum/, 'Read aloud');
    await eventually(phone.screenReader.announce, expect.stringMatching(/^Tapis margoum/));
    expect(phone.speech.speak).not.toHaveBeenCalled();
  });

  test('says and shows that no Arabic voice is installed', async () => {
    phone.speech.languages.mockResolvedValue(['en-GB']);
    await tap(/^زربية/, 'Read aloud');
    await expectText('This phone has no Arabic voice');
    await eventually(
      phone.speech.speak,
      expect.stringMatching(/^This phone has no Arabic voice/),
      'en-GB',
    );
  });
});

describe('the dashboard, read automatically,', () => {
  let seller;
  beforeEach(async () => {
    seller = await verifiedSeller(server);
    phone = await launchAs(seller);
    await untilCached(phone, 'ordersToAnswer');
    await tap('Settings', 'Read aloud automatically');
  });

  async function expectSpokenAfterRestart(...texts) {
    letAMinutePass();
    await launch(server, phone);
    for (const text of texts)
      await eventually(phone.speech.speak, expect.stringContaining(text), 'en-GB');
  }

  test('tells what has happened since it was stored', async () => {
    await sendProject(await namedBusiness(server), seller);
    await expectSpokenAfterRestart('Open projects, 1');
  });

  test('tells of a suspension as well as the rest', async () => {
    await ruleOnShop(seller, 'suspend', 'Complaints');
    await expectSpokenAfterRestart('Shop suspended', 'Nothing to do for now');
  });
});

describe('dictation', () => {
  function willHear(...transcripts) {
    phone.dictation.listen.mockImplementation(
      async (_locale, onTranscript) => void transcripts.forEach(onTranscript),
    );
  }

  test('adds to what is there, each guess replacing the last', async () => {
    await fill({ Search: 'tapis' });
    willHear('en', 'en laine');
    await tap('Dictate: Search');
    expect(await screen.findByDisplayValue('tapis en laine')).toBeOnTheScreen();
  });

  test('stops at the field’s limit, and says so', async () => {
    willHear('a'.repeat(300));
    await tap('Dictate: Search');
    await expectText(/^The field is full/);
    expect(await findField('Search')).toHaveDisplayValue('a'.repeat(200));
  });

  test.each([
    ['denied', /has no access to the microphone/],
    ['language', /cannot take dictation in this language/],
  ])('explains the problem "%s" and loses no text', async (problem, explanation) => {
    await fill({ Search: 'tapis' });
    phone.dictation.listen.mockResolvedValue(problem);
    await tap('Dictate: Search');
    await expectText(explanation);
    expect(await findField('Search')).toHaveDisplayValue('tapis');
  });
});

describe('a screen reader', () => {
  const expectFocusOn = (props) =>
    waitFor(() => expect(phone.screenReader.focus.mock.lastCall?.[0].props).toMatchObject(props));

  test('returns to the twelfth product after its page', async () => {
    await tap(/^Twelfth/, 'Back');
    await expectFocusOn({ accessibilityLabel: expect.stringMatching(/^Twelfth/) });
  });

  test('moves into a dialog, and back to the button that opened it', async () => {
    await tap('Settings', 'Sign out');
    await expectFocusOn({ role: 'heading', children: 'Sign out' });
    await tap('Not now');
    await expectFocusOn({ role: 'button', accessibilityLabel: 'Sign out' });
  });

  test('moves into the camera, and not to the form behind it', async () => {
    phone = await launchAs(await verifiedSeller(server));
    await tap('Products', 'Add a product');
    await expectFocusOn({ role: 'heading', children: 'Take a photo' });
  });

  test('moves to the first field in error', async () => {
    await reachCheckout();
    await fill({ Town: '', Phone: '' });
    await tap('Pay 52 dinars');
    await expectFocusOn({ 'aria-label': 'Town' });
  });

  test('is told how many a search found', async () => {
    await fill({ Search: 'fouta' });
    await eventually(phone.screenReader.announce, 'Results: 9');
  });

  test('is told when the network goes, and when it is back', async () => {
    await setAirplaneMode(phone, true);
    await eventually(phone.screenReader.announce, 'You are offline');
    await setAirplaneMode(phone, false);
    await eventually(phone.screenReader.announce, 'You are back online');
  });
});
