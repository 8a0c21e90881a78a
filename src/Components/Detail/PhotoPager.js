import {useState} from 'react';
import {FlatList, StyleSheet, View, useWindowDimensions} from 'react-native';

/** Full-width pages, one per photo. `onIndexChange` follows the page in view. */
export function PhotoPager({
  photos,
  initialIndex = 0,
  renderPhoto,
  onIndexChange,
}) {
  const {width} = useWindowDimensions();
  const [height, setHeight] = useState(0);

  function handleScroll({nativeEvent}) {
    const index = Math.round(nativeEvent.contentOffset.x / width);
    onIndexChange(Math.min(Math.max(index, 0), photos.length - 1));
  }

  return (
    <FlatList
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      data={photos}
      initialNumToRender={1}
      windowSize={3}
      initialScrollIndex={initialIndex}
      getItemLayout={(_, index) => ({
        index,
        length: width,
        offset: width * index,
      })}
      keyExtractor={(_, index) => String(index)}
      renderItem={({item, index}) => (
        <View style={{width, height}}>{renderPhoto(item, index)}</View>
      )}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      onScroll={handleScroll}
      scrollEventThrottle={32}
      style={styles.pager}
    />
  );
}

const styles = StyleSheet.create({
  pager: {flex: 1},
});
