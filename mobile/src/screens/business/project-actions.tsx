import type { Project } from '@yedina/contract/project';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { ReasonDialog } from '../../components/dialogs/ReasonDialog';
import { Footer } from '../../components/layout/Screen';
import { useMoveProject } from '../../hooks/projects';
import { useStack } from '../../navigation/hooks';

const mainActions = [
  { action: 'quote', screen: 'QuoteForm', icon: 'file-text' },
  { action: 'accept', screen: 'AcceptQuote', icon: 'check' },
  { action: 'post-milestone', screen: 'MilestoneForm', icon: 'camera' },
] as const;

export function MainAction({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const { orderId, order, party, status } = project;
  const main = mainActions.find(({ action }) => project.actions.includes(action));

  if (main) {
    const label = t(
      main.action === 'quote' && status === 'quoted'
        ? 'projects.do_requote'
        : `projects.do_${main.action}`,
    );
    return (
      <Footer>
        <Button
          icon={main.icon}
          label={label}
          onPress={() => stack.navigate(main.screen, { projectId: project.id })}
        />
      </Footer>
    );
  }
  const awaitsBuyer = order?.status === 'awaiting_payment' || order?.status === 'shipped';
  if (party !== 'buyer' || !orderId || !awaitsBuyer) return null;
  return (
    <Footer>
      <Button
        icon="package"
        label={t('qr.seeOrder')}
        onPress={() => stack.navigate('Order', { orderId })}
      />
    </Footer>
  );
}

export function OtherActions({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const moving = useMoveProject(project.id);
  const action = project.actions.find((allowed) => allowed === 'decline' || allowed === 'cancel');
  if (!action) return null;
  return (
    <DialogButton kind="danger" icon="x" label={t(`projects.do_${action}`)} needsNetwork>
      {(close) => (
        <ReasonDialog
          title={t(`projects.do_${action}`)}
          message={t('projects.endingIsFinal')}
          confirmLabel={t('common.confirm')}
          doneText={t('common.done')}
          isOptional
          isDestructive
          onAnswer={(note) => moving.mutateAsync({ action, note })}
          onClose={close}
        />
      )}
    </DialogButton>
  );
}
