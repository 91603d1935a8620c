import { use, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, View, type HostInstance } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../../providers/runtime-context';
import { themedStyles } from '../../theme/styles';
import { pageMargin, radius } from '../../theme/theme';
import { Button } from '../controls/Button';
import { FocusMemory, focusSoon } from '../layout/focus-memory';
import { Text } from '../text/Text';

interface DialogProps {
  title: string;
  closeLabel?: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is mounted. A stray tap beside it closes nothing, and so loses nothing. */
export function Dialog({ title, closeLabel, onClose, children }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { screenReader } = useDevice();
  const { top, bottom } = useSafeAreaInsets();
  const heading = useRef<HostInstance>(null);
  const opener = use(FocusMemory);

  useEffect(() => {
    const callOff = focusSoon(screenReader, heading);
    return () => {
      callOff();
      focusSoon(screenReader, opener);
    };
  }, [screenReader, opener]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={styles.scrim}
      >
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[styles.dialog, { marginTop: top + 8, marginBottom: bottom + 8 }]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <FocusMemory value={null}>
              <Text ref={heading} variant="title" isHeading>
                {title}
              </Text>
              {children}
              <Button kind="quiet" label={closeLabel ?? t('common.notNow')} onPress={onClose} />
            </FocusMemory>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colours, borderWidth }) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: 8,
    backgroundColor: colours.scrim,
  },
  dialog: {
    flexShrink: 1,
    borderRadius: radius.dialog,
    borderWidth,
    borderColor: colours.cardBorder,
    backgroundColor: colours.card,
  },
  content: { gap: 12, padding: pageMargin, paddingTop: 24, paddingBottom: 8 },
}));
