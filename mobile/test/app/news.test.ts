import { waitFor } from '@testing-library/react-native';
import { withoutDirectionMarks } from '@yedina/contract/direction';
import { act } from '@yedina/dev/scenarios/orders';
import { guest } from '@yedina/dev/scenarios/people';
import { saleAt } from '@yedina/dev/scenarios/sales';
import { runSweeps } from '@yedina/dev/scenarios/time';
import { launchAs } from '../support/app';
import { line } from '../support/network';
import { createEvent, createPhone } from '../support/phone';
import { startServer } from '../support/server';
import { expectText, findControl, tap } from '../support/user';

const server = startServer();
const latestItemOf = async (person) => (await person.api.get('/inbox')).body.items[0];

describe('the inbox', () => {
  test('opens an item’s order', async () => {
    await launchAs((await saleAt(server, 'shipped')).buyer);
    await tap('Inbox, 3 unread', /^New, Order .* is on its way/);
    await expectText('Parcel shipped');
  });

  test('counts one less once an item has been opened', async () => {
    await launchAs((await saleAt(server, 'shipped')).buyer);
    await tap('Inbox, 3 unread', /^New, Order .* is on its way/, 'Back', 'Back');
    expect(await findControl('Inbox, 2 unread')).toBeOnTheScreen();
  });

  test('is pointed to when the phone refuses notifications', async () => {
    const phone = await launchAs((await saleAt(server, 'paid')).buyer);
    phone.alerts.requestPermission.mockResolvedValue(false);
    await tap('Settings', 'Notifications');
    await expectText(/everything reaches your inbox/);
    expect(await findControl('Notifications')).not.toBeChecked();
  });

  test('raises one alert for news that comes both by push and by polling', async () => {
    const { buyer, seller, order } = await saleAt(server, 'paid');
    const messages = createEvent();
    const phone = await launchAs(
      buyer,
      Object.assign(createPhone(), { push: { register: jest.fn(), onMessage: messages.listen } }),
    );
    await tap('Settings', 'Notifications');
    await waitFor(() => expect(phone.push.register).toHaveBeenCalled());
    await line.untilQuiet();

    await act(seller, order, 'accept');
    await runSweeps(server);
    (
      await guest(server).post(`/dev/push/${phone.push.register.mock.calls[0][0]}/collect`)
    ).body.forEach(messages.emit);

    await tap('Home');
    await findControl('Inbox, 2 unread');
    expect(phone.alerts.show.mock.calls).toMatchObject([[{ kind: 'order_accepted' }]]);
  });
});

test('a tapped alert opens its order', async () => {
  const { buyer } = await saleAt(server, 'shipped');
  const phone = await launchAs(buyer);
  phone.events.alertTap.emit(await latestItemOf(buyer));
  await expectText('Parcel shipped');
});

test('with notifications off, news is told on the screen', async () => {
  const { buyer, seller, order } = await saleAt(server, 'paid');
  const messages = createEvent();
  await launchAs(
    buyer,
    Object.assign(createPhone(), { push: { register: jest.fn(), onMessage: messages.listen } }),
  );
  await line.untilQuiet();
  await act(seller, order, 'accept');
  const item = await latestItemOf(buyer);
  messages.emit(item);
  await expectText(withoutDirectionMarks(item.text));
});
