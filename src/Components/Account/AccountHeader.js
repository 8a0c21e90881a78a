import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {useRequireSignIn} from '../../Hooks/useRequireSignIn';
import {selectProfile} from '../../Reducers/profileSlice';
import {getCountryName} from '../../Services/countries';
import {ROUTES} from '../../Services/routeNames';
import {Avatar} from '../Common/Avatar';
import {Button} from '../Common/Button';
import {IconButton} from '../Common/IconButton';
import {ScreenHeader} from '../Common/ScreenHeader';

export function AccountHeader() {
  const {t, language} = useLocale();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const profile = useSelector(selectProfile);
  const isNarrow = useIsNarrowScreen();

  if (!profile) {
    return (
      <ScreenHeader
        leading={null}
        title={t('more.guestTitle')}
        subtitle={t('more.guestMessage')}>
        <Button
          variant="accent"
          label={t('signIn.action')}
          onPress={() => requireSignIn()}
        />
      </ScreenHeader>
    );
  }
  return (
    <ScreenHeader
      leading={
        <Avatar
          isAccent
          name={profile.displayName}
          source={profile.avatarUrl}
          size={isNarrow ? 40 : 56}
        />
      }
      title={profile.displayName}
      subtitle={
        profile.homeCountry
          ? t('more.from', {
              country: getCountryName(profile.homeCountry, language),
            })
          : !isNarrow && profile.email
      }
      trailing={
        <IconButton
          variant="header"
          icon="create-outline"
          label={t('profile.title')}
          onPress={() =>
            requireSignIn(() => navigation.navigate(ROUTES.EDIT_PROFILE))
          }
        />
      }
    />
  );
}
