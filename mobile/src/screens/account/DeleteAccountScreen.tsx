import {
  optionalIbanSchema,
  recordKeepingYears,
  type OpenMatters,
} from '@yedina/contract/deletion';
import { mattersToTell } from '@yedina/contract/deletion-texts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/controls/Button';
import { ReadAloud } from '../../components/controls/ReadAloud';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { TextField } from '../../components/fields/TextField';
import { Body } from '../../components/layout/Body';
import { Card } from '../../components/layout/Card';
import { Footer, Screen } from '../../components/layout/Screen';
import { Row } from '../../components/layout/Stack';
import { Loaded } from '../../components/states/Loaded';
import { Notice } from '../../components/states/Notice';
import { Text } from '../../components/text/Text';
import { useCheckedForm } from '../../hooks/forms';
import { useDeleteAccount, useOpenMatters } from '../../hooks/privacy';
import { sentences } from '../../lib/sentences';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.deleteTitle')}>
      <Loaded query={useOpenMatters()}>{(matters) => <Deletion matters={matters} />}</Loaded>
    </Screen>
  );
}

const deletionFormSchema = z.object({ iban: optionalIbanSchema });

function Deletion({ matters }: { matters: OpenMatters }): ReactNode {
  const { t } = useTranslation();
  const form = useCheckedForm(deletionFormSchema, { iban: '' });
  const isOwedRefund = matters.refundsNeedingIban > 0;
  const deleting = useDeleteAccount();
  const [request, setRequest] = useState<z.output<typeof deletionFormSchema> | null>(null);

  return (
    <>
      <Body>
        <Consequences matters={matters} />
        {(isOwedRefund || matters.transfersUnderWay > 0) && (
          <Card>
            <TextField
              control={form.control}
              name="iban"
              label={t('money.ribOrIban')}
              help={t(isOwedRefund ? 'privacy.ibanWhy' : 'privacy.ibanInCase')}
              autoCapitalize="characters"
              isCode
            />
          </Card>
        )}
      </Body>
      <Footer>
        <Button
          kind="danger"
          icon="trash-2"
          label={t('privacy.deleteAccount')}
          onPress={() => void form.handleSubmit((checked) => setRequest(checked))()}
          needsNetwork
        />
      </Footer>
      {request && (
        <ConfirmDialog
          title={t('privacy.lastQuestion')}
          message={t('privacy.noWayBack')}
          confirmLabel={t('privacy.deleteForGood')}
          doneText={t('privacy.deleted')}
          isDestructive
          onConfirm={() => deleting.mutateAsync(request.iban)}
          onClose={() => setRequest(null)}
        >
          {isOwedRefund && !request.iban && <Notice tone="warning">{t('privacy.ibanWhy')}</Notice>}
        </ConfirmDialog>
      )}
    </>
  );
}

function Consequences({ matters }: { matters: OpenMatters }): ReactNode {
  const { t } = useTranslation();
  const open = mattersToTell(matters).map((matter) =>
    t(`openMatters.${matter}`, { number: matters[matter] }),
  );
  const kept = t('privacy.keptMessage', { years: recordKeepingYears });

  return (
    <>
      <Card gap={4}>
        <Row isSpread>
          <Text variant="heading" isHeading>
            {t('privacy.goes')}
          </Text>
          <ReadAloud
            text={sentences(
              t('privacy.goes'),
              t('privacy.goesMessage'),
              ...open,
              t('privacy.kept'),
              kept,
            )}
          />
        </Row>
        <Text>{t('privacy.goesMessage')}</Text>
      </Card>
      <Card title={t('privacy.open')} gap={8}>
        {open.map((matter) => (
          <Notice key={matter} tone="warning">
            {matter}
          </Notice>
        ))}
        {open.length === 0 && <Text>{t('privacy.nothingOpen')}</Text>}
      </Card>
      <Card title={t('privacy.kept')} gap={4}>
        <Text>{kept}</Text>
      </Card>
    </>
  );
}
