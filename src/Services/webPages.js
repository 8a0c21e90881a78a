export function isHttpsUrl(url) {
  return /^https:\/\//i.test(url);
}

/** Players create empty frames, which load `about:blank` and make no request. */
export function canLoadInWebView(url) {
  return isHttpsUrl(url) || url === 'about:blank';
}
