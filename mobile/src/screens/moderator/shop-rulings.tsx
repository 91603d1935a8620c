import type { PrivateShop, Shop } from '@yedina/contract/shop';
import type { ReactNode } from 'react';
import { useRuleOnShop } from '../../hooks/shops';
import { RulingButton } from './RulingButton';

export function VerdictButtons({
  shop: { id, name, submittedAt },
}: {
  shop: PrivateShop;
}): ReactNode {
  const { mutateAsync: rule } = useRuleOnShop(id);
  return (
    <>
      <RulingButton
        ruling="verify"
        name={name}
        onRule={() => rule({ ruling: 'verify', submittedAt })}
      />
      <RulingButton
        ruling="refuse"
        name={name}
        onRule={(reason) => rule({ ruling: 'refuse', reason })}
      />
    </>
  );
}

export function SuspensionButton({ shop: { id, name, status } }: { shop: Shop }): ReactNode {
  const { mutateAsync: rule } = useRuleOnShop(id);
  if (status === 'suspended')
    return (
      <RulingButton ruling="reinstate" name={name} onRule={() => rule({ ruling: 'reinstate' })} />
    );
  return (
    <RulingButton
      ruling="suspend"
      name={name}
      onRule={(reason) => rule({ ruling: 'suspend', reason })}
    />
  );
}
