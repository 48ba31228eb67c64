import { useRef } from 'react';
import { WebView } from 'react-native-webview';

/** @param {import('./types').HostedPageProps} props */
export function HostedPage({ url, onLoad, onError, style }) {
  // The WebView also reports a load for the body of an HTTP error response.
  const failedUrlRef = useRef(null);

  function handleLoad() {
    if (failedUrlRef.current !== url) {
      onLoad();
    }
  }

  function handleError() {
    failedUrlRef.current = url;
    onError();
  }

  return (
    <WebView
      source={{ uri: url }}
      containerStyle={style}
      incognito
      nestedScrollEnabled
      onLoad={handleLoad}
      onError={handleError}
      onHttpError={handleError}
      onContentProcessDidTerminate={handleError}
      onRenderProcessGone={handleError}
    />
  );
}
