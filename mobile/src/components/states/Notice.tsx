import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/feedback';
import { describeFailure } from '../../lib/describe-failure';
import { useDevice } from '../../providers/runtime-context';
import { themedStyles, useTheme } from '../../theme/styles';
import { radius } from '../../theme/theme';
import { Row } from '../layout/Stack';
import { Icon } from '../pictures/Icon';
import { Text } from '../text/Text';

const icons = {
  soft: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  error: 'alert-circle',
} as const;

interface NoticeProps {
  tone?: keyof typeof icons;
  /** For what appears in answer to something that the user did. */
  isAnnounced?: boolean;
  children: string;
}

export function Notice({ tone = 'soft', isAnnounced, children }: NoticeProps): ReactNode {
  const { colours } = useTheme();
  useAnnouncement(isAnnounced ? children : null);
  return (
    <Row
      accessible
      role={tone === 'error' ? 'alert' : undefined}
      alignsTops
      gap={8}
      style={[useStyles().notice, tone !== 'soft' && { borderColor: colours[tone] }]}
    >
      <Icon name={icons[tone]} tone={tone} size={20} />
      <Text variant="small" tone={tone === 'error' ? 'error' : 'ink'}>
        {children}
      </Text>
    </Row>
  );
}

/** Says why something failed, and stays until the next try. Nothing when `error` is null. */
export function FailureNotice({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  useEffect(() => {
    if (error) haptics.failure();
  }, [error, haptics]);

  if (!error) return null;
  return (
    <Notice tone="error" isAnnounced>
      {describeFailure(error, t)}
    </Notice>
  );
}

const useStyles = themedStyles(({ colours, borderWidth }) => ({
  notice: {
    padding: 12,
    borderRadius: radius.field,
    borderWidth,
    borderColor: colours.cardBorder,
    backgroundColor: colours.inset,
  },
}));
