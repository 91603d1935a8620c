import { limits } from '@yedina/contract/limits';
import type { NewNote } from '@yedina/contract/note';
import type { Order } from '@yedina/contract/order';
import type { Project } from '@yedina/contract/project';
import type { Transaction } from '../db/database';
import type { Dependencies } from '../dependencies';
import { found, Refusal } from '../errors/refusal';
import { insertInboxItems } from '../repositories/inbox.repository';
import { countNotesBy, insertNote, type NoteSubject } from '../repositories/note.repository';
import { findOrder } from '../repositories/order.repository';
import { findProject } from '../repositories/project.repository';
import { getAccount, type Account } from '../repositories/user.repository';
import { partyOf, type Sides } from '../rules/moves';
import { createOnce, type Creator } from './idempotency.service';
import { aboutOrder } from './order-event.service';
import { readOrder } from './order.service';
import { tellOtherSide } from './project-event.service';
import { readProject } from './project.service';

export async function writeOrderNote(
  dependencies: Dependencies,
  creator: Creator,
  orderId: string,
  note: NewNote,
): Promise<Order> {
  await createOnce(dependencies, creator, 'write-order-note', async (transaction) => {
    const createdAt = dependencies.clock.now();
    const order = found(await findOrder(transaction, orderId));
    const readerId = await saveNote(transaction, creator.user, order, {
      ...note,
      orderId,
      createdAt,
    });
    await insertInboxItems(transaction, [
      {
        ...aboutOrder(order, order.totalMillimes, createdAt),
        userId: readerId,
        kind: 'order_note',
      },
    ]);
    return orderId;
  });
  return readOrder(dependencies, creator.user, orderId);
}

export async function writeProjectNote(
  dependencies: Dependencies,
  creator: Creator,
  projectId: string,
  note: NewNote,
): Promise<Project> {
  await createOnce(dependencies, creator, 'write-project-note', async (transaction) => {
    const now = dependencies.clock.now();
    const project = found(await findProject(transaction, projectId));
    await saveNote(transaction, creator.user, project, { ...note, projectId, createdAt: now });
    await tellOtherSide(
      { transaction, project, userId: creator.user.id, note: null, now },
      'project_note',
      {},
    );
    return projectId;
  });
  return readProject(dependencies, creator.user, projectId);
}

/** Gives the id of the one it is written to. */
async function saveNote(
  transaction: Transaction,
  user: Account,
  sides: Sides,
  note: NewNote & NoteSubject & { createdAt: Date },
): Promise<string> {
  const author = partyOf(sides, user);
  if (author === 'moderator') throw new Refusal('not_allowed');
  const reader = await getAccount(transaction, author === 'buyer' ? sides.sellerId : sides.buyerId);
  if (reader.deletionRequestedAt) throw new Refusal('reader_gone');
  const most = limits.notesPerSide;
  if ((await countNotesBy(transaction, user.id, note)) >= most)
    throw new Refusal('too_many_notes', { most });

  await insertNote(transaction, { ...note, author, authorId: user.id });
  return reader.id;
}
