import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useCountdown} from '../../Hooks/useCountdown';
import {useLocale} from '../../Hooks/useLocale';
import {
  requestCode,
  selectSignIn,
  showEmailStep,
  submitCode,
} from '../../Reducers/signInSlice';
import {describeFailure} from '../../Services/formatting';
import {CODE_LENGTH} from '../../Services/signInInput';
import {Button} from '../Common/Button';
import {Text} from '../Common/Text';
import {FieldError} from '../Common/TextField';
import {CodeField} from './CodeField';
import {StepIntro} from './StepIntro';

const RESEND_DELAY_MS = 30000;

export function CodeStep() {
  const locale = useLocale();
  const {t} = locale;
  const dispatch = useDispatch();
  const {email, codeSentAtMs, isPending, failure} = useSelector(selectSignIn);
  const [code, setCode] = useState('');
  const secondsUntilResend = useCountdown(codeSentAtMs + RESEND_DELAY_MS);

  function handleChange(newCode) {
    setCode(newCode);
    if (newCode.length === CODE_LENGTH && newCode !== code) {
      dispatch(submitCode(newCode));
    }
  }

  function resendCode() {
    setCode('');
    dispatch(requestCode(email));
  }

  return (
    <>
      <StepIntro
        title={t('signIn.codeTitle')}
        message={t('signIn.codeIntro', {email})}
      />
      <CodeField
        code={code}
        hasError={failure !== null}
        onChange={handleChange}
      />
      <FieldError message={failure && describeFailure(failure, locale)} />
      {secondsUntilResend > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('signIn.resendIn', {seconds: secondsUntilResend})}
        </Text>
      )}
      <Button
        label={t('signIn.action')}
        isDisabled={code.length < CODE_LENGTH}
        isBusy={isPending}
        onPress={() => dispatch(submitCode(code))}
      />
      {secondsUntilResend === 0 && (
        <Button
          variant="secondary"
          label={t('signIn.resend')}
          isDisabled={isPending}
          onPress={resendCode}
        />
      )}
      <Button
        variant="link"
        isSmall
        label={t('signIn.changeEmail')}
        onPress={() => dispatch(showEmailStep())}
      />
    </>
  );
}
