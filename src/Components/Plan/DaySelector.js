import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {formatDay} from '../../Services/formatting';
import {getTripDay} from '../../Services/Plan/tripDates';
import {RADII, SPACING} from '../../Theme/layout';
import {SEGMENT_VARIANTS, Segment, TRACK_PADDING} from '../Common/Segment';

/** The days of a trip as tabs on one line, which scrolls when they lack room. */
export function DaySelector({
  itinerary,
  dayIndex,
  onChange,
  variant = 'plain',
}) {
  const {language} = useLocale();
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const [contentWidth, setContentWidth] = useState(0);
  const {track} = SEGMENT_VARIANTS[variant];
  const tabWidth = contentWidth / itinerary.days.length;
  const formatTab = index =>
    ['shortWeekday', 'dayOfMonth']
      .map(formatName =>
        formatDay(getTripDay(itinerary, index), language, formatName),
      )
      .join(' ');

  useEffect(() => {
    // The previous day stays in view.
    scrollRef.current.scrollTo({
      x: Math.max(dayIndex - 1, 0) * tabWidth,
      animated: !isMotionReduced,
    });
  }, [dayIndex, isMotionReduced, tabWidth]);

  return (
    <ScrollView
      ref={scrollRef}
      role="tablist"
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={setContentWidth}
      style={[styles.track, {backgroundColor: colors[track]}]}
      contentContainerStyle={styles.tabs}>
      {itinerary.days.map((_, index) => (
        <Segment
          key={index}
          label={formatTab(index)}
          variant={variant}
          isSelected={index === dayIndex}
          onPress={() => onChange(index)}
          style={styles.tab}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  track: {flexGrow: 0, flexShrink: 0, borderRadius: RADII.sheet},
  tabs: {flexGrow: 1, padding: TRACK_PADDING},
  tab: {minWidth: 76, paddingHorizontal: SPACING.md},
});
