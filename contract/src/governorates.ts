import { z } from 'zod';
import type { Locale } from './locale';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** By English name. The capitals' coordinates are from GeoNames (geonames.org, CC BY 4.0). */
const governorateFacts = {
  Tunis: { fr: 'Tunis', ar: 'تونس', lat: 36.819, lng: 10.166 },
  Ariana: { fr: 'Ariana', ar: 'أريانة', lat: 36.86, lng: 10.193 },
  'Ben Arous': { fr: 'Ben Arous', ar: 'بن عروس', lat: 36.755, lng: 10.222 },
  Manouba: { fr: 'La Manouba', ar: 'منوبة', lat: 36.81, lng: 10.096 },
  Nabeul: { fr: 'Nabeul', ar: 'نابل', lat: 36.456, lng: 10.738 },
  Zaghouan: { fr: 'Zaghouan', ar: 'زغوان', lat: 36.403, lng: 10.143 },
  Bizerte: { fr: 'Bizerte', ar: 'بنزرت', lat: 37.274, lng: 9.874 },
  Beja: { fr: 'Béja', ar: 'باجة', lat: 36.726, lng: 9.182 },
  Jendouba: { fr: 'Jendouba', ar: 'جندوبة', lat: 36.501, lng: 8.78 },
  Kef: { fr: 'Le Kef', ar: 'الكاف', lat: 36.174, lng: 8.705 },
  Siliana: { fr: 'Siliana', ar: 'سليانة', lat: 36.085, lng: 9.371 },
  Kairouan: { fr: 'Kairouan', ar: 'القيروان', lat: 35.678, lng: 10.096 },
  Kasserine: { fr: 'Kasserine', ar: 'القصرين', lat: 35.168, lng: 8.837 },
  'Sidi Bouzid': { fr: 'Sidi Bouzid', ar: 'سيدي بوزيد', lat: 35.038, lng: 9.485 },
  Sousse: { fr: 'Sousse', ar: 'سوسة', lat: 35.825, lng: 10.637 },
  Monastir: { fr: 'Monastir', ar: 'المنستير', lat: 35.778, lng: 10.826 },
  Mahdia: { fr: 'Mahdia', ar: 'المهدية', lat: 35.505, lng: 11.062 },
  Sfax: { fr: 'Sfax', ar: 'صفاقس', lat: 34.741, lng: 10.76 },
  Gafsa: { fr: 'Gafsa', ar: 'قفصة', lat: 34.425, lng: 8.784 },
  Tozeur: { fr: 'Tozeur', ar: 'توزر', lat: 33.92, lng: 8.134 },
  Kebili: { fr: 'Kébili', ar: 'قبلي', lat: 33.704, lng: 8.969 },
  Gabes: { fr: 'Gabès', ar: 'قابس', lat: 33.881, lng: 10.098 },
  Medenine: { fr: 'Médenine', ar: 'مدنين', lat: 33.355, lng: 10.505 },
  Tataouine: { fr: 'Tataouine', ar: 'تطاوين', lat: 32.93, lng: 10.452 },
};

export type Governorate = keyof typeof governorateFacts;
export const governorates = Object.keys(governorateFacts) as [Governorate, ...Governorate[]];
export const governorateSchema = z.enum(governorates);

export function governorateName(governorate: Governorate, locale: Locale): string {
  return locale === 'en' ? governorate : governorateFacts[governorate][locale];
}

export function capitalOf(governorate: Governorate): Coordinates {
  const { lat, lng } = governorateFacts[governorate];
  return { lat, lng };
}

/** A suggestion only: borders do not run midway between capitals. */
export function nearestGovernorate(spot: Coordinates): Governorate {
  // At Tunisia's latitude a degree of longitude is this much shorter than one of latitude.
  const longitudeScale = 0.82;
  function distanceTo(governorate: Governorate): number {
    const { lat, lng } = governorateFacts[governorate];
    return Math.hypot(lat - spot.lat, (lng - spot.lng) * longitudeScale);
  }
  return governorates.reduce((nearest, other) =>
    distanceTo(other) < distanceTo(nearest) ? other : nearest,
  );
}
