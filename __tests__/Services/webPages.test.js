import {canLoadInWebView} from '../../src/Services/webPages';

test.each(['https://example.com/cam', 'about:blank'])(
  'web view loads %s',
  url => {
    expect(canLoadInWebView(url)).toBe(true);
  },
);

test.each(['http://example.com', 'intent://cam', 'data:text/html,https://'])(
  'web view refuses %s',
  url => {
    expect(canLoadInWebView(url)).toBe(false);
  },
);
