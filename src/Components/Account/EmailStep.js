import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {useLocalOnlyData} from '../../Hooks/useLocalOnlyData';
import {selectProfile} from '../../Reducers/profileSlice';
import {requestCode, selectSignIn} from '../../Reducers/signInSlice';
import {describeFailure, joinDetails} from '../../Services/formatting';
import {normalizeEmail} from '../../Services/signInInput';
import {Button} from '../Common/Button';
import {Notice} from '../Common/Notice';
import {TextField} from '../Common/TextField';
import {StepIntro} from './StepIntro';

const MAX_EMAIL_LENGTH = 254;

export function EmailStep({title, onCancel}) {
  const locale = useLocale();
  const {t} = locale;
  const dispatch = useDispatch();
  const {email, isPending, failure} = useSelector(selectSignIn);
  // While the sheet is visible, a stored profile means that its session has expired.
  const expiredProfile = useSelector(selectProfile);
  const localOnlyLabels = useLocalOnlyData();
  const [text, setText] = useState(email || (expiredProfile?.email ?? ''));
  const isSwitchingMember =
    expiredProfile && normalizeEmail(text) !== expiredProfile.email;
  const submitEmail = () => dispatch(requestCode(normalizeEmail(text)));

  return (
    <>
      <StepIntro
        title={
          title ?? t(expiredProfile ? 'signIn.expiredTitle' : 'signIn.title')
        }
        message={t('signIn.emailIntro')}
      />
      <TextField
        isInSheet
        label={t('signIn.email')}
        icon="mail-outline"
        value={text}
        error={failure && describeFailure(failure, locale)}
        maxLength={MAX_EMAIL_LENGTH}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={setText}
        onSubmitEditing={submitEmail}
      />
      {isSwitchingMember && localOnlyLabels.length > 0 && (
        <Notice
          icon="warning-outline"
          title={joinDetails(...localOnlyLabels)}
          message={t('signIn.switchWarning', {email: expiredProfile.email})}
        />
      )}
      <Button
        label={t('signIn.sendCode')}
        isBusy={isPending}
        onPress={submitEmail}
      />
      <Button
        variant="link"
        isSmall
        label={t('signIn.keepBrowsing')}
        onPress={onCancel}
      />
    </>
  );
}
