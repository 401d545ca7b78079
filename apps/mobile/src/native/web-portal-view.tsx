import { useRef } from 'react';
import { WebView, type WebViewNavigation } from 'react-native-webview';

import { isHttpUrl, type PortalViewProps } from '~/services';

// WebView hands a URL outside this list to the system, without calling the handler below.
const ALL_ORIGINS = ['*'];

export function WebPortalView({ url, returnUrl, onReturn, onError }: PortalViewProps) {
  const hasLoadedPage = useRef(false);
  const hasReturned = useRef(false);

  function shouldStartLoad(request: WebViewNavigation): boolean {
    if (!request.url.startsWith(returnUrl)) {
      return isHttpUrl(request.url) || request.url.startsWith('about:');
    }
    if (!hasReturned.current) {
      hasReturned.current = true;
      onReturn(request.url);
    }
    return false;
  }

  function handleError(): void {
    // Cancelling the return navigation can itself be reported as an error.
    if (!hasReturned.current) onError();
  }

  function handleHttpError(statusCode: number): void {
    // A login form can answer a wrong password with a 4xx status, and the user tries again there.
    if (statusCode >= 500 || !hasLoadedPage.current) handleError();
  }

  return (
    <WebView
      source={{ uri: url }}
      incognito
      startInLoadingState
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onError={handleError}
      onHttpError={({ nativeEvent }) => handleHttpError(nativeEvent.statusCode)}
      onLoad={() => {
        hasLoadedPage.current = true;
      }}
      onContentProcessDidTerminate={handleError}
      onRenderProcessGone={handleError}
    />
  );
}
