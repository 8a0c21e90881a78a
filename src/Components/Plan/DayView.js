import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import {useDispatch, useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {useOfflineStatus} from '../../Hooks/useOfflineStatus';
import {useSaveItinerary} from '../../Hooks/useSaveItinerary';
import {useTimeline} from '../../Hooks/useTimeline';
import {selectAreasById} from '../../Reducers/regionSelectors';
import {hideToast} from '../../Reducers/toastSlice';
import {estimateCost} from '../../Services/Plan/cost';
import {isDayFull, reorderStop} from '../../Services/Plan/edits';
import {describeCost, getDayTitle} from '../../Services/Plan/planText';
import {ROUTES} from '../../Services/routeNames';
import {BOTTOM_SCROLL_INSET, SCREEN_MARGIN, SPACING} from '../../Theme/layout';
import {SyncNotice} from '../Account/SyncNotice';
import {Card} from '../Common/Card';
import {IconButton} from '../Common/IconButton';
import {IconTile} from '../Common/IconTile';
import {ListRow} from '../Common/ListRow';
import {Notice} from '../Common/Notice';
import {StateView} from '../Common/StateView';
import {Text} from '../Common/Text';
import {OfflineBadge, OfflineCard} from './OfflineCard';
import {PlanNotices} from './PlanNotices';
import {StopSheet} from './StopSheet';
import {TimelineStop} from './TimelineStop';

// The default of 5 points cancels a drag that moves within its first frame.
const DRAG_FAIL_OFFSET = 200;

const getEntryKey = entry => entry.stop.id;

function CostCard({entries}) {
  const locale = useLocale();
  const cost = estimateCost(entries);

  return (
    <Card>
      <ListRow
        leading={<IconTile icon="wallet-outline" />}
        title={describeCost(cost, locale)}
        subtitle={
          cost.unpricedCount > 0
            ? locale.t('plan.cost.partial', {count: cost.unpricedCount})
            : locale.t('plan.cost.complete')
        }
      />
    </Card>
  );
}

/** `actions` are buttons beside the day's heading. */
export function DayView({itinerary, dayIndex, actions}) {
  const locale = useLocale();
  const {t} = locale;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const saveEdit = useSaveItinerary();
  const scrollRef = useAnimatedRef();
  const areasById = useSelector(selectAreasById);
  const timeline = useTimeline(itinerary, dayIndex);
  const offlineStatus = useOfflineStatus(itinerary);
  // `key` differs for each opening, so that the sheet starts from its first page.
  const [menu, setMenu] = useState({key: 0, stop: null, isVisible: false});
  const {entries} = timeline;

  const openSearch = () =>
    navigation.navigate(ROUTES.STOP_SEARCH, {
      itineraryId: itinerary.id,
      dayIndex,
    });

  function openMenu(stop) {
    // A toast would cover the sheet's rows.
    dispatch(hideToast());
    setMenu(({key}) => ({key: key + 1, stop, isVisible: true}));
  }

  function handleDragEnd({fromIndex, toIndex}) {
    if (fromIndex !== toIndex) {
      saveEdit(reorderStop(itinerary, {dayIndex, index: fromIndex}, toIndex));
    }
  }

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      <SyncNotice />
      <PlanNotices itinerary={itinerary} />
      <View style={styles.header}>
        <View style={styles.title}>
          <Text variant="heading" role="heading">
            {getDayTitle(timeline, areasById, locale)}
          </Text>
          <OfflineBadge state={offlineStatus.state} />
        </View>
        {actions}
        {!isDayFull(itinerary, dayIndex) && (
          <IconButton
            icon="add"
            label={t('plan.addStop')}
            onPress={openSearch}
          />
        )}
      </View>
      {timeline.hasAlcoholBan && (
        <Notice icon="wine-outline" title={t('plan.alcoholBan')} />
      )}
      {entries.length === 0 ? (
        <StateView
          illustration={{scene: 'beach', palette: 'midday'}}
          icon="sunny-outline"
          title={t('plan.emptyDayTitle')}
          message={t('plan.emptyDayMessage')}
          action={{label: t('plan.findPlace'), onPress: openSearch}}
        />
      ) : (
        <>
          <Sortable.Grid
            customHandle
            columns={1}
            data={entries}
            keyExtractor={getEntryKey}
            scrollableRef={scrollRef}
            overDrag="vertical"
            activeItemScale={1.02}
            dragActivationDelay={0}
            dragActivationFailOffset={DRAG_FAIL_OFFSET}
            onDragEnd={handleDragEnd}
            renderItem={({item, index}) => (
              <TimelineStop
                entry={item}
                index={index}
                timeline={timeline}
                itinerary={itinerary}
                onOpenMenu={() => openMenu(item.stop)}
              />
            )}
          />
          <CostCard entries={entries} />
        </>
      )}
      <OfflineCard itinerary={itinerary} status={offlineStatus} />
      {menu.stop && (
        <StopSheet
          key={menu.key}
          itinerary={itinerary}
          stop={menu.stop}
          isVisible={menu.isVisible}
          onClose={() => setMenu(current => ({...current, isVisible: false}))}
        />
      )}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: BOTTOM_SCROLL_INSET,
  },
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: SPACING.xs,
    columnGap: SPACING.sm,
  },
});
