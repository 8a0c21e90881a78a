import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {BusLineFacts} from '../../Components/Buses/BusLineFacts';
import {StopList} from '../../Components/Buses/StopList';
import {Notice} from '../../Components/Common/Notice';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {SegmentedControl} from '../../Components/Common/SegmentedControl';
import {NotFoundScreen} from '../../Components/Detail/NotFoundScreen';
import {useLocale} from '../../Hooks/useLocale';
import {selectBusLine} from '../../Reducers/listingSelectors';
import {formatFare} from '../../Services/buses';
import {formatSourceDate, joinDetails} from '../../Services/formatting';
import {SCREEN_MARGIN, SPACING} from '../../Theme/layout';

/** Route params: `lineId` and `directionIndex`. */
export function BusLineScreen({navigation, route: {params}}) {
  const locale = useLocale();
  const {t, language} = locale;
  const line = useSelector(state => selectBusLine(state, params.lineId));
  const direction = line?.directions[params.directionIndex];
  if (!direction) {
    return <NotFoundScreen />;
  }

  return (
    <Screen>
      <ScreenHeader
        title={line.title}
        subtitle={joinDetails(
          formatFare(line, locale),
          t('buses.asOf', {date: formatSourceDate(line.source.date, language)}),
        )}
      />
      <ScreenScroll isFullBleed>
        <View style={styles.route}>
          {line.directions.length > 1 && (
            <SegmentedControl
              options={line.directions.map(({title}, index) => ({
                value: index,
                label: title,
              }))}
              value={params.directionIndex}
              onChange={directionIndex =>
                navigation.setParams({directionIndex})
              }
            />
          )}
          {line.note && (
            <Notice icon="information-circle-outline" title={line.note} />
          )}
          <StopList key={params.directionIndex} direction={direction} />
        </View>
        <BusLineFacts line={line} direction={direction} />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  route: {gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN},
});
