import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation, useTelling } from '../../hooks/feedback';
import { describeFailure } from '../../lib/describe-failure';
import { refusalCodeOf } from '../../services/call-failure';
import { Button } from '../controls/Button';
import { FailureNotice, Notice } from '../states/Notice';
import { Text } from '../text/Text';
import { Dialog } from './Dialog';

export interface ConfirmDialogProps {
  title: string;
  /** What will happen. */
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  worksOffline?: boolean;
  /** Closing would lose it, and so has to be asked for twice. */
  hasTyping?: boolean;
  /** Shown once it has worked. */
  doneText?: string;
  /** Giving `false` keeps the dialog open, as does a failure, which is shown in it. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

/** Someone else has acted meanwhile. The refresh that follows takes the dialog's button away. */
const overtaken = ['wrong_status', 'already_sent', 'already_decided', 'shop_moved_on'];

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  worksOffline,
  hasTyping,
  doneText,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const showDone = useConfirmation();
  const tell = useTelling();
  const [isLeaving, setIsLeaving] = useState(false);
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
      if (overtaken.includes(refusalCodeOf(error) ?? '')) {
        tell(describeFailure(error, t));
        onClose();
      } else setFailure(error);
    } finally {
      setIsBusy(false);
    }
  }

  function close(): void {
    // The request would go on, with nowhere to show its failure.
    if (isBusy) return;
    if (hasTyping && !isLeaving) setIsLeaving(true);
    else onClose();
  }

  return (
    <Dialog title={title} closeLabel={isLeaving ? t('common.leave') : undefined} onClose={close}>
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
      {isLeaving && (
        <Notice tone="warning" isAnnounced>
          {t('common.leaveMessage')}
        </Notice>
      )}
    </Dialog>
  );
}
