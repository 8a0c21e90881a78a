import {useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useLocale} from '../../Hooks/useLocale';
import {formatDay} from '../../Services/formatting';
import {getTripDay} from '../../Services/Plan/tripDates';
import {RADII} from '../../Theme/layout';
import {SegmentedControl} from '../Common/SegmentedControl';

const MAX_FIXED_DAY_COUNT = 4;
const SCROLLING_DAY_WIDTH = 80;

export function DaySelector({itinerary, dayIndex, onChange, variant}) {
  const {language} = useLocale();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const options = itinerary.days.map((_, index) => {
    const day = getTripDay(itinerary, index);
    const parts = ['shortWeekday', 'dayOfMonth'].map(formatName =>
      formatDay(day, language, formatName),
    );
    return {value: index, label: parts.join(' ')};
  });
  const control = (
    <SegmentedControl
      variant={variant}
      options={options}
      value={dayIndex}
      onChange={onChange}
    />
  );

  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: (dayIndex - 1.5) * SCROLLING_DAY_WIDTH,
      animated: !isMotionReduced,
    });
  }, [dayIndex, isMotionReduced]);

  if (options.length <= MAX_FIXED_DAY_COUNT) {
    return control;
  }
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}>
      <View style={{width: options.length * SCROLLING_DAY_WIDTH}}>
        {control}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: {flexGrow: 0, borderRadius: RADII.sheet},
});
