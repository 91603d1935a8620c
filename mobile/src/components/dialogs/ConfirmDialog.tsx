import { useState, type ReactNode } from 'react';
import { useConfirmation } from '../../hooks/feedback';
import { Button } from '../controls/Button';
import { FailureNotice } from '../states/Notice';
import { Text } from '../text/Text';
import { Dialog } from './Dialog';

export interface ConfirmDialogProps {
  title: string;
  /** What will happen. */
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  worksOffline?: boolean;
  /** Shown once it has worked. */
  doneText?: string;
  /** Giving `false` keeps the dialog open, as does a failure, which is shown in it. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  worksOffline,
  doneText,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps): ReactNode {
  const showDone = useConfirmation();
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<unknown>(null);

  async function confirm(): Promise<void> {
    setIsBusy(true);
    setFailure(null);
    try {
      if ((await onConfirm()) === false) return;
      if (doneText) showDone(doneText);
      onClose();
    } catch (error) {
      setFailure(error);
    } finally {
      setIsBusy(false);
    }
  }

  return (
    <Dialog title={title} onClose={onClose}>
      {message && <Text>{message}</Text>}
      {children}
      <FailureNotice error={failure} />
      <Button
        kind={isDestructive ? 'danger' : 'main'}
        label={confirmLabel}
        onPress={() => void confirm()}
        isBusy={isBusy}
        needsNetwork={!worksOffline}
      />
    </Dialog>
  );
}
