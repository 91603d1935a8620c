import { mark } from '@yedina/contract/brand';
import type { Category } from '@yedina/contract/product';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/styles';

const motifs: Record<Category, string> = {
  jewelry: 'M27 38Q29 66 50 70 71 66 73 38M50 70 61 85 50 101 39 85Z',
  bags: 'M25 62H75L68 99H32ZM37 62C37 30 63 30 63 62M29 80H71',
  home_decor: 'M50 24V34M36 52 50 34 64 52ZM36 52 30 72 39 98H61L70 72 64 52M50 66V84',
  textiles: 'M30 36H70V92H30ZM50 50 60 64 50 78 40 64ZM34 92V102M50 92V102M66 92V102',
  pottery: 'M38 34H62M42 34V46C20 58 26 84 40 100H60C74 84 80 58 58 46V34M29 71H71',
  gifts: 'M27 58H73V98H27ZM50 58V98M50 58C26 54 36 28 50 56 64 28 74 54 50 58',
};

/** A category's own drawing, in a medina door. */
export function CategoryMotif({ category }: { category: Category }): ReactNode {
  const { bronze, gold, inset } = useTheme().colours;
  return (
    <Svg width={27} height={32} viewBox="-3 -3 106 126">
      <Path d={mark.arch} fill={inset} stroke={gold} strokeWidth={4} />
      <Path
        d={motifs[category]}
        fill="none"
        stroke={bronze}
        strokeWidth={5.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
