import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';

import {useLocale} from '../../Hooks/useLocale';
import {useRequireSignIn} from '../../Hooks/useRequireSignIn';
import {selectImportedRoutes} from '../../Reducers/importedRoutesSlice';
import {chooseGpxFile, selectGpxImport} from '../../Reducers/trackFilesSlice';
import {describeFailure} from '../../Services/formatting';
import {ROUTES} from '../../Services/routeNames';
import {describeDistanceAndGain} from '../../Services/Tracks/trackText';
import {ActionBar} from '../Common/ActionBar';
import {RowGroup} from '../Common/Card';
import {Notice} from '../Common/Notice';
import {ScreenScroll} from '../Common/Screen';
import {StateView} from '../Common/StateView';
import {FactRow} from '../Detail/FactRow';

export function ImportedRouteList() {
  const locale = useLocale();
  const {t} = locale;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const routes = useSelector(selectImportedRoutes);
  const {isUploading, failure} = useSelector(selectGpxImport);

  return (
    <>
      <ScreenScroll>
        {failure && (
          <Notice
            tone="danger"
            icon="alert-circle-outline"
            title={t('gpx.failed')}
            message={
              failure.code === 'gpxTooLarge'
                ? t('gpx.tooLarge')
                : describeFailure(failure, locale)
            }
          />
        )}
        {routes.length === 0 && (
          <StateView
            illustration={{scene: 'viewpoint', palette: 'morning'}}
            icon="document-attach-outline"
            title={t('gpx.emptyTitle')}
            message={t('gpx.emptyMessage')}
          />
        )}
        <RowGroup>
          {routes.map(route => (
            <FactRow
              key={route.id}
              icon="mdi:map-marker-path"
              title={route.name}
              subtitle={describeDistanceAndGain(route, locale)}
              onPress={() =>
                navigation.navigate(ROUTES.IMPORTED_ROUTE, {routeId: route.id})
              }
            />
          ))}
        </RowGroup>
      </ScreenScroll>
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
