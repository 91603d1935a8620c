import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { ReasonDialog } from '../../components/dialogs/ReasonDialog';

/** A ruling against someone takes a reason, which they will read. */
const isAgainst = {
  verify: false,
  reinstate: false,
  restore: false,
  refuse: true,
  suspend: true,
  hide: true,
};

interface RulingButtonProps {
  ruling: keyof typeof isAgainst;
  /** Of the shop or the product. */
  name: string;
  onRule: (reason: string) => Promise<unknown>;
}

export function RulingButton({ ruling, name, onRule }: RulingButtonProps): ReactNode {
  const { t } = useTranslation();
  const label = t(`moderator.${ruling}`);
  const dialog = {
    title: label,
    message: t(`moderator.about_${ruling}`, { name }),
    confirmLabel: t('common.confirm'),
    doneText: t('common.done'),
  };
  return (
    <DialogButton
      key={ruling}
      kind={isAgainst[ruling] ? 'danger' : 'main'}
      label={label}
      subject={name}
      needsNetwork
    >
      {(close) =>
        isAgainst[ruling] ? (
          <ReasonDialog {...dialog} isDestructive onAnswer={onRule} onClose={close} />
        ) : (
          <ConfirmDialog {...dialog} onConfirm={() => onRule('')} onClose={close} />
        )
      }
    </DialogButton>
  );
}
