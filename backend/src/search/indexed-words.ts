import { governorateName } from '@yedina/contract/governorates';
import { locales } from '@yedina/contract/locale';
import { categoryNames, type ProductDetails } from '@yedina/contract/product';
import type { Shop } from '@yedina/contract/shop';
import { searchWordsOf } from './words';

export type SearchableShop = Pick<Shop, 'name' | 'associationName' | 'governorate'>;
export type SearchableProduct = Pick<ProductDetails, 'title' | 'description' | 'category'>;

function namesOf({ name, associationName, governorate }: SearchableShop): string[] {
  return [name, associationName, ...locales.map((locale) => governorateName(governorate, locale))];
}

export function shopWordsOf(shop: SearchableShop): string {
  return searchWordsOf(...namesOf(shop)).join(' ');
}

export function productWordsOf(
  { title, description, category }: SearchableProduct,
  shop: SearchableShop,
): { titleWords: string; allWords: string } {
  return {
    titleWords: searchWordsOf(title).join(' '),
    allWords: searchWordsOf(
      title,
      description,
      ...Object.values(categoryNames[category]),
      ...namesOf(shop),
    ).join(' '),
  };
}
