import { waitFor, within } from '@testing-library/react-native';
import { addProduct, verifiedSeller } from '@yedina/dev/scenarios/shops';
import { launch } from '../support/app';
import { switchLanguage } from '../support/journeys';
import { startServer } from '../support/server';
import { findControl, tap } from '../support/user';

const server = startServer();
let phone;

beforeAll(async () => {
  await addProduct(await verifiedSeller(server, { name: 'ورشة النور' }), {
    title: 'زربية',
    description: 'من الصوف',
    priceMillimes: 45_500,
  });
});

beforeEach(async () => {
  phone = await launch(server);
  await switchLanguage(server, phone, 'العربية');
  await tap('التصفّح أولا', /^زربية/);
});

describe('Arabic', () => {
  test('the layout mirrors, arrows included', async () => {
    const chevron = within(await findControl('رجوع')).getByText(/./, {
      includeHiddenElements: true,
    });
    expect(phone.display.setRightToLeft).toHaveBeenLastCalledWith(true);
    expect(chevron).toHaveStyle({ transform: [{ scaleX: -1 }] });
  });

  test('read-aloud speaks the product’s text in Arabic', async () => {
    await tap('قراءة بصوت عالٍ');
    await waitFor(() =>
      expect(phone.speech.speak.mock.calls).toEqual([
        [expect.stringMatching(/^زربية\. 45 دينارا و500\..*من الصوف/), 'ar-SA'],
      ]),
    );
  });
});
