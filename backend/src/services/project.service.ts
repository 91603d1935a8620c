import type { Order } from '@yedina/contract/order';
import type {
  Acceptance,
  NewMilestone,
  NewProject,
  Project,
  Quote,
} from '@yedina/contract/project';
import { projectMoves, type ProjectAction } from '@yedina/contract/project-moves';
import { dayInTunis } from '@yedina/contract/tunis-time';
import type { Transaction } from '../db/database';
import type { ShopRow } from '../db/shop.schema';
import { inTransaction } from '../db/transaction';
import type { Dependencies } from '../dependencies';
import { fieldMessage, found, Refusal } from '../errors/refusal';
import { lockOrder, type OrderWithSeller } from '../repositories/order.repository';
import {
  findProject,
  insertMilestone,
  insertProject,
  lockProject,
} from '../repositories/project.repository';
import { holdShop } from '../repositories/shop.repository';
import type { Account } from '../repositories/user.repository';
import { partyOf, requireMove } from '../rules/moves';
import { projectFactsOf } from '../rules/projects';
import { requireOpenShop, requireSellingShop } from '../rules/shops';
import { toProject } from '../views/project.view';
import { acceptOrder } from './fulfilment.service';
import { createOnce, type Creator } from './idempotency.service';
import { attachPhotos } from './media.service';
import { placeOrder } from './order-placing.service';
import { readOrder } from './order.service';
import {
  changeProject,
  recordProjectEvent,
  tellOtherSide,
  type ProjectStep,
} from './project-event.service';

export async function readProject(
  { database, clock }: Dependencies,
  viewer: Account,
  projectId: string,
): Promise<Project> {
  return toProject(found(await findProject(database, projectId)), viewer, clock.now());
}

export async function sendProject(
  dependencies: Dependencies,
  creator: Creator,
  details: NewProject,
): Promise<Project> {
  const { id: buyerId, companyName, name } = creator.user;
  const projectId = await createOnce(dependencies, creator, 'send-project', async (transaction) => {
    const now = dependencies.clock.now();
    if (details.deadline < dayInTunis(now))
      throw new Refusal('invalid_input', {}, { deadline: fieldMessage('deadline_passed') });
    const shop = found(await holdShop(transaction, details.shopId));
    requireOpenShop(shop);

    const row = await insertProject(transaction, {
      ...details,
      buyerId,
      businessName: companyName ?? name,
      shopName: shop.name,
      createdAt: now,
    });
    await recordProjectEvent(
      {
        transaction,
        project: { ...row, sellerId: shop.ownerId },
        userId: buyerId,
        note: null,
        now,
      },
      'sent',
    );
    return row.id;
  });
  return readProject(dependencies, creator.user, projectId);
}

export async function quoteProject(
  dependencies: Dependencies,
  user: Account,
  projectId: string,
  { quoteMillimes, note }: Quote,
): Promise<Project> {
  await inTransaction(dependencies.database, async (transaction) => {
    const step = await beginMove(dependencies, transaction, { user, projectId, action: 'quote' });
    requireSellingShop(step.shop);
    if (quoteMillimes === step.project.quoteMillimes && !note) return;
    await changeProject({ ...step, note }, 'quoted', { status: 'quoted', quoteMillimes });
  });
  return readProject(dependencies, user, projectId);
}

export async function endProject(
  dependencies: Dependencies,
  move: ProjectMove<'decline' | 'cancel'>,
  note: string | null,
): Promise<Project> {
  await inTransaction(dependencies.database, async (transaction) => {
    const status = move.action === 'decline' ? 'declined' : 'cancelled';
    await changeProject({ ...(await beginMove(dependencies, transaction, move)), note }, status, {
      status,
    });
  });
  return readProject(dependencies, move.user, move.projectId);
}

export async function acceptQuote(
  dependencies: Dependencies,
  creator: Creator,
  projectId: string,
  { quoteMillimes, ...terms }: Acceptance,
): Promise<Order> {
  const buyer = creator.user;
  const orderId = await createOnce(dependencies, creator, 'accept-quote', async (transaction) => {
    const step = await beginMove(dependencies, transaction, {
      user: buyer,
      projectId,
      action: 'accept',
    });
    const { project, shop } = step;
    if (quoteMillimes !== project.quoteMillimes)
      throw new Refusal('total_changed', { total: project.quoteMillimes ?? 0 });

    const items = [
      {
        title: project.title,
        productId: null,
        photoKey: null,
        unitMillimes: quoteMillimes,
        qty: 1,
      },
    ];
    const placedId = await placeOrder(dependencies, transaction, {
      ...terms,
      buyer,
      shop,
      items,
      shippingMillimes: 0,
      projectId,
    });
    await changeProject(step, 'accepted', {
      status: 'accepted',
      orderId: placedId,
      businessName: buyer.companyName ?? project.businessName,
    });
    return placedId;
  });
  return readOrder(dependencies, buyer, orderId);
}

export async function postMilestone(
  dependencies: Dependencies,
  creator: Creator,
  projectId: string,
  milestone: NewMilestone,
): Promise<Project> {
  const { user } = creator;
  await createOnce(dependencies, creator, 'post-milestone', async (transaction) => {
    const { order, ...step } = await beginMove(dependencies, transaction, {
      user,
      projectId,
      action: 'post-milestone',
    });
    if (order?.status === 'paid') await acceptOrder({ ...step, order, actor: 'seller' });
    if (step.project.status === 'accepted')
      await changeProject(step, 'started', { status: 'in_progress' });

    await attachPhotos(transaction, user, milestone.photoKeys, 'project');
    await insertMilestone(transaction, { ...milestone, projectId, createdAt: step.now });
    await tellOtherSide(step, 'project_milestone', { percent: milestone.percent });
    return projectId;
  });
  return readProject(dependencies, user, projectId);
}

interface ProjectMove<Action = ProjectAction> {
  user: Account;
  projectId: string;
  action: Action;
}

/** Locks shop, order and project, in the order that all transactions do, then checks the move. */
async function beginMove(
  { clock }: Dependencies,
  transaction: Transaction,
  { user, projectId, action }: ProjectMove,
): Promise<ProjectStep & { shop: ShopRow; order?: OrderWithSeller }> {
  const seen = found(await findProject(transaction, projectId));
  const party = partyOf(seen, user);
  const shop = found(await holdShop(transaction, seen.shopId));
  const order = seen.orderId ? await lockOrder(transaction, seen.orderId) : undefined;
  const project = found(await lockProject(transaction, projectId));

  requireMove(projectMoves, projectFactsOf(project), action, party);
  if (project.orderId !== seen.orderId) throw new Refusal('wrong_status');
  return { transaction, project, shop, order, userId: user.id, note: null, now: clock.now() };
}
