import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { themedStyles } from '../../theme/styles';
import { pageMargin, radius } from '../../theme/theme';
import { Row } from '../layout/Stack';
import { Text } from '../text/Text';
import { Tappable } from './Tappable';

export interface Choice<Value> {
  value: Value;
  label: string;
  picture?: ReactNode;
}

interface ChipsProps<Value> {
  /** What is being chosen. */
  label: string;
  choices: Choice<Value>[];
  chosen: Value;
  onChoose: (value: Value) => void;
  /** `line` runs off the screen's edge and scrolls; the others wrap. */
  layout?: 'wrap' | 'centre' | 'line';
  /** Underlined words, for a second row of choices under a first. */
  isQuiet?: boolean;
}

/** One choice among a few. */
export function Chips<Value>({
  label,
  choices,
  chosen,
  onChoose,
  layout = 'wrap',
  isQuiet,
}: ChipsProps<Value>): ReactNode {
  const styles = useStyles();
  const chosenTone = isQuiet ? 'bronze' : 'inverse';
  const chosenStyle = isQuiet ? styles.underlined : styles.chosen;
  const chips = (
    <Row
      role="radiogroup"
      aria-label={label}
      gap={8}
      wraps={layout !== 'line'}
      isCentred={layout === 'centre'}
    >
      {choices.map(({ value, label: name, picture }) => (
        <Tappable
          key={name}
          role="radio"
          label={name}
          aria-checked={value === chosen}
          onPress={() => onChoose(value)}
          style={[isQuiet ? styles.word : styles.chip, value === chosen && chosenStyle]}
        >
          {picture}
          <Text variant="label" tone={value === chosen ? chosenTone : 'ink'}>
            {name}
          </Text>
        </Tappable>
      ))}
    </Row>
  );

  if (layout !== 'line') return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
      contentContainerStyle={styles.lineContent}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colours, borderWidth }) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    borderRadius: radius.pill,
    borderWidth,
    borderColor: colours.gold,
    backgroundColor: colours.card,
  },
  chosen: { backgroundColor: colours.bronze, borderColor: colours.bronze },
  word: {
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  underlined: { borderColor: colours.bronze },
  line: { flexGrow: 0, marginHorizontal: -pageMargin },
  lineContent: { paddingHorizontal: pageMargin },
}));
