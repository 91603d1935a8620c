import { z } from 'zod';
import { textSchema } from './fields';
import { limits } from './limits';
import type { Locale } from './locale';
import { problem } from './problems';
import { plainDigits } from './typing';

/** Any other carrier goes by the name that the seller typed. */
export const knownCarriers = ['poste', 'aramex', 'hand'] as const;
export type KnownCarrier = (typeof knownCarriers)[number];

export function knownCarrier(name: string): KnownCarrier | undefined {
  return knownCarriers.find((carrier) => carrier === name.toLowerCase());
}

export const shipmentSchema = z
  .object({
    carrier: textSchema(2, limits.titleLength).transform((name) => knownCarrier(name) ?? name),
    /** The server numbers a delivery by hand. */
    trackingNo: textSchema(0, 60)
      .nullish()
      .transform((typed) =>
        plainDigits(typed ?? '')
          .toUpperCase()
          .replace(/\s/g, ''),
      ),
  })
  .refine(({ carrier, trackingNo }) => carrier === 'hand' || trackingNo !== '', {
    ...problem('required'),
    path: ['trackingNo'],
  });
export type Shipment = z.infer<typeof shipmentSchema>;

const posteLanguages: Record<Locale, string> = { fr: 'fr', ar: 'ar', en: 'an' };

export function trackingLink({ carrier, trackingNo }: Shipment, locale: Locale): string | null {
  const number = encodeURIComponent(trackingNo);
  if (carrier === 'aramex') return `https://www.aramex.com/track/results?ShipmentNumber=${number}`;
  if (carrier !== 'poste') return null;
  return `http://www.rapidposte.poste.tn/${posteLanguages[locale]}/Item_Events.asp?ItemId=${number}`;
}
