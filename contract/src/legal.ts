import { z } from 'zod';

/** Each is also the path of its public page. */
export const legalDocumentNames = ['privacy', 'terms'] as const;
export type LegalDocumentName = (typeof legalDocumentNames)[number];

export const legalDocumentSchema = z.object({
  title: z.string(),
  sections: z.array(z.object({ heading: z.string(), body: z.string() })),
});
export type LegalDocument = z.infer<typeof legalDocumentSchema>;
