import { z } from 'zod';
import { addressSchema, checkoutMethods } from './checkout';
import {
  idSchema,
  millimesSchema,
  optionalTextSchema,
  textSchema,
  timestampSchema,
} from './fields';
import { limits } from './limits';
import { photoKeysSchema } from './media';
import { parties } from './moves';
import { noteSchema } from './note';
import { orderStatuses } from './order-moves';
import { projectActions, projectStatuses } from './project-moves';

export const projectTypes = ['corporate_gift', 'gift_set', 'custom'] as const;

export const projectEventKinds = [
  'sent',
  'quoted',
  'accepted',
  'reopened',
  'paid',
  'started',
  'completed',
  'declined',
  'cancelled',
] as const;
export type ProjectEventKind = (typeof projectEventKinds)[number];

const projectEventSchema = z.object({
  kind: z.enum(projectEventKinds),
  /** The quote as it stood then. */
  quoteMillimes: z.int().nullable(),
  note: z.string().nullable(),
  createdAt: timestampSchema,
});

const milestoneSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  note: z.string(),
  photoKeys: z.array(idSchema),
  percent: z.int(),
  createdAt: timestampSchema,
});
export type Milestone = z.infer<typeof milestoneSchema>;

export const projectSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  businessName: z.string(),
  shopId: idSchema,
  shopName: z.string(),
  party: z.enum(parties),
  /** What the table of moves lets the caller do now. */
  actions: z.array(z.enum(projectActions)),
  title: z.string(),
  type: z.enum(projectTypes),
  quantity: z.int(),
  budgetMillimes: z.int(),
  deadline: z.iso.date(),
  isOverdue: z.boolean(),
  brief: z.string(),
  status: z.enum(projectStatuses),
  /** The whole price, delivery included. */
  quoteMillimes: z.int().nullable(),
  orderId: idSchema.nullable(),
  order: z.object({ reference: z.string(), status: z.enum(orderStatuses) }).nullable(),
  /** That of the latest milestone. */
  progressPercent: z.int(),
  milestones: z.array(milestoneSchema),
  events: z.array(projectEventSchema),
  notes: z.array(noteSchema),
  createdAt: timestampSchema,
});
export type Project = z.infer<typeof projectSchema>;

const priceSchema = millimesSchema(limits.minimumSaleMillimes);

export const newProjectSchema = z.object({
  shopId: idSchema,
  title: textSchema(3, limits.titleLength),
  type: z.enum(projectTypes),
  quantity: z.int().min(1).max(limits.quantity),
  budgetMillimes: priceSchema,
  deadline: z.iso.date(),
  brief: textSchema(0, limits.descriptionLength),
});
export type NewProject = z.infer<typeof newProjectSchema>;

export const quoteSchema = z.object({
  quoteMillimes: priceSchema,
  note: optionalTextSchema(limits.reasonLength).default(null),
});
export type Quote = z.infer<typeof quoteSchema>;

export const acceptanceSchema = z.object({
  /** The quote that the buyer saw. If the workshop has changed it since, nothing is ordered. */
  quoteMillimes: priceSchema,
  method: z.enum(checkoutMethods),
  address: addressSchema,
});
export type Acceptance = z.infer<typeof acceptanceSchema>;

export const newMilestoneSchema = z.object({
  note: textSchema(0, limits.reasonLength),
  percent: z.int().min(0).max(100),
  photoKeys: photoKeysSchema(limits.photosPerProduct).default([]),
});
export type NewMilestone = z.infer<typeof newMilestoneSchema>;
