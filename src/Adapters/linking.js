import {Linking} from 'react-native';

export const linking = {
  /** Rejects when no installed app handles `url`. */
  openUrl: url => Linking.openURL(url),

  /** Calls `listener(url)` for the link that launched the app, and for each later one. */
  subscribe(listener) {
    Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
