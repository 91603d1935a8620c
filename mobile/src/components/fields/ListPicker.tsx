import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../providers/runtime-context';
import { themedStyles, useTheme } from '../../theme/styles';
import { radius } from '../../theme/theme';
import type { Choice } from '../controls/Chips';

interface ListPickerProps<Value> {
  label: string;
  choices: Choice<Value>[];
  chosen: Value | null;
  onChoose: (value: Value) => void;
}

/** The phone's own picker, for a list too long for chips. */
export function ListPicker<Value extends string>({
  label,
  choices,
  chosen,
  onChoose,
}: ListPickerProps<Value>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const fontFamily = useLocale() === 'ar' ? 'arabic-regular' : 'latin-regular';
  return (
    <View style={styles.box}>
      <Picker<Value | ''>
        accessibilityLabel={label}
        prompt={label}
        selectedValue={chosen ?? ''}
        onValueChange={(value) => value !== '' && onChoose(value)}
        dropdownIconColor={useTheme().colours.ink}
        style={[styles.picker, { fontFamily }]}
        itemStyle={[styles.item, { fontFamily }]}
      >
        <Picker.Item value="" label={t('common.choose')} enabled={chosen === null} />
        {choices.map((choice) => (
          <Picker.Item key={choice.value} value={choice.value} label={choice.label} />
        ))}
      </Picker>
    </View>
  );
}

const useStyles = themedStyles(({ colours, borderWidth, target }) => ({
  box: {
    paddingHorizontal: 8,
    borderRadius: radius.field,
    borderWidth,
    borderColor: colours.fieldBorder,
    backgroundColor: colours.card,
  },
  picker: {
    minHeight: target,
    minWidth: target,
    borderWidth: 0,
    fontSize: 16,
    color: colours.ink,
    backgroundColor: 'transparent',
  },
  item: { minHeight: target, minWidth: target, fontSize: 18, color: colours.ink },
}));
