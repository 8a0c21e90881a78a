import {WebView as NativeWebView} from 'react-native-webview';

// The library hands any address outside this list to the system; `canLoadUrl` decides instead.
const ALL_ORIGINS = ['*'];
// YouTube refuses an embedded player whose request does not name the app by its identifier.
const HEADERS = {Referer: 'https://app.longtail'};

/** Shows `url`, and follows only the addresses that `canLoadUrl(url)` accepts. */
export function WebView({url, canLoadUrl, onLoad, onError, style}) {
  return (
    <NativeWebView
      source={{uri: url, headers: HEADERS}}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={request => canLoadUrl(request.url)}
      mixedContentMode="never"
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      onLoad={() => onLoad()}
      onError={() => onError()}
      onHttpError={() => onError()}
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
      style={style}
    />
  );
}
