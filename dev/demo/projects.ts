import { daysAfter } from '@yedina/backend/lib/time';
import type { NewProject } from '@yedina/contract/project';
import { dayInTunis } from '@yedina/contract/tunis-time';
import {
  actOnProject,
  bringProjectTo,
  sendProject,
  type ProjectStage,
} from '../scenarios/projects';
import { uploadPhoto } from '../scenarios/shops';
import type { Stack } from '../stack';
import { offerAt, type Cast } from './cast';
import { drawPicture } from './draw-picture';

interface DemoProject extends Omit<NewProject, 'shopId' | 'deadline'> {
  stage: ProjectStage;
  shop: number;
  daysAllowed: number;
}

const demoProjects: DemoProject[] = [
  {
    stage: 'cancelled',
    shop: 5,
    daysAllowed: 40,
    title: 'Porte-cartes du salon',
    type: 'corporate_gift',
    quantity: 120,
    budgetMillimes: 2_400_000,
    brief: 'En cuir, marqués de nos initiales.',
  },
  {
    stage: 'declined',
    shop: 1,
    daysAllowed: 20,
    title: 'Tapis du hall d’accueil',
    type: 'custom',
    quantity: 2,
    budgetMillimes: 3_000_000,
    brief: 'Trois mètres sur deux, en bleu et blanc.',
  },
  {
    stage: 'completed',
    shop: 7,
    daysAllowed: 10,
    title: 'Coffrets de fin d’année',
    type: 'gift_set',
    quantity: 300,
    budgetMillimes: 15_000_000,
    brief: 'Un savon, une bougie et une eau florale par coffret.',
  },
  {
    stage: 'paid',
    shop: 4,
    daysAllowed: 9,
    title: 'Trophées en bois d’olivier',
    type: 'custom',
    quantity: 12,
    budgetMillimes: 960_000,
    brief: 'Pour les départs à la retraite, avec un prénom gravé.',
  },
  {
    stage: 'sent',
    shop: 0,
    daysAllowed: 75,
    title: 'Bols pour le Ramadan',
    type: 'gift_set',
    quantity: 80,
    budgetMillimes: 2_400_000,
    brief: 'Des lots de deux bols, dans un emballage sans plastique.',
  },
  {
    stage: 'quoted',
    shop: 3,
    daysAllowed: 60,
    title: 'Couffins du séminaire',
    type: 'corporate_gift',
    quantity: 60,
    budgetMillimes: 2_100_000,
    brief: 'Assez grands pour un dossier et une bouteille.',
  },
  {
    stage: 'in_progress',
    shop: 0,
    daysAllowed: 45,
    title: 'Vases pour nos vingt ans',
    type: 'corporate_gift',
    quantity: 50,
    budgetMillimes: 4_000_000,
    brief: 'Bleu et jaune, avec la date peinte sous le pied.',
  },
];

/** A project at each stage, one of them overdue. */
export async function playProjects({ clock }: Stack, cast: Cast): Promise<void> {
  const { business } = cast;
  await business.api.patch('/me').send({ companyName: 'Société Exemple & Fils' }).expect(200);

  for (const { stage, shop, daysAllowed, ...details } of demoProjects) {
    const { seller } = offerAt(cast, [shop, 0]);
    const project = await sendProject(business, seller, {
      ...details,
      deadline: dayInTunis(daysAfter(clock.now(), daysAllowed)),
    });
    await bringProjectTo(stage, { business, seller, project });
    if (stage !== 'in_progress') continue;

    const photoKeys = [await uploadPhoto(seller, await drawPicture('nabeul-vase-setting'))];
    await actOnProject(seller, project, 'milestones', {
      note: 'Les vingt premiers sont sortis du four.',
      percent: 40,
      photoKeys,
    });
    await actOnProject(business, project, 'notes', { phrase: 'thanks' });
  }
}
