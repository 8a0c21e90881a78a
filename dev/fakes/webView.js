import {useEffect} from 'react';
import {StyleSheet, Text, View} from 'react-native';

/**
 * Stand-in for the WebView adapter: it names its address and never requests it.
 * The device's `webViewStatus` is the outcome: 'loaded', 'loading' or 'failed'.
 */
export function createFakeWebView(device) {
  return function FakeWebView({url, onLoad, onError, style}) {
    useEffect(() => {
      const {isAirplaneMode, webViewStatus} = device.getState();
      if (isAirplaneMode || webViewStatus === 'failed') {
        onError();
      } else if (webViewStatus === 'loaded') {
        onLoad();
      }
    }, [url, onLoad, onError]);

    return (
      <View style={[style, styles.page]}>
        <Text style={styles.text}>On a phone, this page plays here:</Text>
        <Text style={styles.text}>{url}</Text>
      </View>
    );
  };
}

const styles = StyleSheet.create({
  page: {justifyContent: 'center', gap: 8, padding: 24},
  text: {color: '#D3E9EA', textAlign: 'center'},
});
