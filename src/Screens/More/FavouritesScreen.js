import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {FavouriteRow} from '../../Components/Account/FavouriteRow';
import {SyncNotice} from '../../Components/Account/SyncNotice';
import {RowCardsSkeleton} from '../../Components/Cards/RowCard';
import {CatalogGate} from '../../Components/Common/CatalogGate';
import {PullToRefresh} from '../../Components/Common/PullToRefresh';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {ScreenList} from '../../Components/Common/ScreenList';
import {StateView} from '../../Components/Common/StateView';
import {useLocale} from '../../Hooks/useLocale';
import {selectFavourites} from '../../Reducers/favouritesSlice';
import {ROUTES} from '../../Services/routeNames';
import {SPACING} from '../../Theme/layout';

export function FavouritesScreen({navigation}) {
  const {t} = useLocale();
  const favourites = useSelector(selectFavourites);

  return (
    <Screen>
      <ScreenHeader title={t('favourites.title')} />
      {favourites.length === 0 ? (
        <ScreenScroll refreshControl={<PullToRefresh />}>
          <SyncNotice />
          <StateView
            illustration={{scene: 'viewpoint', palette: 'sunset'}}
            icon="heart"
            tone="danger"
            title={t('favourites.emptyTitle')}
            message={t('favourites.emptyMessage')}
            action={{
              label: t('favourites.browse'),
              onPress: () => navigation.navigate(ROUTES.PLACE_LIST),
            }}
          />
        </ScreenScroll>
      ) : (
        <CatalogGate skeleton={<RowCardsSkeleton />}>
          <ScreenList
            ListHeaderComponent={<SyncNotice style={styles.notice} />}
            data={favourites}
            keyExtractor={({targetType, targetId}) =>
              `${targetType}:${targetId}`
            }
            renderItem={({item}) => <FavouriteRow favourite={item} />}
            refreshControl={<PullToRefresh />}
          />
        </CatalogGate>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: {marginBottom: SPACING.md},
});
