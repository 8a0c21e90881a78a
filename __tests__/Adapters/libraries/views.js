import {useEffect, useImperativeHandle} from 'react';
import {Pressable, View} from 'react-native';

function MapView({ref, onRegionChangeComplete, children}) {
  useImperativeHandle(ref, () => ({
    animateToRegion: region => onRegionChangeComplete(region),
  }));
  return <View>{children}</View>;
}

function Marker({accessibilityLabel, onPress, children}) {
  return (
    <Pressable aria-label={accessibilityLabel} onPress={onPress}>
      {children}
    </Pressable>
  );
}

export const MAPS_MOCK = {
  __esModule: true,
  default: MapView,
  Marker,
  Polyline: 'Polyline',
  UrlTile: 'UrlTile',
};

/** Returns a web view whose page turns out as the `webViewStatus` of `device` says. */
export function createWebViewMock(device) {
  return function WebView({onLoad, onError}) {
    useEffect(() => {
      const handlers = {loaded: onLoad, failed: onError};
      handlers[device.getState().webViewStatus]?.({nativeEvent: {}});
    }, [onLoad, onError]);
    return null;
  };
}
