import { dayInTunis } from '@yedina/contract/tunis-time';
import { act, address, readOrder } from '@yedina/dev/scenarios/orders';
import { guest, signUp } from '@yedina/dev/scenarios/people';
import {
  acceptQuote,
  actOnProject,
  namedBusiness,
  projectAt,
  projectDetails,
  readProject,
  sendProject,
} from '@yedina/dev/scenarios/projects';
import {
  pendingSeller,
  ruleOnShop,
  uploadPhoto,
  verifiedSeller,
} from '@yedina/dev/scenarios/shops';
import { letTimePass } from '@yedina/dev/scenarios/time';
import { describe, expect, test } from 'vitest';
import { itemsOf, outcomeOf, startTestServer, times } from './support/server';

const server = await startTestServer();
const post = (person, project, action, body) =>
  person.api.post(`/projects/${project.id}/${action}`).send(body);
const acceptance = { quoteMillimes: 900_000, method: 'online', address };

describe('sending a project', () => {
  async function send(seller, details) {
    const { api } = await namedBusiness(server);
    return api.post('/projects').send({ ...projectDetails, shopId: seller.shop.id, ...details });
  }

  test('is refused, at its field, with a deadline in the past', async () => {
    const { body } = await send(await verifiedSeller(server), { deadline: '2020-01-01' });
    expect(body.error.fields).toEqual({ deadline: 'This date has already passed.' });
  });

  test('is refused to a shop that is not verified', async () => {
    expect(await outcomeOf(send(await pendingSeller(server)))).toBe('422 shop_closed');
  });

  test('fixes the sender’s role', async () => {
    const { business } = await projectAt(server, 'sent');
    expect(await outcomeOf(business.api.patch('/me').send({ role: 'shopper' }))).toBe(
      '422 role_locked',
    );
  });
});

describe('a quote', () => {
  test('once accepted is the order’s whole price, with no shipping added', async () => {
    const { business, project } = await projectAt(server, 'quoted');
    expect(await acceptQuote(business, project, 'transfer')).toMatchObject({
      totalMillimes: 900_000,
      shippingMillimes: 0,
      projectId: project.id,
    });
  });

  test('that has changed since the buyer saw it is not accepted', async () => {
    const { business, seller, project } = await projectAt(server, 'quoted');
    await actOnProject(seller, project, 'quote', { quoteMillimes: 950_000 });
    expect(await outcomeOf(post(business, project, 'accept', acceptance))).toBe(
      '422 total_changed',
    );
  });

  test('accepted three times at once makes one order', async () => {
    const { business, project } = await projectAt(server, 'quoted');
    await times(3, () => post(business, project, 'accept', acceptance));
    expect(await itemsOf(business.api.get('/orders'))).toHaveLength(1);
  });

  test('cannot change after acceptance', async () => {
    const { seller, project } = await projectAt(server, 'accepted');
    expect(await outcomeOf(post(seller, project, 'quote', { quoteMillimes: 950_000 }))).toBe(
      '422 wrong_status',
    );
  });

  test('cannot come from a suspended shop', async () => {
    const { seller, project } = await projectAt(server, 'sent');
    await ruleOnShop(seller, 'suspend');
    expect(await outcomeOf(post(seller, project, 'quote', { quoteMillimes: 950_000 }))).toBe(
      '422 shop_suspended',
    );
  });
});

describe('a project follows its order', () => {
  test('back to quoted when it lapses unpaid', async () => {
    const { business, project } = await projectAt(server, 'accepted');
    await letTimePass(server, { days: 7 });
    expect(await readProject(business, project)).toMatchObject({
      status: 'quoted',
      orderId: null,
      actions: ['accept', 'cancel'],
    });
  });

  test('to cancelled when it is rejected after payment', async () => {
    const { business, seller, project } = await projectAt(server, 'paid');
    await act(seller, { id: project.orderId }, 'reject', { reason: 'No clay' });
    expect(await readProject(business, project)).toMatchObject({ status: 'cancelled' });
  });

  test('to completed when it is delivered', async () => {
    const { project } = await projectAt(server, 'completed');
    expect(project.status).toBe('completed');
  });
});

describe('milestones', () => {
  test('are closed until the order is paid', async () => {
    const { seller, project } = await projectAt(server, 'accepted');
    expect(await outcomeOf(post(seller, project, 'milestones', { note: '', percent: 10 }))).toBe(
      '422 wrong_status',
    );
  });

  test('begin by accepting the order and setting the project in progress', async () => {
    const { business, project } = await projectAt(server, 'in_progress');
    const order = await readOrder(business, { id: project.orderId });
    expect([order.status, project.status]).toEqual(['accepted', 'in_progress']);
  });

  test('set the progress to the latest percent, even a lower one', async () => {
    const { seller, project } = await projectAt(server, 'paid');
    await actOnProject(seller, project, 'milestones', { note: '', percent: 60 });
    expect(
      await actOnProject(seller, project, 'milestones', { note: 'A batch cracked', percent: 40 }),
    ).toMatchObject({ progressPercent: 40 });
  });

  test('show their photos to the two parties and moderators alone, as private', async () => {
    const { business, seller, project } = await projectAt(server, 'paid');
    const key = await uploadPhoto(seller);
    await actOnProject(seller, project, 'milestones', { note: '', percent: 40, photoKeys: [key] });

    const viewers = [
      seller,
      business,
      await signUp(server, 'moderator'),
      await namedBusiness(server),
      { api: guest(server) },
    ];
    const answers = await Promise.all(viewers.map(({ api }) => api.get(`/media/${key}`)));
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 200, 404, 404]);
    expect(answers[1].headers['cache-control']).toMatch(/^private/);
  });
});

test('a project is overdue from the day after its deadline, in Tunis', async () => {
  const business = await namedBusiness(server);
  const project = await sendProject(business, await verifiedSeller(server), {
    deadline: dayInTunis(server.clock.now()),
  });
  server.clock.advance({ days: 1 });
  expect([project.isOverdue, (await readProject(business, project)).isOverdue]).toEqual([
    false,
    true,
  ]);
});

test('each step reaches the other side’s inbox', async () => {
  const { business, seller } = await projectAt(server, 'completed');
  const newsFor = async ({ api }) =>
    (await itemsOf(api.get('/inbox')))
      .filter(({ subject }) => subject.type === 'project')
      .map(({ kind }) => kind);
  expect(await newsFor(seller)).toEqual(['project_completed', 'project_accepted', 'project_sent']);
  expect(await newsFor(business)).toEqual(['project_milestone', 'project_quoted']);
});
