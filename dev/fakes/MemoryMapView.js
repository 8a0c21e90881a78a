import {useImperativeHandle} from 'react';
import {Pressable, View} from 'react-native';

/** Jest's stand-in for the MapView adapter: markers become buttons, and nothing is drawn. */
export function MemoryMapView({ref, markers, onBoundsChange}) {
  useImperativeHandle(ref, () => ({fitBounds: onBoundsChange}));

  return (
    <View>
      {markers.map(({id, label, content, onPress}) => (
        <Pressable key={id} role="button" aria-label={label} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}
