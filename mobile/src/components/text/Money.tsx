import { formatMoney } from '@yedina/contract/money';
import type { ReactNode } from 'react';
import { useLocale } from '../../providers/runtime-context';
import { Row } from '../layout/Stack';
import { Text, type TextProps } from './Text';

export function Money({
  millimes,
  ...look
}: { millimes: number } & Omit<TextProps, 'children'>): ReactNode {
  return <Text {...look}>{formatMoney(millimes, useLocale())}</Text>;
}

interface MoneyLineProps {
  label: string;
  millimes: number;
  isTotal?: boolean;
}

/** A label and its amount, which a screen reader hears together. */
export function MoneyLine({ label, millimes, isTotal }: MoneyLineProps): ReactNode {
  return (
    <Row accessible isSpread wraps gap={8}>
      <Text
        variant={isTotal ? 'strong' : 'body'}
        tone={isTotal ? 'ink' : 'soft'}
        style={{ flexGrow: 1, flexBasis: '40%' }}
      >
        {label}
      </Text>
      <Money millimes={millimes} variant={isTotal ? 'lead' : 'body'} />
    </Row>
  );
}
