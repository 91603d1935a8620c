import { categories, type Category } from '@yedina/contract/product';
import { useTranslation } from 'react-i18next';
import type { Choice } from '../controls/Chips';
import { CategoryMotif } from '../pictures/CategoryMotif';

export function useCategoryChoices(): Choice<Category>[] {
  const { t } = useTranslation();
  return categories.map((value) => ({
    value,
    label: t(`categories.${value}`),
    picture: <CategoryMotif category={value} />,
  }));
}
