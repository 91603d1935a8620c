import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/styles';

/** What surrounds every screen, and a full-screen dialog: clear of the status bar and keyboard. */
export function Frame({ children }: { children: ReactNode }): ReactNode {
  const { colours } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    // Android too: an app drawn edge to edge is no longer resized for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the room kept for that can go under it.
      keyboardVerticalOffset={-bottom}
      style={{ flex: 1, paddingTop: top, backgroundColor: colours.page }}
    >
      <StatusBar barStyle="dark-content" />
      {children}
    </KeyboardAvoidingView>
  );
}
