import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReading } from '../../hooks/read-aloud';
import { Dialog } from '../dialogs/Dialog';
import { Text } from '../text/Text';
import { IconButton } from './IconButton';

export function ReadAloud({
  text,
  isSpokenAtOnce,
}: {
  text: string;
  isSpokenAtOnce?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { isReading, missingVoice, toggle, dismissProblem } = useReading(text, isSpokenAtOnce);
  return (
    <>
      <IconButton
        icon={isReading ? 'square' : 'volume-2'}
        label={t(isReading ? 'voice.stopReading' : 'voice.readAloud')}
        onPress={toggle}
        isFilled
        isActive={isReading}
      />
      {missingVoice && (
        <Dialog
          title={t(`voice.missing_${missingVoice}`)}
          closeLabel={t('common.close')}
          onClose={dismissProblem}
        >
          <Text>{t('voice.howToInstall')}</Text>
        </Dialog>
      )}
    </>
  );
}
