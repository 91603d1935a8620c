import type { CheckoutMethod } from '@yedina/contract/checkout';
import { orderSchema, type Order } from '@yedina/contract/order';
import { projectSchema, type NewProject, type Project } from '@yedina/contract/project';
import type { ProjectStatus } from '@yedina/contract/project-moves';
import { address, payOnline, readOrder } from './orders';
import { answerTo, signUp, type Person, type Server } from './people';
import { bringTo } from './sales';
import { verifiedSeller, type Seller } from './shops';

export const projectDetails: Omit<NewProject, 'shopId'> = {
  title: 'Coffrets de fin d’année',
  type: 'gift_set',
  quantity: 50,
  budgetMillimes: 1_000_000,
  deadline: '2099-12-15',
  brief: 'Un bol et un savon par coffret.',
};

interface Commission {
  business: Person;
  seller: Seller;
  project: Project;
}

export async function namedBusiness(server: Server, companyName = 'Fils & Cie'): Promise<Person> {
  const business = await signUp(server, 'business', 'Karim Test');
  await business.api.patch('/me').send({ companyName }).expect(200);
  return business;
}

export function sendProject(
  business: Person,
  seller: Seller,
  details: Partial<NewProject> = {},
): Promise<Project> {
  return answerTo(
    business.api.post('/projects').send({ ...projectDetails, ...details, shopId: seller.shop.id }),
    projectSchema,
  );
}

export function readProject(person: Person, project: { id: string }): Promise<Project> {
  return answerTo(person.api.get(`/projects/${project.id}`), projectSchema);
}

export function actOnProject(
  person: Person,
  project: { id: string },
  action: string,
  body: object = {},
): Promise<Project> {
  return answerTo(person.api.post(`/projects/${project.id}/${action}`).send(body), projectSchema);
}

export function acceptQuote(
  business: Person,
  { id, quoteMillimes }: Project,
  method: CheckoutMethod = 'online',
): Promise<Order> {
  return answerTo(
    business.api.post(`/projects/${id}/accept`).send({ quoteMillimes, method, address }),
    orderSchema,
  );
}

/** A project's statuses, and the moment between acceptance and work when its order is paid. */
export type ProjectStage = ProjectStatus | 'paid';

const orderOf = ({ business, project }: Commission): Promise<Order> =>
  readOrder(business, { id: project.orderId ?? '' });

/** For each stage, the one before it and the step between the two. The quote is 90% of the budget. */
const ways: Record<
  Exclude<ProjectStage, 'sent'>,
  [ProjectStage, (commission: Commission) => Promise<unknown>]
> = {
  quoted: [
    'sent',
    ({ seller, project }) =>
      actOnProject(seller, project, 'quote', { quoteMillimes: project.budgetMillimes * 0.9 }),
  ],
  accepted: ['quoted', ({ business, project }) => acceptQuote(business, project)],
  paid: [
    'accepted',
    async (commission) => payOnline(commission.business, await orderOf(commission)),
  ],
  in_progress: [
    'paid',
    ({ seller, project }) =>
      actOnProject(seller, project, 'milestones', { note: 'Le travail a commencé.', percent: 10 }),
  ],
  completed: [
    'in_progress',
    async (commission) =>
      bringTo('delivered', {
        buyer: commission.business,
        seller: commission.seller,
        order: await orderOf(commission),
      }),
  ],
  declined: [
    'sent',
    ({ seller, project }) =>
      actOnProject(seller, project, 'decline', {
        reason: 'L’atelier est complet jusqu’à cette date.',
      }),
  ],
  cancelled: ['sent', ({ business, project }) => actOnProject(business, project, 'cancel')],
};

/** Takes a project that has just been sent to a stage, and gives it as the business sees it. */
export async function bringProjectTo(
  stage: ProjectStage,
  commission: Commission,
): Promise<Project> {
  if (stage === 'sent') return commission.project;
  const [previous, step] = ways[stage];
  await step({ ...commission, project: await bringProjectTo(previous, commission) });
  return readProject(commission.business, commission.project);
}

/** A new business's 50 gift sets from a new shop, quoted at 900 TND. */
export async function projectAt(server: Server, stage: ProjectStage): Promise<Commission> {
  const [business, seller] = await Promise.all([namedBusiness(server), verifiedSeller(server)]);
  const project = await sendProject(business, seller);
  return { business, seller, project: await bringProjectTo(stage, { business, seller, project }) };
}
