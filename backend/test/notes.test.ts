import { readOrder } from '@yedina/dev/scenarios/orders';
import { projectAt, readProject } from '@yedina/dev/scenarios/projects';
import { saleAt } from '@yedina/dev/scenarios/sales';
import { beforeEach, expect, test } from 'vitest';
import { itemsOf, outcomeOf, startTestServer, times } from './support/server';

const server = await startTestServer();
let buyer, seller, order;
beforeEach(async () => {
  ({ buyer, seller, order } = await saleAt(server, 'paid'));
});
const write = (person, note) => person.api.post(`/orders/${order.id}/notes`).send(note);

test('both sides read the notes of an order, oldest first', async () => {
  await write(seller, { phrase: 'write_only' });
  await write(buyer, { text: 'En bleu, svp.' });
  expect((await readOrder(seller, order)).notes).toMatchObject([
    { author: 'seller', phrase: 'write_only' },
    { author: 'buyer', text: 'En bleu, svp.' },
  ]);
});

test('a note reaches the other side’s inbox', async () => {
  await write(buyer, { phrase: 'when' });
  const [latest] = await itemsOf(seller.api.get('/inbox'));
  expect(latest).toMatchObject({ kind: 'order_note', isRead: false, subject: { id: order.id } });
});

test('a project has notes of its own', async () => {
  const { business, seller: workshop, project } = await projectAt(server, 'sent');
  await workshop.api.post(`/projects/${project.id}/notes`).send({ text: 'Quelle taille ?' });
  expect((await readProject(business, project)).notes).toMatchObject([{ text: 'Quelle taille ?' }]);
});

test('an empty note is refused', async () => {
  expect(await outcomeOf(write(buyer, {}))).toBe('422 invalid_input');
});

test('one side cannot write more than 50', async () => {
  await times(50, () => write(buyer, { phrase: 'when' }));
  expect(await outcomeOf(write(buyer, { phrase: 'when' }))).toBe('422 too_many_notes');
});

test('a note to someone who has left is refused, not lost', async () => {
  await buyer.api.delete('/me');
  expect(await outcomeOf(write(seller, { phrase: 'thanks' }))).toBe('422 reader_gone');
});
