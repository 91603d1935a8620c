import { leftToRight } from '@yedina/contract/direction';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../hooks/feedback';
import { useDevice } from '../../providers/runtime-context';
import { IconButton } from '../controls/IconButton';
import { Row, Stack } from '../layout/Stack';
import { Text } from './Text';

/** A value under its label, which a screen reader hears together. */
export function Detail({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Stack accessible gap={0}>
      <Text variant="small" tone="soft">
        {label}
      </Text>
      <Text variant="strong">{value}</Text>
    </Stack>
  );
}

interface CopyableProps {
  label: string;
  /** Exactly what goes to the clipboard. */
  value: string;
  shown?: string;
}

export function CopyableDetail({
  label,
  value,
  shown = leftToRight(value),
}: CopyableProps): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const confirm = useConfirmation();

  async function copy(): Promise<void> {
    await device.copyText(value);
    confirm(t('common.copied', { label }));
  }

  return (
    <Row>
      <Stack grows>
        <Detail label={label} value={shown} />
      </Stack>
      <IconButton
        icon="copy"
        label={t('common.copy', { label })}
        onPress={() => void copy()}
        isFilled
      />
    </Row>
  );
}
