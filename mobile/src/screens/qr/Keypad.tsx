import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tappable } from '../../components/controls/Tappable';
import { Row, Stack } from '../../components/layout/Stack';
import { Icon } from '../../components/pictures/Icon';
import { Text } from '../../components/text/Text';
import type { Key } from '../../lib/keypad';
import { cardSurface, themedStyles } from '../../theme/styles';

const rows: Key[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  [',', '0', 'erase'],
];

export function Keypad({ onKey }: { onKey: (key: Key) => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const labels: Partial<Record<Key, string>> = { ',': t('qr.decimalKey'), erase: t('qr.eraseKey') };
  return (
    <Stack gap={8} style={styles.keypad}>
      {rows.map((keys) => (
        <Row key={keys.join()} gap={8} style={styles.row}>
          {keys.map((key) => (
            <Tappable
              key={key}
              label={labels[key] ?? key}
              onPress={() => onKey(key)}
              style={styles.key}
            >
              {key === 'erase' ? (
                <Icon name="delete" size={26} />
              ) : (
                <Text variant="figure">{key === ',' ? t('money.decimalMark') : key}</Text>
              )}
            </Tappable>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles((theme) => ({
  // Laid out like a telephone's, in every language.
  keypad: { flexGrow: 1, direction: 'ltr' },
  row: { flexGrow: 1, alignItems: 'stretch' },
  key: { ...cardSurface(theme), flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
