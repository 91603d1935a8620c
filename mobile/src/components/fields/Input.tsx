import { hasArabicLetters } from '@yedina/contract/direction';
import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { useDictation, type Dictating } from '../../hooks/dictation';
import { useLanguageOf, useSpokenForm } from '../../hooks/feedback';
import { phrase } from '../../lib/sentences';
import { useDevice } from '../../providers/runtime-context';
import { themedStyles, useTheme } from '../../theme/styles';
import { radius } from '../../theme/theme';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Row, Stack } from '../layout/Stack';
import { Notice } from '../states/Notice';

type NativeProps =
  | 'placeholder'
  | 'multiline'
  | 'inputMode'
  | 'autoComplete'
  | 'autoCapitalize'
  | 'enterKeyHint'
  | 'onSubmitEditing'
  | 'maxLength';

export interface InputProps extends Pick<TextInputProps, NativeProps> {
  label: string;
  value: string;
  onChange: (text: string) => void;
  error?: string;
  /** Given for prose, which gets a microphone that stops at this length. */
  dictationLimit?: number;
  /** An IBAN, a phone or a reference: left to right, and never corrected. */
  isCode?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

/** The one text box of the app, and so the one place where dictation happens. */
export function Input({
  label,
  value,
  onChange,
  error,
  dictationLimit,
  isCode,
  before,
  after,
  ...native
}: InputProps): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const styles = useStyles();
  const [hasFocus, setHasFocus] = useState(false);
  const dictating = useDictation(value, dictationLimit ?? 0, onChange);
  const { isRightToLeft } = useDevice().display;
  const fontFamily = hasArabicLetters(value || (native.placeholder ?? ''))
    ? 'arabic-regular'
    : 'latin-regular';

  return (
    <Stack gap={4}>
      <Row
        gap={0}
        alignsTops={native.multiline}
        style={[
          styles.box,
          (hasFocus || dictating.isListening) && styles.focused,
          Boolean(error) && styles.faulty,
        ]}
      >
        {before}
        <TextInput
          {...native}
          aria-label={label}
          accessibilityLanguage={useLanguageOf(label)}
          // Once a box holds text, TalkBack reads that in place of its label.
          accessibilityHint={useSpokenForm()(
            phrase(Platform.OS === 'android' && value && label, error),
          )}
          value={value}
          onChangeText={onChange}
          onFocus={() => setHasFocus(true)}
          onBlur={() => setHasFocus(false)}
          readOnly={dictating.isListening}
          autoCorrect={!isCode}
          placeholderTextColor={colours.soft}
          style={[
            styles.input,
            { fontFamily, textAlign: isRightToLeft ? 'right' : 'left' },
            native.multiline && styles.multiline,
            isCode && styles.code,
          ]}
        />
        {after}
        {dictationLimit !== undefined && (
          <IconButton
            icon="mic"
            label={t(dictating.isListening ? 'voice.stopDictating' : 'voice.dictate', { label })}
            onPress={dictating.toggle}
            isActive={dictating.isListening}
          />
        )}
      </Row>
      <DictationProblem problem={dictating.problem} />
    </Stack>
  );
}

function DictationProblem({ problem }: Pick<Dictating, 'problem'>): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  if (!problem) return null;
  return (
    <>
      <Notice tone="warning" isAnnounced>
        {t(`voice.dictation_${problem}`)}
      </Notice>
      {problem === 'denied' && (
        <Button
          kind="quiet"
          label={t('common.openPhoneSettings')}
          onPress={() => void links.openPhoneSettings()}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(({ colours, borderWidth, target }) => ({
  // The padding makes up the border's width, so that focus moves nothing.
  box: {
    padding: 2 - borderWidth,
    borderRadius: radius.field,
    borderWidth,
    borderColor: colours.fieldBorder,
    backgroundColor: colours.card,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colours.bronze },
  faulty: { padding: 0, borderWidth: 2, borderColor: colours.error },
  input: {
    flex: 1,
    minWidth: target,
    minHeight: target,
    paddingHorizontal: 12,
    paddingVertical: 8,
    fontSize: 16,
    color: colours.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 112, paddingVertical: 12, textAlignVertical: 'top' },
  code: { direction: 'ltr', writingDirection: 'ltr' },
}));
