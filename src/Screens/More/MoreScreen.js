import {useState} from 'react';
import {useSelector} from 'react-redux';
import {AccountHeader} from '../../Components/Account/AccountHeader';
import {LanguageSheet} from '../../Components/Account/LanguageSheet';
import {PrivacyRows} from '../../Components/Account/PrivacyRows';
import {SignOutSheet} from '../../Components/Account/SignOutSheet';
import {SyncNotice} from '../../Components/Account/SyncNotice';
import {ThemeRow} from '../../Components/Account/ThemeRow';
import {ToolGrid} from '../../Components/Account/ToolGrid';
import {RowGroup} from '../../Components/Common/Card';
import {ListRow} from '../../Components/Common/ListRow';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {OfflinePacksRow} from '../../Components/Packs/OfflinePacksRow';
import {RecordingNotice} from '../../Components/Recorder/RecordingNotice';
import {useLocale} from '../../Hooks/useLocale';
import {LANGUAGE_NAMES} from '../../Localization/resources';
import {selectFavourites} from '../../Reducers/favouritesSlice';
import {selectProfile} from '../../Reducers/profileSlice';
import {selectRides} from '../../Reducers/ridesSlice';
import {ROUTES} from '../../Services/routeNames';

export function MoreScreen({navigation}) {
  const {t, language} = useLocale();
  const profile = useSelector(selectProfile);
  const favouriteCount = useSelector(selectFavourites).length;
  const rideCount = useSelector(selectRides).length;
  const [visibleSheet, setVisibleSheet] = useState(null);
  const closeSheet = () => setVisibleSheet(null);

  return (
    <Screen>
      <AccountHeader />
      <ScreenScroll>
        <SyncNotice />
        <RecordingNotice />
        <ToolGrid />
        <RowGroup>
          <ListRow
            icon="heart-outline"
            title={t('favourites.title')}
            value={favouriteCount}
            onPress={() => navigation.navigate(ROUTES.FAVOURITES)}
          />
          <ListRow
            icon="bicycle-outline"
            title={t('rides.title')}
            value={rideCount}
            onPress={() => navigation.navigate(ROUTES.RIDES)}
          />
          <ListRow
            icon="people-outline"
            title={t('friends.title')}
            onPress={() => navigation.navigate(ROUTES.FRIENDS)}
          />
          <OfflinePacksRow />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon="globe-outline"
            title={t('more.language')}
            value={LANGUAGE_NAMES[language]}
            onPress={() => setVisibleSheet('language')}
          />
          <ThemeRow />
          <ListRow
            icon="ribbon-outline"
            title={t('attributions.title')}
            onPress={() => navigation.navigate(ROUTES.ATTRIBUTIONS)}
          />
          {profile && (
            <ListRow
              icon="log-out-outline"
              title={t('account.signOut')}
              onPress={() => setVisibleSheet('signOut')}
            />
          )}
        </RowGroup>
        <PrivacyRows />
      </ScreenScroll>
      <LanguageSheet
        isVisible={visibleSheet === 'language'}
        onClose={closeSheet}
      />
      <SignOutSheet
        isVisible={visibleSheet === 'signOut'}
        onClose={closeSheet}
      />
    </Screen>
  );
}
