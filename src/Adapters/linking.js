import {Linking, Platform} from 'react-native';

export const linking = {
  /** Rejects when no installed app handles `url`. */
  async openUrl(url) {
    try {
      await Linking.openURL(url);
    } catch (error) {
      // iOS can report a declined confirmation to call as a failure.
      const isDeclinedCall =
        Platform.OS === 'ios' &&
        url.startsWith('tel:') &&
        (await Linking.canOpenURL(url));
      if (!isDeclinedCall) {
        throw error;
      }
    }
  },

  /** Calls `listener(url)` for the link that launched the app, and for each later one. */
  subscribe(listener) {
    Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
