import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {useLocale} from '../../Hooks/useLocale';
import {useRequireSignIn} from '../../Hooks/useRequireSignIn';
import {selectImportedRoutes} from '../../Reducers/importedRoutesSlice';
import {chooseGpxFile, selectGpxImport} from '../../Reducers/trackFilesSlice';
import {ROUTES} from '../../Services/routeNames';
import {describeDistanceAndGain} from '../../Services/Tracks/trackText';
import {SPACING} from '../../Theme/layout';
import {ActionBar} from '../Common/ActionBar';
import {Card} from '../Common/Card';
import {FailureNotice} from '../Common/FailureNotice';
import {ScreenScroll} from '../Common/Screen';
import {ScreenList} from '../Common/ScreenList';
import {StateView} from '../Common/StateView';
import {FactRow} from '../Detail/FactRow';

function ImportedRouteRow({route}) {
  const locale = useLocale();
  const navigation = useNavigation();

  return (
    <Card>
      <FactRow
        icon="mdi:map-marker-path"
        title={route.name}
        subtitle={describeDistanceAndGain(route, locale)}
        onPress={() =>
          navigation.navigate(ROUTES.IMPORTED_ROUTE, {routeId: route.id})
        }
      />
    </Card>
  );
}

export function ImportedRouteList() {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const requireSignIn = useRequireSignIn();
  const routes = useSelector(selectImportedRoutes);
  const {isUploading, failure} = useSelector(selectGpxImport);

  return (
    <>
      {routes.length === 0 ? (
        <ScreenScroll>
          <FailureNotice title={t('gpx.failed')} failure={failure} />
          <StateView
            illustration={{scene: 'viewpoint', palette: 'morning'}}
            icon="document-attach-outline"
            title={t('gpx.emptyTitle')}
            message={t('gpx.emptyMessage')}
          />
        </ScreenScroll>
      ) : (
        <ScreenList
          scrollResetKey={failure}
          data={routes}
          keyExtractor={route => route.id}
          renderItem={({item}) => <ImportedRouteRow route={item} />}
          ListHeaderComponent={
            <FailureNotice
              title={t('gpx.failed')}
              failure={failure}
              style={styles.failure}
            />
          }
        />
      )}
      <ActionBar
        primaryAction={{
          label: t('gpx.import'),
          icon: 'document-attach-outline',
          isBusy: isUploading,
          onPress: () =>
            requireSignIn(() => dispatch(chooseGpxFile()), {
              title: t('gpx.signIn'),
            }),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({failure: {marginBottom: SPACING.md}});
