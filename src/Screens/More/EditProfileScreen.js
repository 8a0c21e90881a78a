import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {AvatarEditor} from '../../Components/Account/AvatarEditor';
import {CountrySheet} from '../../Components/Account/CountrySheet';
import {RoleField} from '../../Components/Account/RoleField';
import {ActionBar} from '../../Components/Common/ActionBar';
import {RowGroup} from '../../Components/Common/Card';
import {DiscardGuard} from '../../Components/Common/DiscardGuard';
import {FailureNotice} from '../../Components/Common/FailureNotice';
import {ListRow} from '../../Components/Common/ListRow';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {TextField} from '../../Components/Common/TextField';
import {useLeaveAfterSave} from '../../Hooks/useLeaveAfterSave';
import {useLocale} from '../../Hooks/useLocale';
import {
  selectProfile,
  selectRejectedProfileEdit,
  updateProfile,
} from '../../Reducers/profileSlice';
import {getCountryName} from '../../Services/countries';

const MAX_DISPLAY_NAME_LENGTH = 50;

function ProfileForm({profile, onSaved}) {
  const {t, language} = useLocale();
  const dispatch = useDispatch();
  const rejectedEdit = useSelector(selectRejectedProfileEdit);
  const initialValues = {...profile, ...rejectedEdit?.update};
  const [displayName, setDisplayName] = useState(initialValues.displayName);
  const [homeCountry, setHomeCountry] = useState(initialValues.homeCountry);
  const [role, setRole] = useState(initialValues.role);
  const [isCountrySheetVisible, setIsCountrySheetVisible] = useState(false);
  const [isLeaving, leave] = useLeaveAfterSave();
  const isNameMissing = displayName.trim() === '';
  const isChanged =
    displayName !== initialValues.displayName ||
    homeCountry !== initialValues.homeCountry ||
    role !== initialValues.role;

  function saveProfile() {
    dispatch(
      updateProfile({
        displayName: displayName.trim(),
        homeCountry,
        language,
        role,
      }),
    );
    leave(onSaved);
  }

  return (
    <>
      <ScreenScroll>
        {rejectedEdit && (
          <FailureNotice
            title={t('profile.rejected')}
            failure={rejectedEdit.failure}
          />
        )}
        <AvatarEditor profile={profile} />
        <TextField
          label={t('profile.name')}
          value={displayName}
          error={isNameMissing && t('profile.nameRequired')}
          maxLength={MAX_DISPLAY_NAME_LENGTH}
          autoComplete="name"
          onChangeText={setDisplayName}
        />
        <RoleField role={role} onChange={setRole} />
        <RowGroup>
          <ListRow
            icon="flag-outline"
            title={t('profile.homeCountry')}
            subtitle={
              homeCountry
                ? getCountryName(homeCountry, language)
                : t('profile.noCountry')
            }
            onPress={() => setIsCountrySheetVisible(true)}
          />
          <ListRow
            icon="mail-outline"
            title={profile.email}
            subtitle={t('profile.emailNote')}
          />
        </RowGroup>
      </ScreenScroll>
      <ActionBar
        primaryAction={{
          label: t('common.save'),
          isDisabled: isNameMissing,
          onPress: saveProfile,
        }}
      />
      <CountrySheet
        isVisible={isCountrySheetVisible}
        value={homeCountry}
        onChange={setHomeCountry}
        onClose={() => setIsCountrySheetVisible(false)}
      />
      <DiscardGuard hasUnsavedChanges={isChanged && !isLeaving} />
    </>
  );
}

export function EditProfileScreen({navigation}) {
  const {t} = useLocale();
  const profile = useSelector(selectProfile);

  return (
    <Screen>
      <ScreenHeader title={t('profile.title')} />
      {/* After a 401, another member can sign in while this screen is open. */}
      {profile && (
        <ProfileForm
          key={profile.id}
          profile={profile}
          onSaved={navigation.goBack}
        />
      )}
    </Screen>
  );
}
