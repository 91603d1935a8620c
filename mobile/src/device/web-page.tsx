import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

export interface WebPageProps {
  url: string;
  /** The page never loads this link; reaching it calls `onReturn`. */
  returnLink: string;
  onReturn: () => void;
  onFailure: () => void;
}

export function WebPage({ url, returnLink, onReturn, onFailure }: WebPageProps): ReactNode {
  function shouldLoad(request: { url: string }): boolean {
    if (request.url.startsWith(returnLink)) onReturn();
    // Any web host, since 3-D Secure visits the card's bank, but never another app.
    return /^(https?|about):/.test(request.url);
  }

  return (
    <WebView
      source={{ uri: url }}
      // A link left off this list would be handed to the system without our being asked.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={shouldLoad}
      onError={onFailure}
      onRenderProcessGone={onFailure}
      onContentProcessDidTerminate={onFailure}
      startInLoadingState
      incognito
    />
  );
}
