import type { Certificate, Impact } from '@yedina/contract/certificate';
import { formatDay } from '@yedina/contract/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { Row, Stack } from '../../components/layout/Stack';
import { EmptyState } from '../../components/states/EmptyState';
import { FailureNotice } from '../../components/states/Notice';
import { InboxButton } from '../../components/subjects/header-buttons';
import { Money, MoneyLine } from '../../components/text/Money';
import { SectionHeading } from '../../components/text/SectionHeading';
import { StatusPill } from '../../components/text/StatusPill';
import { Text } from '../../components/text/Text';
import { makeCertificatePdf } from '../../flows/certificate-pdf';
import { useCertificates, useImpact } from '../../hooks/certificates';
import { useDeviceTask } from '../../hooks/device-task';
import { useConfirmation } from '../../hooks/feedback';
import { useOpenMain } from '../../navigation/hooks';
import { useLocale, useRuntime } from '../../providers/runtime-context';

export function CertificatesScreen(): ReactNode {
  const { t } = useTranslation();
  const openMain = useOpenMain();
  const query = useCertificates();
  const impact = useImpact().data;
  return (
    <Screen title={t('tabs.Certificates')} actions={<InboxButton />}>
      <PagedList
        query={query}
        header={impact && Boolean(query.data?.length) && <YearTotals impact={impact} />}
        renderItem={(certificate) => (
          <CertificateCard key={certificate.id} certificate={certificate} />
        )}
        empty={
          <EmptyState
            icon="award"
            title={t('certificates.emptyTitle')}
            message={t('certificates.emptyMessage')}
          >
            <Button label={t('market.browse')} onPress={() => openMain('Home')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

function YearTotals({ impact }: { impact: Impact }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack accessible isCentred gap={8} style={{ paddingBottom: 8 }}>
      <SectionHeading>{t('certificates.yearTitle', { year: impact.year })}</SectionHeading>
      <Money millimes={impact.amountMillimes} variant="figure" tone="bronze" align="center" />
      <Row wraps isCentred gap={8}>
        <StatusPill
          icon="gift"
          tone="soft"
          label={t('projects.pieces', { count: impact.itemsCount })}
        />
        <StatusPill
          icon="scissors"
          tone="soft"
          label={t('certificates.workshops', { count: impact.workshopCount })}
        />
      </Row>
    </Stack>
  );
}

const looks = {
  valid: { icon: 'award', tone: 'success' },
  void: { icon: 'x-circle', tone: 'error' },
} as const;
const deliveries = [
  { way: 'download', icon: 'download' },
  { way: 'share', icon: 'share-2' },
] as const;

function CertificateCard({ certificate }: { certificate: Certificate }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const confirm = useConfirmation();
  const state = certificate.isVoid ? 'void' : 'valid';
  const delivering = useDeviceTask(async (way: 'download' | 'share') => {
    const isDownloaded = await runtime.device.documents[way](
      await makeCertificatePdf(runtime, certificate),
    );
    if (isDownloaded) confirm(t('common.saved'));
  });

  return (
    <Card>
      <Stack accessible gap={4}>
        <Row isSpread wraps gap={8}>
          <StatusPill {...looks[state]} label={t(`certificates.${state}`)} />
          <Text variant="small" tone="soft">
            {certificate.number}
          </Text>
        </Row>
        <Text variant="heading">{certificate.shopName}</Text>
        <Text variant="small" tone="soft">
          {formatDay(certificate.issuedAt, useLocale())}
        </Text>
      </Stack>
      <MoneyLine
        label={t('projects.pieces', { count: certificate.itemsCount })}
        millimes={certificate.amountMillimes}
        isTotal
      />
      <FailureNotice error={delivering.error} />
      <Row wraps gap={8}>
        {deliveries.map(({ way, icon }) => (
          <Stack key={way} style={{ flexGrow: 1, flexShrink: 1 }}>
            <Button
              kind="plain"
              icon={icon}
              label={t(`certificates.${way}`)}
              subject={certificate.number}
              onPress={() => delivering.mutate(way)}
              isBusy={delivering.isPending}
            />
          </Stack>
        ))}
      </Row>
    </Card>
  );
}
