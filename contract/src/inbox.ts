import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';

export const subjectTypes = ['order', 'payout', 'shop', 'product', 'project', 'projects'] as const;

/** What an inbox item is about, and so which screen it opens. */
const subjectSchema = z.object({ type: z.enum(subjectTypes), id: idSchema });
export type Subject = z.infer<typeof subjectSchema>;

export const inboxItemSchema = z.object({
  id: idSchema,
  kind: z.string(),
  /** One sentence in the reader's language. */
  text: z.string(),
  subject: subjectSchema,
  orderId: idSchema.nullable(),
  isRead: z.boolean(),
  createdAt: timestampSchema,
});
export type InboxItem = z.infer<typeof inboxItemSchema>;

/** What the open app polls: small, and enough to raise an alert. */
export const unreadSchema = z.object({ count: z.int(), latest: inboxItemSchema.nullable() });
export type Unread = z.infer<typeof unreadSchema>;
